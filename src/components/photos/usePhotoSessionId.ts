import { useAppSelector } from '@/hooks/useAppStore';

/** The session that a new photo would belong to, or null while nothing is being recorded. */
export function usePhotoSessionId(): string | null {
  return useAppSelector(({ services: { recording } }) =>
    recording && !recording.isInterrupted ? recording.session.id : null,
  );
}
