import { ErrorView } from '@/components/common/ErrorView';
import { StateView } from '@/components/common/StateView';
import { LoadingView } from '@/components/live/LoadingView';
import type { useWatchedRider } from '@/hooks/useWatchedRider';

/** The loading, error or not-live state of a screen that needs a rider's position. */
export function MissingRiderView({ watched, error, refetch }: ReturnType<typeof useWatchedRider>) {
  if (watched) {
    return (
      <StateView
        icon="radio-outline"
        iconColor="secondaryText"
        title="This rider isn’t live"
        message="They appear here as soon as they go live."
      />
    );
  }
  if (error) return <ErrorView error={error} subject="this rider" onRetry={refetch} />;
  return <LoadingView message="Loading rider…" />;
}
