import { render, screen } from '@testing-library/react-native';
import { APP_LOOK } from '../theme/topicLooks';
import { QuestionCard } from './QuestionCard';

test("a topic with no look of its own gets the app's", () => {
  render(<QuestionCard testID="card" topicId="homophones" />);
  expect(screen.getByTestId('card')).toHaveStyle({
    backgroundColor: APP_LOOK.tint,
    borderColor: APP_LOOK.edge,
  });
});
