import type { DeviceServices } from '@/device/deviceServices';
import type { ReadonlyObservable } from '@/utils/observableValue';

import type { Account } from '../account/account';
import type { RequestQueue } from '../requests/requestQueue';
import type { Database } from '../storage/database';

/** What the session, upload and photo services depend on. */
export interface SessionContext {
  device: DeviceServices;
  database: Database;
  account: Account;
  requestQueue: RequestQueue;
  isOnline: ReadonlyObservable<boolean>;
}

/** The request queue's resource for one session's upload, edits and deletion. */
export function getSessionResource(sessionId: string): string {
  return `session/${sessionId}`;
}

/** All photos share one resource, so that they upload one at a time and leave room for Live. */
export const PHOTOS_RESOURCE = 'photos';

export function isSessionResource(resource: string): boolean {
  return resource === PHOTOS_RESOURCE || resource.startsWith(getSessionResource(''));
}
