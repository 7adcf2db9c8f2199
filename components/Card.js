import { View } from 'react-native';
import { RADIUS, ROW, SPACE, TOUCH_TARGET } from '../theme/metrics';
import { stylesByTone, themedStyles } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** A `tone` tints the card. */
export function Card({ tone, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, styles[tone], style]} {...props} />;
}

/** A card that opens something: a picture, a title over a detail, then any badge and an arrow. */
export function LinkCard({ tone, picture, title, detail, badge, endIcon, ...props }) {
  const styles = useStyles();
  return (
    <Tappable style={[styles.card, styles[tone], styles.link]} {...props}>
      {picture}
      <View style={styles.words}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" tone="secondary">
          {detail}
        </AppText>
      </View>
      {badge}
      <Icon name={endIcon ?? 'chevron-forward'} size={20} />
    </Tappable>
  );
}

/** A card of rows with a rule between them. `renderRow` gets each item, its row style and index. */
export function ListCard({ items, renderRow }) {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {items.map((item, index) => renderRow(item, [styles.row, index > 0 && styles.ruled], index))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    padding: SPACE.edge,
    gap: SPACE.gap,
  },
  ...stylesByTone(colors, ({ tint, edge }) => ({ backgroundColor: tint, borderColor: edge })),
  link: { ...ROW, paddingVertical: SPACE.gap },
  words: { flex: 1 },
  list: { paddingVertical: 4, gap: 0 },
  row: { ...ROW, gap: 10, minHeight: TOUCH_TARGET + 4, paddingVertical: 6 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
}));
