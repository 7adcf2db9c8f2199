import { StyleSheet, View } from 'react-native';
import { Announced } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, STATUS_WORDS, StatusIcon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { useOptionStyles } from '../../components/optionStyles';
import { QuestionWords } from '../../components/QuestionWords';
import { outcomeOf } from '../../rules/scoring';
import { formatDuration, RETIRED_QUESTION } from '../../rules/wording';
import { useBankStore } from '../../stores/bankStore';
import { ROW, SPACE, WRAPPING_ROW } from '../../theme/metrics';
import { Explanation } from './Explanation';
import { MarkedOption } from './MarkedOption';

function Verdict({ place, outcome, timeMs }) {
  return (
    <View style={styles.verdict}>
      <AppText variant="eyebrow" tone="accent">
        {place}
      </AppText>
      <View style={styles.facts}>
        <StatusIcon status={outcome} />
        <AppText variant="tag" tone={outcome} style={styles.outcome}>
          {STATUS_WORDS[outcome]}
        </AppText>
        <Icon name="time-outline" size={16} />
        <AppText variant="caption" tone="secondary">
          {formatDuration(timeMs)}
        </AppText>
      </View>
    </View>
  );
}

export function ReviewPage({ place, answer }) {
  const option = useOptionStyles();
  const { questionsById, topicsById } = useBankStore();
  const question = questionsById.get(answer.questionId);
  const outcome = outcomeOf(answer);
  const spoken = `${place}. ${STATUS_WORDS[outcome]}. ${question?.prompt ?? RETIRED_QUESTION}`;

  return (
    <View testID={`question-${answer.questionId}`} style={styles.page}>
      <Announced message={spoken} style={styles.words}>
        <Verdict place={place} outcome={outcome} timeMs={answer.timeMs} />
        {question ? (
          <QuestionWords
            instructions={topicsById.get(question.topicId).instructions}
            prompt={question.prompt}
          />
        ) : (
          <Notice tone="unattempted" icon="archive-outline" message={RETIRED_QUESTION} />
        )}
      </Announced>
      {question && (
        <Card style={option.list}>
          {question.options.map((words, index) => (
            <MarkedOption
              key={index}
              testID={`option-${index}`}
              words={words}
              isChosen={index === answer.chosenIndex}
              isCorrect={index === question.correctIndex}
            />
          ))}
        </Card>
      )}
      {question?.explanation && (
        <Explanation question={question} chosenIndex={answer.chosenIndex} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.gap },
  words: { gap: SPACE.tight },
  verdict: WRAPPING_ROW,
  facts: { ...ROW, flexWrap: 'wrap', flexShrink: 1, gap: 4 },
  outcome: { marginRight: 6 },
});
