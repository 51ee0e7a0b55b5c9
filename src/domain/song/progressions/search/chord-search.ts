import { memoise } from '../../../memoise';
import { modulo, range } from '../../../numbers';
import { bassOf, type Chord } from '../../../theory/chord';
import type { ScaleType } from '../../../theory/key';
import { hasTones, TONE } from '../../../theory/quality';
import { outlineInC, PREVIEW_ROOT } from '../progression';
import { PROGRESSIONS } from '../progression-library';
import type { RankedMatch } from './progression-match';
import { readOutline } from './typed-chords';

/** What each way of missing the typed chords costs. A progression's costs add up; low is good. */
const COST = {
	otherTensions: 1,
	otherKey: 2,
	otherThird: 4,
	otherStart: 8,
	onlyPart: 8,
	noMatch: Infinity,
};

const ANOTHER_ROOT = 2;

/** Power and sus chords have no third, so they pass for major or minor. */
function thirdsClash(a: Chord, b: Chord): boolean {
	const clash = (major: Chord, minor: Chord): boolean =>
		hasTones(major.quality, TONE.majorThird) && hasTones(minor.quality, TONE.minorThird);
	return clash(a, b) || clash(b, a);
}

/** The cost of laying the typed chords over a loop of chords, from one of them on. */
function costFrom(start: number, typed: readonly Chord[], loop: readonly Chord[]): number {
	const shift = loop[start].root - typed[0].root;
	let difference = 0;
	for (const [index, wanted] of typed.entries()) {
		const found = loop[(start + index) % loop.length];
		if (modulo(wanted.root + shift, 12) !== found.root) return COST.noMatch;
		if (thirdsClash(wanted, found)) difference = COST.otherThird;
		else if (
			wanted.quality !== found.quality ||
			modulo(bassOf(wanted) + shift, 12) !== bassOf(found)
		) {
			difference = Math.max(difference, COST.otherTensions);
		}
	}
	const place =
		(start > 0 ? COST.otherStart : 0) + (typed.length === loop.length ? 0 : COST.onlyPart);
	// A wrong third is forgiven ("i v vi iv") only where all else agrees.
	return difference === COST.otherThird && place > 0 ? COST.noMatch : difference + place;
}

/** How far each progression is from some typed chords, in the library's order: 0 for the very chords. */
export function rankByChords(text: string): RankedMatch[] {
	const typedIn = memoise((scale: ScaleType) => readOutline(text, { root: PREVIEW_ROOT, scale }));
	const elsewhere = readOutline(text, { root: ANOTHER_ROOT, scale: 'major' });
	const areNumerals = elsewhere[0]?.root !== typedIn('major')[0].root;

	return PROGRESSIONS.map((progression) => {
		const loop = outlineInC(progression);
		const typed = typedIn(areNumerals ? progression.defaultScaleType : 'major');
		// Names match in any key, but a numeral says which degree it means.
		const costs = range(0, loop.length)
			.filter((start) => !areNumerals || loop[start].root === typed[0]?.root)
			.map((start) => costFrom(start, typed, loop));
		const rank = Math.min(...costs);
		if (!areNumerals) {
			const keyRoot = modulo(typed[0].root - loop[costs.indexOf(rank)].root, 12);
			return { progression, rank, keyRoot };
		}

		// A whole loop has two sets of numerals: vi IV I V is i VI III VII in the relative minor.
		const isRelative = (['major', 'minor'] as const)
			.map(typedIn)
			.filter((chords) => chords.length === loop.length)
			.some((chords) => costFrom(0, chords, loop) < COST.otherThird);
		return { progression, rank: isRelative ? Math.min(rank, COST.otherKey) : rank };
	});
}
