import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { readMocks, useHistoryStore } from '../../stores/historyStore';

/**
 * The past mocks, oldest first, or null until they have been read. They are read each time the hub
 * comes into view, so that finishing a test does not wait for a hub that lies under it.
 */
export function useMocks() {
  const [{ mocks, isWhole }, setResult] = useState({ mocks: null, isWhole: true });
  const hasLostTests = useHistoryStore((state) => state.hasLostTests);
  const read = useCallback(() => {
    readMocks().then(setResult);
  }, []);
  useFocusEffect(read);
  return { mocks, isUnreadable: !isWhole || (hasLostTests && mocks?.length === 0), read };
}
