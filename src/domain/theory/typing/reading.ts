import type { Failure, Result } from '../../result';

/** Text that was understood but names a chord outside the catalogue. The user may take `nearest`. */
export interface NearMiss<T> extends Failure {
	readonly nearest: T;
}

export type Reading<T> = Result<T> | NearMiss<T>;

export function isNearMiss<T>(reading: Reading<T>): reading is NearMiss<T> {
	return 'nearest' in reading;
}

/** What was read, or else the nearest to it, or else null. */
export function closestValue<T>(reading: Reading<T>): T | null {
	if (reading.ok) return reading.value;
	return isNearMiss(reading) ? reading.nearest : null;
}
