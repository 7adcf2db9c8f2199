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

/** A card that is one button. */
export function TappableCard({ tone, style, ...props }) {
  const styles = useStyles();
  return <Tappable style={[styles.card, styles[tone], style]} {...props} />;
}

/** Gives the style of the row at `index`, so that `length` rows together look like one card. */
export function useRowStyle() {
  const styles = useStyles();
  return (index, length) => [
    styles.row,
    index === 0 && styles.firstRow,
    index === length - 1 && styles.lastRow,
  ];
}

/** A card of rows with a rule between them. `renderRow` gets each item, its row style and index. */
export function ListCard({ items, renderRow }) {
  const rowStyle = useRowStyle();
  return (
    <View>{items.map((item, index) => renderRow(item, rowStyle(index, items.length), index))}</View>
  );
}

/** A title over a detail, taking the spare width of a row. */
export function RowWords({ title, detail, detailTone = 'secondary' }) {
  return (
    <View style={useStyles().words}>
      <AppText variant="label">{title}</AppText>
      {detail && (
        <AppText variant="caption" tone={detailTone}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

/** A row that opens something: a picture, its words, anything for the `end`, then an arrow. */
export function LinkRow({ picture, title, detail, detailTone, end, tone, style, ...props }) {
  const styles = useStyles();
  return (
    <Tappable style={[style, styles[tone]]} {...props}>
      {picture}
      <RowWords title={title} detail={detail} detailTone={detailTone} />
      {end}
      <Icon name="chevron-forward" size="small" />
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => {
  const surface = { backgroundColor: theme.card, borderColor: theme.border, borderWidth: 1 };
  const inset = SPACE.gap * theme.fit.scale;
  return {
    card: { ...surface, borderRadius: RADIUS.card, padding: inset, gap: theme.fit.spacing },
    ...stylesByTone(theme, ({ tint, edge }) => ({ backgroundColor: tint, borderColor: edge })),
    row: {
      ...surface,
      ...ROW,
      gap: 10,
      minHeight: (TOUCH_TARGET + 4) * theme.fit.scale,
      paddingVertical: 6,
      paddingHorizontal: inset,
      borderTopWidth: 0,
      outlineOffset: -2,
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    words: { flexGrow: 1, flexShrink: 1 },
  };
});
