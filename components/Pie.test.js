import { render, screen } from '@testing-library/react-native';
import { G, Path, Text } from 'react-native-svg';
import { LIGHT } from '../theme/palettes';
import { Pie } from './Pie';

const all = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
const shifts = () => all(G).flatMap(({ transform }) => transform ?? []);

test('large slices carry their counts, and the chosen one moves out with all colours kept', () => {
  render(
    <Pie counts={{ correct: 20, incorrect: 1, unattempted: 19 }} size={200} chosen="correct" />,
  );
  expect(all(Text).map(({ children }) => children)).toEqual([20, 19]);
  expect(shifts()).toEqual(['translate(4 0)', 'translate(0 0)', 'translate(0 0)']);
  expect(all(Path).map(({ fill }) => fill)).toEqual(
    [LIGHT.correct, LIGHT.incorrect, LIGHT.unattempted].map(({ fill }) => fill),
  );
});

test('a whole pie stays in the middle when chosen', () => {
  render(
    <Pie counts={{ correct: 40, incorrect: 0, unattempted: 0 }} size={200} chosen="correct" />,
  );
  expect(shifts()).toEqual(['translate(0 0)']);
});
