import { View } from 'react-native';
import { centredSquare } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { lookOf } from '../theme/topicLooks';
import { Icon } from './Icon';

/** A topic's icon on its colour, or the app's own without a topic. `size` is an Icon's. */
export function TopicMark({ topicId, size = 'medium', isQuiet }) {
  const styles = useStyles();
  const { icon, fill } = lookOf(topicId);
  return (
    <View style={[styles[size], isQuiet && styles.quiet, { backgroundColor: fill }]}>
      <Icon name={icon} size={size} tone="onFill" />
    </View>
  );
}

const tile = (side) => ({ ...centredSquare(side), borderRadius: side * 0.28 });

const useStyles = themedStyles(({ fit }) => ({
  small: tile(26 * fit.scale),
  medium: tile(38 * fit.scale),
  quiet: { opacity: 0.55 },
}));
