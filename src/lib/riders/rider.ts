import type { LivePosition } from '@/api/generated';

/** A live position whose fix time is expressed on this device's clock. */
export interface Rider extends LivePosition {
  fixTimeMs: number;
}

/** A rider is online while the last fix is at most this old. */
export const MAX_ONLINE_AGE_S = 60;

/**
 * The age at receipt is the difference of two server times, so a wrong device clock cannot distort
 * it. From then on it grows with the device clock, also while requests fail.
 */
export function createRider(
  position: LivePosition,
  serverTime: string,
  receivedAtMs: number,
): Rider {
  const ageAtReceiptMs = Date.parse(serverTime) - Date.parse(position.updatedAt);
  return { ...position, fixTimeMs: receivedAtMs - ageAtReceiptMs };
}

export function computeAgeS({ fixTimeMs }: Pick<Rider, 'fixTimeMs'>, nowMs: number): number {
  return Math.max(0, (nowMs - fixTimeMs) / 1000);
}

/** Whether the position is only a last known one: the rider has ended live, or the fix is old. */
export function isOffline(rider: Rider, nowMs: number): boolean {
  return rider.isEnded || computeAgeS(rider, nowMs) > MAX_ONLINE_AGE_S;
}

/** Speed and climb describe a moment, so they are unknown once the rider is offline. */
export function omitStaleValues(rider: Rider, nowMs: number): Rider {
  return isOffline(rider, nowMs) ? { ...rider, speedMs: null, climbMs: null } : rider;
}

/** The server tells the rider status to friends only; a viewer counts as their own friend. */
export function isFriend({ riderStatus }: LivePosition): boolean {
  return riderStatus !== null;
}

export type AssistanceStatus = 'needs_pickup' | 'needs_help';

/** Null when the rider is OK, or when the viewer may not see the status. */
export function getAssistanceStatus({ riderStatus }: LivePosition): AssistanceStatus | null {
  return riderStatus === 'needs_help' || riderStatus === 'needs_pickup' ? riderStatus : null;
}

/** Keeps the first entry of each rider. */
export function dedupeRiders(riders: readonly Rider[]): Rider[] {
  const ridersById = new Map<string, Rider>();
  for (const rider of riders) {
    if (!ridersById.has(rider.userId)) ridersById.set(rider.userId, rider);
  }
  return [...ridersById.values()];
}

/** The riders who ask for assistance, help before pickup. A rider's first entry decides. */
export function selectRidersNeedingAssistance(riders: readonly Rider[]): Rider[] {
  const uniqueRiders = dedupeRiders(riders);
  return [
    ...uniqueRiders.filter((rider) => rider.riderStatus === 'needs_help'),
    ...uniqueRiders.filter((rider) => rider.riderStatus === 'needs_pickup'),
  ];
}
