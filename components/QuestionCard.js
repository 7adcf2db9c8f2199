import { View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { TOPIC_LOOKS } from '../theme/topicLooks';

/** The ground behind a question, in its topic's colour. */
export function QuestionCard({ topicId, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, styles[topicId], style]} {...props} />;
}

const useStyles = themedStyles(({ fit }) => ({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: fit.spacing - 2,
    paddingVertical: fit.spacing,
    paddingHorizontal: fit.spacing + 2,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  ...Object.fromEntries(
    Object.entries(TOPIC_LOOKS).map(([id, { tint, edge }]) => [
      id,
      { backgroundColor: tint, borderColor: edge },
    ]),
  ),
}));
