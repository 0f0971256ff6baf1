import type { Unsubscribe } from '@/models/device';

export function combineUnsubscribes(...unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
