import { useLayoutEffect } from 'react';
import { create } from 'zustand';

const useOpenDialogs = create(() => 0);

/** Every dialog calls this, so that whatever it would dim can wait until it has closed. */
export function useCountAsOpenDialog() {
  useLayoutEffect(() => {
    useOpenDialogs.setState((count) => count + 1);
    return () => useOpenDialogs.setState((count) => count - 1);
  }, []);
}

export const useIsDialogOpen = () => useOpenDialogs((count) => count > 0);
