import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, STATUS_WORDS, StatusIcon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { outcomeOf } from '../../rules/scoring';
import { formatDuration, questionLabel, RETIRED_QUESTION } from '../../rules/wording';

export function ResultRow({ number, answer, question, ...props }) {
  const outcome = outcomeOf(answer);
  const label = question ? questionLabel(question) : RETIRED_QUESTION;
  const time = formatDuration(answer.timeMs);
  return (
    <Tappable
      testID={`result-${number}`}
      aria-label={`${number}, ${label}, ${time}, ${STATUS_WORDS[outcome]}`}
      {...props}
    >
      <AppText variant="caption" tone="secondary" style={styles.number}>
        {number}
      </AppText>
      <StatusIcon status={outcome} />
      <AppText variant="label" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {time}
      </AppText>
      <Icon name="chevron-forward" size={16} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 16, flexShrink: 0 },
  label: { flex: 1, fontWeight: '500' },
});
