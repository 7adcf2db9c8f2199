import { format } from 'date-fns/format';
import { formatMockScore } from '../../rules/wording';

export const dateOf = ({ takenAt }) => format(takenAt, 'd MMM yyyy, HH:mm');
export const describeMock = (mock, number) =>
  `Mock ${number}: ${formatMockScore(mock.score)} on ${dateOf(mock)}`;
