import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistance } from 'date-fns/formatDistance';
import type { Timestamp } from './units';

/** "just now" or "3 days ago". A time from a clock that runs ahead is "just now" too. */
export function timeAgo(then: Timestamp, now: Timestamp): string {
	return now - then < millisecondsInMinute
		? 'just now'
		: formatDistance(then, now, { addSuffix: true });
}
