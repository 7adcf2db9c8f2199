import { createContext } from 'react';

/**
 * Holds `{ question, instructions, place }`. Only the parts that show words read it, so a new
 * question redraws those and leaves the buttons and the layout alone.
 */
export const AskedQuestion = createContext(null);
