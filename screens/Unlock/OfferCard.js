import { StyleSheet } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { describeOffer } from '../../rules/offer';
import { SPACE } from '../../theme/metrics';

/** What the purchase adds. */
export function OfferCard({ topicsForSale, topicCount }) {
  const questions = topicsForSale.flatMap((topic) => topic.questions);
  const { headline, details } = describeOffer(questions, topicCount);
  return (
    <Card tone="accent" style={styles.card}>
      <Heading variant="prompt" tone="text" centred>
        {headline}
      </Heading>
      <AppText variant="caption" tone="secondary" centred>
        {details.join('\n')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.edge } });
