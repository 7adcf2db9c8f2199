import { StyleSheet } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SPACE } from '../../theme/metrics';

/** What the purchase adds. Every figure is counted from the bank. */
export function OfferCard({ topicsForSale, topicCount }) {
  const questions = topicsForSale.flatMap((topic) => topic.questions);
  const isAllExplained = questions.every((question) => question.explanation);
  return (
    <Card tone="accent" style={styles.card}>
      <Heading variant="prompt" tone="text" centred>
        {`${questions.length} more questions${isAllExplained ? ',\nevery one explained' : ''}`}
      </Heading>
      <AppText variant="caption" tone="secondary" centred>
        {`Mock tests then draw on all ${topicCount} topics.\nPay once. No adverts. Works offline.`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.edge } });
