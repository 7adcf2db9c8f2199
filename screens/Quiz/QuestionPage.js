import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Announced } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { QuestionWords } from '../../components/QuestionWords';
import { formatPlace } from '../../rules/wording';
import { useBankStore } from '../../stores/bankStore';
import { SPACE } from '../../theme/metrics';
import { useCurrentQuestion } from './useCurrentQuestion';

export function QuestionPage({ isCovered, onShown, children }) {
  const question = useCurrentQuestion((current) => current.question);
  const place = useCurrentQuestion(({ session }) =>
    formatPlace(session.answers.length, session.questionIds.length),
  );
  const { instructions } = useBankStore.getState().topicsById.get(question.topicId);
  useLayoutEffect(onShown, [onShown, question]);

  return (
    <View testID={`question-${question.id}`} style={isCovered ? styles.covered : styles.page}>
      <Announced message={`${place}. ${instructions} ${question.prompt}`} style={styles.words}>
        <AppText variant="eyebrow" tone="accent">
          {place}
        </AppText>
        <QuestionWords instructions={instructions} prompt={question.prompt} />
      </Announced>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.gap },
  covered: { gap: SPACE.gap, opacity: 0 },
  words: { gap: SPACE.tight },
});
