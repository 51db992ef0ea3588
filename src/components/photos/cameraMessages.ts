import type { CameraAccess } from '@/hooks/useCameraAccess';

export const NO_SESSION_MESSAGE = 'Start a session to take photos.';

const DENIAL_NOTICES: Partial<Record<CameraAccess, { title: string; message: string }>> = {
  camera_denied: {
    title: 'Camera access is off',
    message: 'Allow Gustline to use the camera in your phone’s settings to take session photos.',
  },
  library_denied: {
    title: 'Photo library access is off',
    message:
      'Gustline saves a full-resolution copy of each photo to your library. Allow it to add photos in your phone’s settings.',
  },
};

/** Null unless a permission is denied. */
export function getDenialNotice(access: CameraAccess | null) {
  return (access && DENIAL_NOTICES[access]) ?? null;
}
