import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, PAGE_CONTENT, SPACE } from '../theme/metrics';
import { themedStyles } from '../theme/theme';

/** A screen's frame: a header, the content, and buttons that stay at the foot. */
export function Page({ header, footer, children }) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <View role="main" style={styles.page}>
      <View style={[styles.header, sides, { paddingTop: top }]}>{header}</View>
      <View style={[styles.fill, sides]}>{children}</View>
      <View style={[footer && styles.footer, sides, { paddingBottom: bottom }]}>
        {footer && <View style={styles.buttons}>{footer}</View>}
      </View>
    </View>
  );
}

/** Content with no button in it needs `tabIndex={0}`, or a keyboard cannot scroll it. */
export function PageScroll(props) {
  return <ScrollView contentContainerStyle={useStyles().content} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  buttons: {
    ...COLUMN,
    paddingHorizontal: SPACE.edge,
    paddingVertical: SPACE.gap,
    gap: SPACE.tight,
  },
  content: PAGE_CONTENT,
}));
