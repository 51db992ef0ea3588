import { Pill } from '@/components/common/Pill';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { computeAgeS, isOffline, type Rider } from '@/lib/riders/rider';
import { formatAge } from '@/utils/duration';

/** "Live · 3 s", or "4 min ago" for an offline rider. */
export function SignalPill({ rider }: { rider: Rider }) {
  const nowMs = useCurrentTime();
  const age = formatAge(computeAgeS(rider, nowMs));
  return isOffline(rider, nowMs) ? (
    <Pill icon="time-outline" color="warning" label={`${age} ago`} />
  ) : (
    <Pill icon="radio-outline" color="accent" label={`Live · ${age}`} />
  );
}
