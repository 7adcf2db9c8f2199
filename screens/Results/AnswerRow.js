import { AppText } from '../../components/AppText';
import { RowWords } from '../../components/Card';
import { Icon, STATUS_WORDS, StatusIcon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { isSlow } from '../../rules/pace';
import { missLine } from '../../rules/resultsWording';
import { outcomeOf } from '../../rules/scoring';
import { formatDuration, MISSING_QUESTION } from '../../rules/wording';
import { findQuestion } from '../../stores/bankStore';
import { themedStyles } from '../../theme/theme';

export function AnswerRow({ number, answer, wonStar, style, onPress }) {
  const styles = useStyles();
  const question = findQuestion(answer.questionId);
  const label = question?.keyWord ?? MISSING_QUESTION;
  const outcome = outcomeOf(answer);
  const miss = missLine(answer, question);
  const time = formatDuration(answer.timeMs);
  const wasSlow = isSlow(answer);
  // A skip's line already starts with its outcome.
  const status = outcome === 'skipped' && miss ? null : STATUS_WORDS[outcome];
  const spoken = [number, label, time, wasSlow && 'slow', status, miss, wonStar && 'star won'];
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
      <RowWords title={label} detail={miss} />
      {wonStar && <Icon name="star" size="small" tone="accent" />}
      {wasSlow && <Icon name="hourglass-outline" size="small" tone="text" />}
      <AppText
        variant={wasSlow ? 'tag' : 'caption'}
        tone={wasSlow ? 'text' : 'secondary'}
        style={styles.time}
      >
        {time}
      </AppText>
      <Icon name="chevron-forward" size="small" />
    </Tappable>
  );
}

const useStyles = themedStyles(({ fit }) => ({
  row: { flexWrap: fit.hasLargeText ? 'wrap' : 'nowrap', alignContent: 'center', gap: 6 },
  number: { minWidth: 18, flexShrink: 0 },
  time: { flexShrink: 0 },
}));
