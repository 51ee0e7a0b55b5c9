import { failure, type Failure } from '../../result';

/** More than the longest song needs with a long symbol on every eighth note. */
const MAX_SHEET_LENGTH = 32_000;

/** Null for text that is short enough to read. */
export function refuseLength({ length }: string): Failure | null {
	if (length <= MAX_SHEET_LENGTH) return null;
	const [count, most] = [length, MAX_SHEET_LENGTH].map((number) => number.toLocaleString('en'));
	return failure(`That text is too long: ${count} characters. There is room for ${most}.`);
}
