import { createContext, useContext, useEffect, useState } from 'react';
import { totalOf } from '../../rules/progress';
import { countFits, DEFAULT_COUNT, mostUsefulFilter } from '../../rules/selection';
import { useQuizStore } from '../../stores/quizStore';

const ChoiceContext = createContext(null);

export const usePracticeChoice = () => useContext(ChoiceContext);

/**
 * What Start would start: a slice of the pie, and how many of its questions. It is held apart from
 * the screen, so that a tap redraws only the pie's card and the footer.
 */
export function PracticeChoice({ counts, navigation, children }) {
  const [tappedFilter, chooseFilter] = useState(null);
  const [wantedCount, chooseCount] = useState(DEFAULT_COUNT);
  useEffect(() => {
    // A tapped slice is forgotten when the child comes back from a test.
    const latestTest = () => useQuizStore.getState().session?.id;
    const testBefore = latestTest();
    return navigation.addListener('focus', () => latestTest() !== testBefore && chooseFilter(null));
  }, [navigation, tappedFilter]);

  const filter = tappedFilter ?? mostUsefulFilter(counts);
  const poolSize = filter === 'all' ? totalOf(counts) : counts[filter];
  const count = countFits(wantedCount, poolSize) ? wantedCount : 'all';
  return (
    <ChoiceContext value={{ filter, poolSize, count, chooseFilter, chooseCount }}>
      {children}
    </ChoiceContext>
  );
}
