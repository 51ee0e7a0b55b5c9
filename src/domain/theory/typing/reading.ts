import { failure, type Failure, type Result } from '../../result';
import { quoted } from './typed-text';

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

/** One thing that doubtful text may mean, and how to write it so that it means nothing else. */
export interface Meaning {
	readonly label: string;
	readonly text: string;
}

/** A failure that can be pointed at, and perhaps mended by choosing what was meant. */
export interface Fault extends Failure {
	/** Counted from 1. */
	readonly line?: number;
	/** The part of the line that is at fault. */
	readonly written?: string;
	readonly meanings?: readonly Meaning[];
}

export type Attempt<T> = { readonly ok: true; readonly value: T } | Fault;

/** `fault('x', 'is odd.')` says “x” is odd. A meaning given as text is its own label. */
export function fault(
	written: string,
	complaint: string,
	...meanings: readonly (Meaning | string)[]
): Fault {
	return {
		...failure(`${quoted(written)} ${complaint}`),
		written,
		meanings: meanings.map((text) => (typeof text === 'string' ? { label: text, text } : text)),
	};
}
