import type { RescueParameters } from '@/components/common/RescueButton';
import type { Rider } from '@/lib/riders/rider';

/** Makes the Rescue sheet show this rider's position beside the viewer's own. */
export function createRescueParameters(
  rider: Rider | null | undefined,
): RescueParameters | undefined {
  if (!rider) return undefined;
  return {
    riderName: rider.displayName,
    riderLat: String(rider.lat),
    riderLon: String(rider.lon),
    riderFixTimeMs: String(rider.fixTimeMs),
    ...(rider.altM !== null && { riderAltM: String(rider.altM) }),
  };
}
