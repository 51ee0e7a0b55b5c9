import { z } from 'zod/v3';

type Check<T> = (value: unknown) => value is T;
type Columns<Row> = { [Column in keyof Row]: Check<Row[Column]> };

export const text: Check<string> = (value): value is string =>
	typeof value === 'string' && value !== '';

/** May be empty. Length counts characters, so an emoji is one. */
export function textUpTo(length: number): Check<string> {
	return (value): value is string => typeof value === 'string' && [...value].length <= length;
}

export function number(min: number, max = Number.MAX_SAFE_INTEGER): Check<number> {
	return (value): value is number => typeof value === 'number' && value >= min && value <= max;
}

export function integer(min: number, max?: number): Check<number> {
	const inRange = number(min, max);
	return (value): value is number => Number.isInteger(value) && inRange(value);
}

export const pitchClass = integer(0, 11);

/** As far as a `Date` reaches. */
export const timestamp = number(0, 8.64e15);

export function oneOf<T>(choices: readonly T[]): Check<T> {
	return (value): value is T => choices.includes(value as T);
}

export function orNull<T>(check: Check<T>): Check<T | null> {
	return (value): value is T | null => value === null || check(value);
}

export function rows<Row extends unknown[]>(...columns: Columns<Row>): Check<Row[]> {
	const isRow = (row: unknown): boolean =>
		Array.isArray(row) &&
		row.length === columns.length &&
		columns.every((check, column) => check(row[column]));
	return (value): value is Row[] => Array.isArray(value) && value.every(isRow);
}

/** Rows are checked in place: `z.tuple` copies every cell, which is too slow for a long song. */
export function table<Row extends unknown[]>(...columns: Columns<Row>): z.ZodType<Row[]> {
	return z.custom<Row[]>(rows<Row>(...columns));
}
