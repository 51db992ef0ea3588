import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../deviceServices';

/** Android lets the app ask again after a first refusal, so that is still undetermined. */
export function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
