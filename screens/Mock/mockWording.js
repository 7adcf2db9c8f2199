import { format } from 'date-fns/format';
import { MOCK_LENGTH } from '../../rules/selection';

export const dateOf = ({ takenAt }) => format(takenAt, 'd MMM yyyy, HH:mm');
export const scoreOf = ({ score }) => `${score}/${MOCK_LENGTH}`;
export const describeMock = (mock, number) => `Mock ${number}: ${scoreOf(mock)} on ${dateOf(mock)}`;
