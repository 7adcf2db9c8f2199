import { View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { lookOf } from '../theme/topicLooks';

/** The ground behind a question, in its topic's colour. */
export function QuestionCard({ topicId, style, ...props }) {
  const styles = useStyles();
  const { tint, edge } = lookOf(topicId);
  return (
    <View style={[styles.card, { backgroundColor: tint, borderColor: edge }, style]} {...props} />
  );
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
}));
