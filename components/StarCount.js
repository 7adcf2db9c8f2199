import { View } from 'react-native';
import { RADIUS, ROW } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A pill with a star and a `count`. With `isTrophy`, every question has its star. */
export function StarCount({ count, isTrophy, isLarge, testID }) {
  const styles = useStyles();
  const icon = (isTrophy && 'trophy') || (count === 0 ? 'star-outline' : 'star');
  return (
    <View testID={testID} style={[styles.pill, isLarge && styles.large]}>
      <Icon name={icon} size={isLarge ? 'medium' : 'small'} tone="accent" />
      <AppText variant={isLarge ? 'title' : 'tag'} tone="accent" style={styles.count}>
        {count}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ accent }) => ({
  pill: {
    ...ROW,
    gap: 2,
    paddingVertical: 2,
    paddingHorizontal: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: accent.tint,
  },
  large: { gap: 4, paddingVertical: 4, paddingHorizontal: 10 },
  count: { flexShrink: 0 },
}));
