import { View } from 'react-native';

import { RiderRow } from '@/components/live/RiderRow';
import { SectionHeading } from '@/components/live/SectionHeading';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useOpenRider } from '@/hooks/useOpenRider';
import { LIVE_POLL_INTERVAL_MS } from '@/hooks/usePolling';
import { useRecentOwnFix } from '@/hooks/useRecentOwnFix';
import {
  getAssistanceStatus,
  isSilent,
  type Rider,
  selectRidersNeedingAssistance,
} from '@/lib/riders/rider';
import { orderRiders } from '@/lib/riders/riderOrder';

/** The followed riders who have a position, the most urgent first. */
export function LiveFriends({ riders }: { riders: readonly Rider[] }) {
  const openRider = useOpenRider();
  const ownFix = useRecentOwnFix();
  const nowMs = useCurrentTime(LIVE_POLL_INTERVAL_MS);

  const otherRiders = orderRiders(riders, 'proximity', ownFix, nowMs).filter(
    (rider) => !getAssistanceStatus(rider),
  );
  const sections = [
    { title: 'Asking for you', riders: selectRidersNeedingAssistance(riders) },
    { title: 'Live now', riders: otherRiders.filter((rider) => !isSilent(rider, nowMs)) },
    { title: 'Last known position', riders: otherRiders.filter((rider) => isSilent(rider, nowMs)) },
  ];

  return sections
    .filter((section) => section.riders.length > 0)
    .map((section) => (
      <View key={section.title}>
        <SectionHeading title={section.title} />
        {section.riders.map((rider) => (
          <RiderRow
            key={rider.userId}
            rider={rider}
            sort="speed"
            ownPosition={ownFix}
            nowMs={nowMs}
            onPress={openRider}
          />
        ))}
      </View>
    ));
}
