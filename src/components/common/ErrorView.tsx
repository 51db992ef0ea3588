import { describeError, isConnectionFailure } from '@/utils/errorMessages';

import { Button } from './Button';
import { StateView } from './StateView';

interface ErrorViewProps {
  error: unknown;
  /** What could not be loaded: "high scores". */
  subject: string;
  onRetry(): void;
}

/** The offline or error state of a screen that has no earlier data to keep showing. */
export function ErrorView({ error, subject, onRetry }: ErrorViewProps) {
  const isOffline = isConnectionFailure(error);
  return (
    <StateView
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      iconColor={isOffline ? 'warning' : 'danger'}
      title={isOffline ? 'No connection' : `Couldn’t load ${subject}`}
      message={isOffline ? `Connect to the internet to see ${subject}.` : describeError(error)}
    >
      <Button label="Try again" variant="secondary" icon="refresh" onPress={onRetry} />
    </StateView>
  );
}
