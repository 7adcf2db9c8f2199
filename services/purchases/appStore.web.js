import { unavailableStore } from './unavailableStore';

export const openAppStore = () => unavailableStore;
