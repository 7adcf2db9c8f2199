import { createContext, useCallback, useContext, useState } from 'react';
import { totalOf } from '../../rules/progress';
import { countFits, DEFAULT_COUNT, mostUsefulFilter } from '../../rules/selection';

const ChoiceContext = createContext(null);

export const usePracticeChoice = () => useContext(ChoiceContext);

/**
 * What Start would start: a slice of the pie, and how many of its questions. It is held apart from
 * the screen, so that a tap redraws only the pie's card and the footer. A resumed test gives the
 * `firstFilter`.
 */
export function PracticeChoice({ counts, progress, firstFilter, children }) {
  const [tapped, setTapped] = useState(firstFilter ? { filter: firstFilter, progress } : {});
  const [wantedCount, chooseCount] = useState(DEFAULT_COUNT);
  const chooseFilter = useCallback((filter) => setTapped({ filter, progress }), [progress]);

  // A tapped slice holds until her progress changes: a finished test ends it, and Quit does not.
  const filter = tapped.progress === progress ? tapped.filter : mostUsefulFilter(counts);
  const poolSize = filter === 'all' ? totalOf(counts) : counts[filter];
  const count = countFits(wantedCount, poolSize) ? wantedCount : 'all';
  return (
    <ChoiceContext value={{ filter, poolSize, count, chooseFilter, chooseCount }}>
      {children}
    </ChoiceContext>
  );
}
