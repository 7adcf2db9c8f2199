import { memo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WIDEST_COLUMN } from '../theme/metrics';
import { themedStyles, useTheme } from '../theme/theme';
import { IsConfined } from './AppText';
import { PageContent } from './PageContent';
import { noteViewChange } from './tapGuard';

// The header, and a pane of about two rows.
const LEAST_ABOVE_FOOTER = 155;

/**
 * Returns the page's layout handler. When a toast comes or goes, the page's height changes and one
 * of the footer's buttons can take another's place under her finger, so the tap guard starts.
 */
function useGuardOnResize(hasFooter) {
  const lastHeight = useRef(0);
  return ({ nativeEvent: { layout } }) => {
    // A height of 0 is a page that has yet to be shown, or is under another in a browser.
    if (hasFooter && lastHeight.current > 0 && layout.height > 0) noteViewChange();
    lastHeight.current = layout.height;
  };
}

/**
 * Lays a Page out. On a turned phone or tablet, `lead` has a pane of its own, and the footer sits
 * under the pane that `footerUnder` names. If it would leave that pane too little room, it takes one
 * side and all the content the other. Turning changes only styles, so nothing loses its state.
 * `Content` draws the part that scrolls, and gets any props not named here.
 */
export const PageFrame = memo(function PageFrame({
  ref,
  header,
  lead,
  footer,
  footerUnder = 'body',
  children,
  Content = PageContent,
  ...contentProps
}) {
  const styles = useStyles();
  const hasTwoSides = useTheme().fit.isTurned && Boolean(lead);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const guardOnResize = useGuardOnResize(Boolean(footer));
  const sides = { paddingLeft: left, paddingRight: right };
  // Under one pane, the footer lies over the content, so that pane has to end above it.
  const [measuredFooter, setMeasuredFooter] = useState(0);
  const footerHeight = footer ? measuredFooter : 0;
  const roomAboveFooter = useWindowDimensions().height - top - bottom - footerHeight;
  const isSplit = hasTwoSides && roomAboveFooter >= LEAST_ABOVE_FOOTER;
  function measureFooter({ nativeEvent: { layout } }) {
    // A browser gives no size to a screen that is under another.
    if (hasTwoSides && layout.height > 0) setMeasuredFooter(layout.height);
  }
  const frame = {
    pageRef: ref,
    hasBody: Boolean(children),
    lead,
    isSplit,
    footerUnder,
    footerHeight,
  };

  return (
    <View role="main" style={styles.page} onLayout={guardOnResize}>
      <View testID="page-header" style={[styles.header, sides, { paddingTop: top }]}>
        <IsConfined value>{header}</IsConfined>
      </View>
      <View
        style={[
          styles.fill,
          hasTwoSides && { marginLeft: left, marginRight: right, marginBottom: bottom },
        ]}
      >
        <View style={[styles.fill, hasTwoSides ? !isSplit && styles.besideFooter : sides]}>
          <Content {...frame} {...contentProps}>
            {children}
          </Content>
        </View>
        <View
          style={
            hasTwoSides
              ? [styles.underPane, styles[isSplit ? footerUnder : 'body']]
              : [footer && styles.bar, sides, { paddingBottom: bottom }]
          }
        >
          {footer && (
            <View
              testID="page-footer"
              style={[styles.stack, hasTwoSides ? styles.paneFooter : styles.footer]}
              onLayout={measureFooter}
            >
              <IsConfined value>{footer}</IsConfined>
            </View>
          )}
        </View>
      </View>
    </View>
  );
});

/** The width that a Page gives its `lead`, for a part that must know it before it is drawn. */
export function useLeadWidth() {
  const { isTurned, gutter } = useTheme().fit;
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  return isTurned ? (width - 3 * gutter) / 2 : Math.min(width, WIDEST_COLUMN) - 2 * gutter;
}

const useStyles = themedStyles(({ fit, ...colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  stack: { gap: fit.spacing },
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  footer: {
    width: '100%',
    maxWidth: WIDEST_COLUMN,
    alignSelf: 'center',
    paddingHorizontal: fit.gutter,
    paddingVertical: fit.margin,
    // A turned screen has width to spare and little height.
    ...(fit.isTurned && {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
    }),
  },
  besideFooter: { marginRight: '50%' },
  underPane: { position: 'absolute', bottom: 0, backgroundColor: colors.background },
  lead: { left: fit.gutter / 2, right: '50%' },
  body: { left: '50%', right: fit.gutter / 2 },
  paneFooter: {
    paddingHorizontal: fit.gutter / 2,
    paddingTop: fit.isShort ? 2 : fit.spacing,
    paddingBottom: fit.margin,
  },
}));
