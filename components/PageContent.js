import { useImperativeHandle, useRef } from 'react';
import { WIDEST_COLUMN } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { Scroller } from './Scroller';

/**
 * The part of a Page that scrolls. With a `lead`, it is two panes inside one column. Upright, the
 * column scrolls and the panes are idle; when `isSplit`, it is the other way round.
 *
 * A FlatList draws this as its scroll view. Its rows are then the children, and its `ref` and other
 * props go to whichever scroller moves those rows.
 */
export function PageContent({
  ref,
  pageRef,
  lead,
  isSplit,
  isList,
  hasBody,
  footerUnder,
  footerHeight,
  onScroll,
  children,
  ...listProps
}) {
  const styles = useStyles();
  const column = useRef(null);
  const leadPane = useRef(null);
  const bodyPane = useRef(null);
  const bodyMover = isSplit ? bodyPane : column;
  // `top` is where the body starts in its scroller, and `depth` is how far into it she has scrolled.
  const body = useRef({ top: 0, depth: 0, isSplit });

  function scrollToTop() {
    [column, leadPane, bodyPane].forEach((each) => each.current?.scrollToTop());
  }
  useImperativeHandle(pageRef, () => ({ scrollToTop }));
  useImperativeHandle(ref, () => bodyMover.current.scrollView());

  /** A list measures its rows from the top of the body, so it is told the depth as its offset. */
  function follow({ nativeEvent, timeStamp }) {
    const depth = nativeEvent.contentOffset.y - body.current.top;
    body.current.depth = depth;
    onScroll?.({ timeStamp, nativeEvent: { ...nativeEvent, contentOffset: { x: 0, y: depth } } });
  }

  /** After a turn, another scroller moves the body, and has to take up where the last left off. */
  function keepPlace({ nativeEvent: { layout } }) {
    // A browser gives no size to a screen that is under another.
    if (layout.width === 0) return;
    const { depth, isSplit: wasSplit } = body.current;
    const top = isSplit ? 0 : layout.height;
    body.current = { top, depth, isSplit };
    if (isSplit === wasSplit) return;
    scrollToTop();
    if (depth <= 0) return;
    // A phone's views have their new sizes only by the next frame, and could not scroll this far yet.
    requestAnimationFrame(() =>
      bodyMover.current?.scrollView().scrollTo({ y: top + depth, animated: false }),
    );
  }

  // In a browser, even an empty `stickyHeaderIndices` re-keys the children, so a turn would remount them.
  const moverProps = { ...listProps, stickyHeaderIndices: undefined, onScroll: follow };
  const gaps = !isList && styles.stack;
  if (!lead) {
    return (
      <Scroller {...moverProps} ref={column} style={[styles.column, gaps]}>
        {children}
      </Scroller>
    );
  }

  const roomForFooter = (pane) => isSplit && pane === footerUnder && { marginBottom: footerHeight };
  return (
    <Scroller
      {...(!isSplit && moverProps)}
      ref={column}
      isIdle={isSplit}
      frameStyle={styles.fill}
      style={isSplit ? styles.panes : styles.column}
    >
      <Scroller
        ref={leadPane}
        isIdle={!isSplit}
        frameStyle={[!hasBody && styles.growing, roomForFooter('lead')]}
        style={[styles.stack, isSplit ? styles.paneContent : hasBody && styles.aboveBody]}
        onLayout={keepPlace}
      >
        {lead}
      </Scroller>
      <Scroller
        {...(isSplit && moverProps)}
        ref={bodyPane}
        isIdle={!isSplit}
        frameStyle={[hasBody && styles.growing, roomForFooter('body')]}
        style={[gaps, isSplit && styles.paneContent]}
      >
        {children}
      </Scroller>
    </Scroller>
  );
}

const useStyles = themedStyles(({ fit }) => ({
  fill: { flex: 1 },
  growing: { flexGrow: 1 },
  stack: { gap: fit.spacing },
  column: {
    width: '100%',
    maxWidth: WIDEST_COLUMN,
    alignSelf: 'center',
    paddingHorizontal: fit.gutter,
    paddingVertical: fit.margin,
  },
  aboveBody: { paddingBottom: fit.spacing },
  panes: { flex: 1, flexDirection: 'row', paddingHorizontal: fit.gutter / 2 },
  paneContent: { paddingHorizontal: fit.gutter / 2, paddingVertical: fit.margin },
}));
