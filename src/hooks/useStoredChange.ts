import { useState } from 'react';

import { useServices } from './useServices';

const FAILURE_MESSAGE = 'That could not be saved. Check this phone’s free storage and try again.';

/** Tracks a write to the phone's storage. `onSuccess` runs only if `write` resolves. */
export function useStoredChange() {
  const { reportFailure } = useServices();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  function runChange<Result>(write: Promise<Result>, onSuccess?: (result: Result) => void): void {
    setStatus('pending');
    write.then(
      (result) => {
        setStatus('idle');
        onSuccess?.(result);
      },
      (error: unknown) => {
        reportFailure(error);
        setStatus('failed');
      },
    );
  }

  return {
    runChange,
    isPending: status === 'pending',
    failureMessage: status === 'failed' ? FAILURE_MESSAGE : null,
  };
}
