import { create } from 'zustand';
import { readBank } from '../services/bank';

export const useBankStore = create(() => readBank());
