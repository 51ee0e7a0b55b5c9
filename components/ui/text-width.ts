import { sum } from '@domain/numbers';

const USUAL_EMS = 0.58;
const OTHER_EMS: readonly (readonly [RegExp, number])[] = [
	[/[ fijlrt.,'’!]/g, 0.33],
	[/[A-Zmw]/g, 0.72],
	[/[\u1100-\u11ff\u2e80-\u{10ffff}]/gu, 1.05],
];

/** A generous guess at a line's width in any script, at a font size of 1. */
export function textEms(line: string): number {
	const differences = OTHER_EMS.map(
		([letters, ems]) => (line.match(letters)?.length ?? 0) * (ems - USUAL_EMS),
	);
	return [...line].length * USUAL_EMS + sum(differences);
}
