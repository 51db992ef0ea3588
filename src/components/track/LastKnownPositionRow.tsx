import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { api } from '@/api/generated';
import { useAppSelector } from '@/hooks/useAppStore';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useUserId } from '@/hooks/useUserId';
import { LIVE_RESOURCE } from '@/lib/live/livePublisher';
import { MAX_ONLINE_AGE_S } from '@/lib/riders/rider';
import { selectIsLive } from '@/store/trackingSelectors';
import { formatAge } from '@/utils/duration';

import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListRow } from '../common/ListRow';

const ROW = { title: 'Last known position', icon: 'location-outline' } as const;

/** Shows whether the server holds a position of the user's, and erases it. */
export function LastKnownPositionRow() {
  const isActive = useIsScreenActive();
  const isLive = useAppSelector(selectIsLive);
  const isChangePending = useAppSelector((state) =>
    state.services.pendingRequests.some(({ resource }) => resource === LIVE_RESOURCE),
  );

  if (isLive) return <ListRow {...ROW} description="You are live now." />;
  if (isChangePending) return <ListRow {...ROW} description="A change is waiting to be sent." />;
  // Mounting anew asks the server again.
  return isActive ? <StoredPositionRow /> : <ListRow {...ROW} description="Checking…" />;
}

function StoredPositionRow() {
  const { livePublisher, reportFailure } = useServices();
  const showToast = useToast();
  const userId = useUserId();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data, error, isFetching, refetch } = api.useGetLiveRiderQuery(
    userId === null ? skipToken : { userId },
  );

  if (isFetching) return <ListRow {...ROW} description="Checking…" />;
  if (error && !('status' in error && error.status === 404)) {
    const description = 'Could not check. Tap to try again.';
    return <ListRow {...ROW} description={description} onPress={() => void refetch()} />;
  }
  if (error || !data) return <ListRow {...ROW} description="None is stored." />;

  const { userId: ownerId, sessionId, sequenceNumber, updatedAt, isEnded } = data.position;
  const ageS = (Date.parse(data.serverTime) - Date.parse(updatedAt)) / 1000;
  // That phone's next position would undo the erasure, but not the reset of its status.
  if (!isEnded && ageS <= MAX_ONLINE_AGE_S) {
    const description = 'You are live on another phone. Tap to check again.';
    return <ListRow {...ROW} description={description} onPress={() => void refetch()} />;
  }

  const erasePosition = () => {
    setIsConfirming(false);
    livePublisher.erasePosition(ownerId, { sessionId, sequenceNumber }).catch((failure) => {
      reportFailure(failure);
      showToast('Could not erase the position. Try again.', 'danger');
    });
  };
  return (
    <>
      <ListRow
        {...ROW}
        description={`Friends can see where you were ${formatAge(ageS)} ago.`}
        value="Erase"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title="Erase last known position?"
        message="Friends and your follow link will no longer see where you were, your track or your status."
        confirmLabel="Erase position"
        onConfirm={erasePosition}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
