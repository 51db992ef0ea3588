import type { Unsubscribe } from '../deviceServices';

/** Makes a subscription that starts asynchronously cancellable at once. */
export function toUnsubscribe(
  pendingSubscription: Promise<{ remove(): void }>,
  onError: (error: unknown) => void,
): Unsubscribe {
  const subscription = pendingSubscription.catch(onError);
  return () => void subscription.then((started) => started?.remove());
}
