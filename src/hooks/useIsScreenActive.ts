import { useIsFocused } from 'expo-router';

import { useAppSelector } from './useAppStore';

/** Whether the calling screen is the visible one and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isForeground = useAppSelector((state) => state.services.isForeground);
  return useIsFocused() && isForeground;
}
