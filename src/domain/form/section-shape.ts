import type { SectionKind } from '../song/sections/section-kind';
import { isDiatonic, rootInterval, withoutRepeats, type Chord } from '../theory/chord';
import { isBuiltOn } from '../theory/chord-shape';
import type { Key } from '../theory/key';
import { isDominantSeventh, TONE } from '../theory/quality';
import { chordRole } from '../theory/role';
import type { HalfBars } from './half-bars';

export const SHORT_BARS = 4;
export const FULL_BARS = 8;

const ALWAYS_SHORT: readonly SectionKind[] = ['Intro', 'Pre-chorus', 'Ending'];
/** In half bars. A hit holds a chord for longer under a riff, which the band does not play. */
const LONGEST_HOLD = 4;

export function lengthsOf(kind: SectionKind): number[] {
	return ALWAYS_SHORT.includes(kind) ? [SHORT_BARS] : [SHORT_BARS, FULL_BARS];
}

function keepsMoving(halves: HalfBars): boolean {
	let held = 0;
	return halves.every(({ root }, half) => {
		held = root === halves[half - 1]?.root ? held + 1 : 1;
		return held <= LONGEST_HOLD;
	});
}

/** What a kind of section must do, in any song and any scale. */
export function hasShapeOf(kind: SectionKind, halves: HalfBars, key: Key): boolean {
	const isTonic = ({ root }: Chord): boolean => root === key.root;
	const pulls = (chord: Chord): boolean => chordRole(chord, key) === 'pull';
	const [approach, ...lastBar] = halves.slice(-3);
	if (!keepsMoving(halves)) return false;
	switch (kind) {
		case 'Pre-chorus':
		case 'Bridge':
			return !isTonic(halves[0]) && pulls(lastBar[1]);
		case 'Ending':
			return (
				lastBar.every(isTonic) &&
				(pulls(approach) ||
					[TONE.second, TONE.fourth].some((step) => step === rootInterval(key, approach)))
			);
		default:
			return halves.some(isTonic);
	}
}

/** The chords that leave the key, apart from a V, and a dominant or ii–V on its way to the next chord. */
export function strayChords(halves: HalfBars, key: Key): Chord[] {
	return withoutRepeats(halves).filter((chord, place, chords) => {
		if (isDiatonic(chord, key) || chordRole(chord, key) === 'pull') return false;
		const next = chords.slice(place).find(({ root }) => root !== chord.root);
		if (!next || rootInterval(chord, next) !== TONE.fourth) return true;
		return !isDominantSeventh((isBuiltOn(chord, 'm', 'dim') ? next : chord).quality);
	});
}
