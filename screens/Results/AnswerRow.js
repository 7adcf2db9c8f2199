import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, STATUS_WORDS, StatusIcon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { isSlow } from '../../rules/pace';
import { outcomeOf } from '../../rules/scoring';
import { formatDuration, MISSING_QUESTION } from '../../rules/wording';
import { findQuestion } from '../../stores/bankStore';

export function AnswerRow({ number, answer, style, onPress }) {
  const outcome = outcomeOf(answer);
  const label = findQuestion(answer.questionId)?.keyWord ?? MISSING_QUESTION;
  const time = formatDuration(answer.timeMs);
  const wasSlow = isSlow(answer.timeMs);
  const spoken = [number, label, time, wasSlow && 'slow', STATUS_WORDS[outcome]];
  return (
    <Tappable
      testID={`result-${number}`}
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[style, styles.row]}
      onPress={onPress}
    >
      <AppText variant="caption" tone="secondary" style={styles.number}>
        {number}
      </AppText>
      <StatusIcon status={outcome} />
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      {wasSlow && <Icon name="hourglass-outline" size="small" tone="text" />}
      <AppText variant={wasSlow ? 'tag' : 'caption'} tone={wasSlow ? 'text' : 'secondary'}>
        {time}
      </AppText>
      <Icon name="chevron-forward" size="small" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center', gap: 6 },
  number: { minWidth: 18 },
  label: { flexGrow: 1 },
});
