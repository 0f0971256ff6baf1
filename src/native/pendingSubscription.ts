import type { Unsubscribe } from '@/models/device';

/** Removes a subscription that starts asynchronously, also if it has not started yet. */
export function toUnsubscribe(
  pendingSubscription: Promise<{ remove: () => void }>,
  onError: (error: unknown) => void,
): Unsubscribe {
  const settledSubscription = pendingSubscription.catch(onError);
  return () => void settledSubscription.then((subscription) => subscription?.remove());
}
