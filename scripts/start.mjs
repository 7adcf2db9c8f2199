import { expo } from './expo.mjs';

expo(['start', ...process.argv.slice(2)]);
