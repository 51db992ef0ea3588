import { useAppSelector } from './useAppStore';

/** Null for a guest. */
export function useUserId(): string | null {
  return useAppSelector((state) => state.services.account.user?.id ?? null);
}
