import type { ReactElement } from 'react';

import { RiderRow } from '@/components/live/RiderRow';
import { SectionHeading } from '@/components/live/SectionHeading';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useOpenRider } from '@/hooks/useOpenRider';
import { LIVE_POLL_INTERVAL_MS } from '@/hooks/usePolling';
import { useRecentOwnFix } from '@/hooks/useRecentOwnFix';
import type { Rider } from '@/lib/riders/rider';
import { groupRidersByUrgency } from '@/lib/riders/riderOrder';

/** Headings and rows for the followed riders who have a position, the most urgent first. */
export function useLiveFriendRows(riders: readonly Rider[]): ReactElement[] {
  const openRider = useOpenRider();
  const ownFix = useRecentOwnFix();
  const nowMs = useCurrentTime(LIVE_POLL_INTERVAL_MS);

  return groupRidersByUrgency(riders, ownFix, nowMs).flatMap((section) => [
    <SectionHeading key={section.title} title={section.title} />,
    ...section.riders.map((rider) => (
      <RiderRow
        key={`live-${rider.userId}`}
        rider={rider}
        sort="speed"
        ownPosition={ownFix}
        nowMs={nowMs}
        onPress={openRider}
      />
    )),
  ]);
}
