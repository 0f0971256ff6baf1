import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** "Waiting 3 hours". A phone whose clock is behind the server's gets "Just arrived". */
export function formatWaitingTime(submittedAt: string, nowMs: number): string {
  if (nowMs - Date.parse(submittedAt) < millisecondsInMinute) return 'Just arrived';
  return `Waiting ${formatDistanceStrict(submittedAt, nowMs, { roundingMethod: 'floor' })}`;
}
