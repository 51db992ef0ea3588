import { Pill } from '@/components/common/Pill';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { computeAgeS, isSilent, type Rider } from '@/lib/riders/rider';
import { formatAge } from '@/utils/duration';

/** "Live · 3 s", or "4 min ago" for a silent rider. */
export function SignalPill({ rider }: { rider: Rider }) {
  const nowMs = useCurrentTime();
  const age = formatAge(computeAgeS(rider, nowMs));
  return isSilent(rider, nowMs) ? (
    <Pill icon="time-outline" color="warning" label={`${age} ago`} />
  ) : (
    <Pill icon="radio-outline" color="accent" label={`Live · ${age}`} />
  );
}
