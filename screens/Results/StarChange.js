import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Flourish } from '../../components/Flourish';
import { Icon } from '../../components/Icon';
import { starsLine, starsToComeLine, trophiesLine } from '../../rules/resultsWording';
import { RADIUS, ROW, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

function Pill({ icon, words, isQuiet }) {
  const styles = useStyles();
  const tone = isQuiet ? 'secondary' : 'accent';
  return (
    <View style={[styles.pill, !isQuiet && styles.tinted]}>
      <Icon name={icon} tone={tone} />
      <AppText variant="tag" tone={tone}>
        {words}
      </AppText>
    </View>
  );
}

/** What the test did to her stars. After one that went badly, it is told without colour. */
export function StarChange({ results: { stars, trophies, wentWell } }) {
  const styles = useStyles();
  const [line, toCome] = [starsLine(stars), starsToComeLine(stars)];
  if (!line && !toCome) return null;
  return (
    <View testID="star-change" style={styles.lines}>
      {Boolean(line) && (
        <Pill icon={wentWell ? 'star' : 'star-outline'} words={line} isQuiet={!wentWell} />
      )}
      {trophies.length > 0 && (
        <Flourish>
          <Pill icon="trophy" words={trophiesLine(trophies)} />
        </Flourish>
      )}
      {toCome && (
        <AppText variant="caption" tone="secondary" centred>
          {toCome}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ accent }) => ({
  lines: { gap: 4 },
  pill: {
    ...ROW,
    gap: 6,
    alignSelf: 'center',
    maxWidth: '100%',
    paddingVertical: 4,
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.card,
  },
  tinted: { backgroundColor: accent.tint },
}));
