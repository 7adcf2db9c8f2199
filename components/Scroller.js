import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { ScrollBar } from './ScrollBar';

// In a browser, `scrollEnabled: false` would also stop a finger from moving any scroller around it.
const IDLE = Platform.select({
  web: { style: { overflowX: 'visible', overflowY: 'visible' } },
  default: { scrollEnabled: false },
});

/**
 * Scrolls its children, which `style` lays out, and shows a bar while they overflow. When `isIdle`
 * it is a plain box around them. Other props are a ScrollView's.
 */
export function Scroller({ ref, isIdle, frameStyle, style, children, ...props }) {
  const scrollView = useRef(null);
  const bar = useRef(null);
  const sizes = useRef({ viewHeight: 0, contentHeight: 0, offset: 0 });
  const [overflows, setOverflows] = useState(false);

  function measure(change) {
    const { viewHeight, contentHeight } = Object.assign(sizes.current, change);
    setOverflows(viewHeight > 0 && contentHeight > viewHeight + 1);
    bar.current?.update();
  }

  useImperativeHandle(ref, () => ({
    scrollView: () => scrollView.current,
    scrollToTop() {
      // Scrolling makes a browser lay the page out, which is wasted on a page that fits.
      if (!overflows && sizes.current.offset === 0) return;
      scrollView.current.scrollTo({ y: 0, animated: false });
      measure({ offset: 0 });
    },
  }));

  const scrolls = overflows && !isIdle;
  return (
    <View style={[!isIdle && styles.frame, frameStyle]}>
      <ScrollView
        {...props}
        {...(isIdle && IDLE)}
        ref={scrollView}
        // A keyboard can scroll only what it can focus.
        tabIndex={scrolls ? 0 : undefined}
        contentContainerStyle={[styles.content, style]}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={(event) => {
          measure({ viewHeight: event.nativeEvent.layout.height });
          props.onLayout?.(event);
        }}
        onContentSizeChange={(width, contentHeight) => {
          measure({ contentHeight });
          props.onContentSizeChange?.(width, contentHeight);
        }}
        onScroll={(event) => {
          // A browser reports an offset of 0 for a screen that is under another, yet keeps its place.
          if (event.nativeEvent.layoutMeasurement?.height === 0) return;
          measure({ offset: event.nativeEvent.contentOffset.y });
          props.onScroll?.(event);
        }}
      >
        {children}
      </ScrollView>
      {scrolls && <ScrollBar ref={bar} readSizes={() => ({ ...sizes.current })} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, content: { flexGrow: 1 } });
