import { memo } from 'react';
import { View } from 'react-native';
import { centredSquare, ROW, TOUCH_TARGET } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { AppText, Heading } from './AppText';
import { Icon, iconTile } from './Icon';
import { Tappable } from './Tappable';
import { TopicMark } from './TopicMark';
import { useWindowControlsInset } from './useWindowControlsInset';

const TILE = 38;

export const HeaderButton = memo(function HeaderButton({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.slot}>
      <Icon name={icon} tone="text" style={styles.tile} />
    </Tappable>
  );
});

export function HeaderMark({ topicId }) {
  return <TopicMark topicId={topicId} style={useStyles().mark} />;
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
  mark: { margin: ((TOUCH_TARGET - TILE) / 2) * fit.scale },
  tile: {
    ...iconTile(TILE * fit.scale, 1),
    borderRadius: 10,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  words: { flex: 1 },
}));
