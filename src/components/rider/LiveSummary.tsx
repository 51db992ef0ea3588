import { Card } from '@/components/common/Card';
import { MetricGrid } from '@/components/common/MetricGrid';
import { MetricTile } from '@/components/common/MetricTile';
import { AssistanceBanner } from '@/components/live/AssistanceBanner';
import { LOW_BATTERY_PCT } from '@/components/live/BatteryLevel';
import { SPORTS } from '@/constants/sports';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { LIVE_POLL_INTERVAL_MS } from '@/hooks/usePolling';
import { useRecentOwnFix } from '@/hooks/useRecentOwnFix';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { isOffline, omitStaleValues, type Rider } from '@/lib/riders/rider';
import { listRiderMetrics } from '@/lib/riders/riderMetrics';
import { formatDistanceAway, joinDetails } from '@/lib/riders/riderText';

import { RiderIdentity } from './RiderIdentity';
import { RiderOfflineBanner } from './RiderOfflineBanner';
import { SignalPill } from './SignalPill';

const LARGE_TILE_COUNT = 3;

/** A live rider's status and every current and maximum value. */
export function LiveSummary({ rider, isOwn }: { rider: Rider; isOwn: boolean }) {
  const preferences = useUnitPreferences();
  const ownFix = useRecentOwnFix();
  const nowMs = useCurrentTime(LIVE_POLL_INTERVAL_MS);
  const largeTileCount = useIsNarrowWindow() ? 0 : LARGE_TILE_COUNT;
  const values = omitStaleValues(rider, nowMs);
  const whereabouts = isOwn ? 'you' : formatDistanceAway(ownFix, rider, preferences);

  return (
    <>
      <AssistanceBanner
        rider={rider}
        detail="Gustline alerts no rescue service. Tap Rescue to call one."
      />
      <RiderIdentity
        name={rider.displayName}
        sport={rider.sport}
        description={joinDetails([SPORTS[rider.sport].label, whereabouts])}
      >
        <SignalPill rider={rider} />
      </RiderIdentity>
      {isOffline(rider, nowMs) && <RiderOfflineBanner />}
      <Card>
        <MetricGrid>
          {listRiderMetrics(rider.sport).map((metric, index) => (
            <MetricTile
              key={metric}
              metric={metric}
              value={values[metric]}
              variant={index < largeTileCount ? 'numeralMedium' : 'numeralSmall'}
            />
          ))}
          {rider.batteryPct !== null && (
            <MetricTile
              metric="batteryPct"
              value={rider.batteryPct}
              variant="numeralSmall"
              color={rider.batteryPct <= LOW_BATTERY_PCT ? 'warning' : 'text'}
            />
          )}
        </MetricGrid>
      </Card>
    </>
  );
}
