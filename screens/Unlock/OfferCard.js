import { AppText, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/theme';

/** What the purchase adds. Every figure is counted from the bank. */
export function OfferCard({ topicsForSale, topicCount }) {
  const questions = topicsForSale.flatMap((topic) => topic.questions);
  const isAllExplained = questions.every((question) => question.explanation);
  return (
    <Card tone="accent" style={useStyles().card}>
      <Heading variant="prompt" tone="text" centred>
        {`${questions.length} more questions${isAllExplained ? ',\nevery one explained' : ''}`}
      </Heading>
      <AppText variant="caption" tone="secondary" centred>
        {`Mock tests then draw on all ${topicCount} topics.\nPay once. No adverts. Works offline.`}
      </AppText>
    </Card>
  );
}

const useStyles = themedStyles(({ fit }) => ({
  card: {
    justifyContent: 'center',
    paddingVertical: SPACE.edge,
    flexGrow: fit.hasTwoPanes ? 1 : 0,
  },
}));
