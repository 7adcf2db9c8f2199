import { formatMockScore } from '../../rules/wording';

/** What Home's Mock Test card says, given the history store's state. */
export function mockLine({ progress: { lastMock }, isUnreadable, mayHaveLostScores }) {
  if (lastMock) return `Last score ${formatMockScore(lastMock.score)}`;
  return isUnreadable || mayHaveLostScores ? 'Scores could not be read' : 'No mock tests yet';
}
