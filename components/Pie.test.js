import { render, screen } from '@testing-library/react-native';
import { Path, Text } from 'react-native-svg';
import { LIGHT } from '../theme/palettes';
import { Pie } from './Pie';

const all = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
const radiusOf = ({ d }) => Number(d.match(/A ([\d.]+)/)[1]);
const outlined = () => all(Path).filter(({ stroke }) => stroke === LIGHT.accent.text);

test.each(['correct', 'incorrect', 'unattempted'])(
  'of 3, 1 and 36, a chosen %s slice is the largest and the only one outlined',
  (chosen) => {
    render(
      <Pie counts={{ correct: 3, incorrect: 1, unattempted: 36 }} size={200} chosen={chosen} />,
    );
    const [first, ...others] = all(Path);
    expect(outlined()).toEqual([first]);
    expect(first.fill).toBe(LIGHT[chosen].fill);
    expect(radiusOf(first)).toBeGreaterThan(Math.max(...others.map(radiusOf)));
    expect(new Set(all(Path).map(({ fill }) => fill)).size).toBe(3);
  },
);

test('with All chosen no slice stands out, and the large ones carry their counts', () => {
  render(<Pie counts={{ correct: 20, incorrect: 1, unattempted: 19 }} size={200} chosen="all" />);
  expect(all(Text).map(({ children }) => children)).toEqual([20, 19]);
  expect(outlined()).toEqual([]);
});

test('a whole pie looks chosen too', () => {
  render(
    <Pie counts={{ correct: 40, incorrect: 0, unattempted: 0 }} size={200} chosen="correct" />,
  );
  expect(outlined()).toHaveLength(1);
});
