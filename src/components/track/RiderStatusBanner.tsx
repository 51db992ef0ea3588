import type { ComponentProps } from 'react';

import { RIDER_STATUSES } from '@/constants/riderStatuses';
import { useAppSelector } from '@/hooks/useAppStore';
import { useHasExpired } from '@/hooks/useHasExpired';
import { LAST_POSITION_LIFETIME_MS, type StatusDelivery } from '@/lib/live/liveSession';
import { selectIsTaskRunning, selectOwnLiveSession } from '@/store/trackingSelectors';

import { Banner } from '../common/Banner';

const DELIVERY_LABELS: Record<StatusDelivery, string> = {
  pending: 'not sent yet',
  delivered: 'visible to friends',
  failed: 'could not be sent',
};

/** The rider's own call for a pickup or for help. It stays after Stop, as long as friends see it. */
export function RiderStatusBanner({
  action,
  style,
}: Pick<ComponentProps<typeof Banner>, 'action' | 'style'>) {
  const liveSession = useAppSelector(selectOwnLiveSession);
  const isTaskRunning = useAppSelector(selectIsTaskRunning);
  const endedAtMs = liveSession?.finalPosition?.timestampMs ?? liveSession?.estimatedEndTimeMs;
  const isOutdated = useHasExpired((endedAtMs ?? -Infinity) + LAST_POSITION_LIFETIME_MS);
  if (!liveSession || liveSession.riderStatus === 'ok') return null;
  if (!liveSession.isEnabled && isOutdated) return null;

  const needsOpenApp = liveSession.statusDelivery === 'pending' && !isTaskRunning;
  const { label, icon, color } = RIDER_STATUSES[liveSession.riderStatus];
  return (
    <Banner
      tone={color}
      icon={icon}
      title={label}
      message={
        needsOpenApp
          ? 'not sent yet. Keep Gustline open.'
          : DELIVERY_LABELS[liveSession.statusDelivery]
      }
      action={action}
      style={style}
    />
  );
}
