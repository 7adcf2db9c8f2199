import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { CENTRE, RADIUS } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { Icon } from './Icon';
import { LongList } from './LongList';

// With no more than this out of sight, all that is hidden is padding.
const SLACK = 8;

function reachOf({ viewHeight, contentHeight, offset }) {
  if (viewHeight === 0 || contentHeight <= viewHeight + 1) return 'fits';
  return contentHeight - viewHeight - offset > SLACK ? 'more-below' : 'at-end';
}

/**
 * Scrolls its children, or with `list` (a FlatList's props) a long list under them. An arrow shows
 * while there is more below, since a phone hides its scroll bar.
 */
export function Scroller({ ref, list, style, children }) {
  const styles = useStyles();
  const scrollView = useRef(null);
  const sizes = useRef({ viewHeight: 0, contentHeight: 0, offset: 0 });
  const [reach, setReach] = useState('fits');
  const measure = (change) => setReach(reachOf(Object.assign(sizes.current, change)));

  useImperativeHandle(ref, () => ({
    scrollToTop() {
      if (sizes.current.offset === 0) return;
      scrollView.current.getScrollResponder().scrollTo({ y: 0, animated: false });
    },
  }));

  const props = {
    ref: scrollView,
    // A keyboard can scroll only what it can focus.
    tabIndex: reach === 'fits' ? undefined : 0,
    contentContainerStyle: [styles.content, style],
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 50,
    onLayout: ({ nativeEvent }) => measure({ viewHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_, contentHeight) => measure({ contentHeight }),
    onScroll: ({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.y }),
  };
  return (
    <View style={styles.frame}>
      {list ? (
        <LongList {...props} {...list}>
          {children}
        </LongList>
      ) : (
        <ScrollView {...props}>{children}</ScrollView>
      )}
      {reach === 'more-below' && (
        // It takes touches, so that a child who taps it does not answer the option under it.
        <View testID="more-below" style={styles.arrow}>
          <Icon name="chevron-down" size="small" tone="text" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { flex: 1 },
  content: { flexGrow: 1 },
  arrow: {
    ...CENTRE,
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: 56,
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
    backgroundColor: theme.outline,
  },
}));
