import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useTheme } from '../theme/theme';
import { IsConfined } from './AppText';
import { Scroller } from './Scroller';

const WIDEST_COLUMN = 900;

/**
 * Every screen's frame: a header, content that scrolls, and a footer that stays put. The content is
 * `lead`, then the children, then any `list` (a FlatList's props). On a turned phone or tablet,
 * and on an upright tablet too with `splitsUpright`, `lead` has a pane of its own. The footer then
 * sits under the pane that `footerUnder` names.
 */
export function Page({
  ref,
  header,
  lead,
  list,
  footer,
  footerUnder = 'body',
  splitsUpright,
  children,
}) {
  const styles = useStyles();
  const { isTurned, isWide } = useTheme().fit;
  const isSplit = Boolean(lead) && (splitsUpright ? isWide : isTurned);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  const leadScroller = useRef(null);
  const bodyScroller = useRef(null);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => [leadScroller, bodyScroller].forEach((each) => each.current?.scrollToTop()),
  }));

  const padding = isSplit ? styles.paneContent : styles.content;
  const foot = footer && (
    <View testID="page-footer" style={[padding, styles.stack, isSplit && styles.paneFooter]}>
      <IsConfined value>{footer}</IsConfined>
    </View>
  );
  const body = (
    <Scroller
      ref={bodyScroller}
      list={list && { ListHeaderComponentStyle: styles.stack, ...list }}
      style={[padding, !list && styles.stack]}
    >
      {!isSplit && lead}
      {children}
    </Scroller>
  );

  return (
    <View role="main" style={styles.page}>
      <View testID="page-header" style={[styles.header, sides, { paddingTop: top }]}>
        <IsConfined value>{header}</IsConfined>
      </View>
      {isSplit ? (
        <View
          style={[styles.panes, { marginLeft: left, marginRight: right, marginBottom: bottom }]}
        >
          <View style={styles.fill}>
            <Scroller ref={leadScroller} style={[padding, styles.stack]}>
              {lead}
            </Scroller>
            {footerUnder === 'lead' && foot}
          </View>
          <View style={styles.fill}>
            {body}
            {footerUnder === 'body' && foot}
          </View>
        </View>
      ) : (
        <>
          <View style={[styles.fill, sides]}>{body}</View>
          <View style={[footer && styles.footer, sides, { paddingBottom: bottom }]}>{foot}</View>
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ fit, ...colors }) => {
  const paddingVertical = fit.isShort ? fit.spacing : fit.gutter - 4;
  return {
    page: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    stack: { gap: fit.spacing },
    header: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
    footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
    content: {
      width: '100%',
      maxWidth: WIDEST_COLUMN,
      alignSelf: 'center',
      paddingHorizontal: fit.gutter,
      paddingVertical,
    },
    panes: { flex: 1, flexDirection: 'row', paddingHorizontal: fit.gutter / 2 },
    paneContent: { paddingHorizontal: fit.gutter / 2, paddingVertical },
    paneFooter: { paddingTop: 2 },
  };
});
