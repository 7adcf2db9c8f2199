import { noBilling } from './noBilling';

export const openPhoneBilling = () => noBilling;
