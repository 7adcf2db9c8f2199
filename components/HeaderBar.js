import { memo } from 'react';
import { View } from 'react-native';
import { centredSquare, ROW, TOUCH_TARGET } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { AppText, Heading } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { TopicMark } from './TopicMark';
import { useWindowControlsInset } from './useWindowControlsInset';

const TILE = 38;

export const HeaderButton = memo(function HeaderButton({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.slot}>
      <View style={styles.tile}>
        <Icon name={icon} tone="text" />
      </View>
    </Tappable>
  );
});

export function HeaderMark({ topicId }) {
  return (
    <View style={useStyles().slot}>
      <TopicMark topicId={topicId} />
    </View>
  );
}

/** Starts with Back when given `onBack`, and otherwise with the topic's mark or the app's. */
export function HeaderBar({ title, subtitle, topicId, onBack, end }) {
  const styles = useStyles();
  const marginLeft = useWindowControlsInset();
  return (
    <View testID="header-bar" style={[styles.bar, { marginLeft }]}>
      {onBack ? (
        <HeaderButton icon="chevron-back" label="Back" onPress={onBack} />
      ) : (
        <HeaderMark topicId={topicId} />
      )}
      <View style={styles.words}>
        <Heading level={1} variant="title" tone="text">
          {title}
        </Heading>
        <AppText variant="caption" tone="secondary">
          {subtitle}
        </AppText>
      </View>
      {end}
    </View>
  );
}

const useStyles = themedStyles(({ fit, ...colors }) => ({
  bar: {
    ...ROW,
    gap: 6,
    paddingVertical: fit.isShort ? 2 : 6,
    paddingHorizontal: fit.gutter - (TOUCH_TARGET - TILE) / 2,
  },
  slot: centredSquare(TOUCH_TARGET * fit.scale),
  tile: {
    ...centredSquare(TILE * fit.scale),
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  words: { flex: 1 },
}));
