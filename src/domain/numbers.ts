export function clamp(value: number, min: number, max: number): number {
	return Math.min(max, Math.max(min, value));
}

/** A remainder that is never negative: `modulo(-1, 12)` is 11. */
export function modulo(value: number, divisor: number): number {
	return ((value % divisor) + divisor) % divisor;
}

/** `range(2, 5)` is `[2, 3, 4]`. */
export function range(from: number, to: number): number[] {
	return Array.from({ length: Math.max(0, to - from) }, (_, index) => from + index);
}

export function sum(values: readonly number[]): number {
	return values.reduce((total, value) => total + value, 0);
}

/** 0 for no values. */
export function mean(values: readonly number[]): number {
	return sum(values) / Math.max(1, values.length);
}
