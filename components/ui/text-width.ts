const EMS = { usual: 0.54, capital: 0.7, wide: 1.05 };
const WIDE_LETTERS = /[\u1100-\u11ff\u2e80-\u{10ffff}]/gu;
const CAPITALS = /[A-Z]/g;

/** A generous guess at a line's width in any script, at a font size of 1. */
export function textEms(line: string): number {
	const [wide, capital] = [WIDE_LETTERS, CAPITALS].map((kind) => line.match(kind)?.length ?? 0);
	const usual = [...line].length - wide - capital;
	return usual * EMS.usual + capital * EMS.capital + wide * EMS.wide;
}
