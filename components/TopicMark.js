import { themedStyles } from '../theme/theme';
import { lookOf } from '../theme/topicLooks';
import { Icon, iconTile } from './Icon';

/** A topic's icon on its colour, or the app's own without a topic. `size` is an Icon's. */
export function TopicMark({ topicId, size = 'medium', isQuiet, style }) {
  const styles = useStyles();
  const { icon, fill } = lookOf(topicId);
  const look = [{ backgroundColor: fill }, styles[size], isQuiet && styles.quiet, style];
  return <Icon name={icon} size={size} tone="onFill" style={look} />;
}

const tile = (side) => ({ ...iconTile(side), borderRadius: side * 0.28 });

const useStyles = themedStyles(({ fit }) => ({
  small: tile(26 * fit.scale),
  medium: tile(38 * fit.scale),
  quiet: { opacity: 0.55 },
}));
