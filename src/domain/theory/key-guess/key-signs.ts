import { memoiseWeakly } from '../../memoise';
import { sum } from '../../numbers';
import type { Beats, Pitch, PitchClass } from '../../units';
import { chordPitchClasses, rootInterval, type Chord } from '../chord';
import { isBuiltOn, triadOf } from '../chord-shape';
import { isDominantSeventh, TONE } from '../quality';

interface Lasting {
	readonly lengthBeats: Beats;
}

/** Chords, a melody or both, in time order. A song is one. */
export interface KeyEvidence {
	readonly chords?: readonly (Chord & Lasting)[];
	readonly notes?: readonly ({ readonly pitch: Pitch } & Lasting)[];
}

/** For each sign of a key, such as "last note", how strongly it shows on each of the twelve notes. */
export type KeySigns = Readonly<Record<string, readonly number[]>>;

type Tally = (sign: string, note: Pitch | PitchClass, amount?: number) => void;

function familyOf({ quality }: Chord): string {
	const triad = triadOf(quality);
	if (triad === 'm' || triad === 'dim') return triad;
	if (isDominantSeventh(quality) || triad === 'aug') return '7';
	return triad === 'maj' ? triad : 'sus';
}

function tallyChords(chords: NonNullable<KeyEvidence['chords']>, tally: Tally): void {
	chords.forEach((chord, index) => {
		const { root, lengthBeats } = chord;
		const third = isBuiltOn(chord, 'm', 'dim') ? 'minor' : 'major';
		tally(`chords: ${familyOf(chord)}`, root, lengthBeats);
		for (const note of chordPitchClasses(chord)) tally('chord notes', note, lengthBeats);
		if (index === 0) tally(`first chord: ${third}`, root);
		if (index === chords.length - 1) tally(`last chord: ${third}`, root);

		const before = chords[index - 1];
		if (!before || before.root === root) return;
		const isCadence = rootInterval(before, chord) === TONE.fourth && isBuiltOn(before, 'maj');
		tally(isCadence ? 'arrivals: cadence' : 'arrivals: other', root);
	});
}

function tallyNotes(notes: NonNullable<KeyEvidence['notes']>, tally: Tally): void {
	notes.forEach(({ pitch, lengthBeats }, index) => {
		tally('notes', pitch);
		tally('long notes', pitch, lengthBeats ** 2);
		if (index === 0) tally('first note', pitch);
		if (index === notes.length - 1) tally('last note', pitch);
	});
}

/**
 * Signs with the same name before a colon share out one whole, so a song's length does not matter.
 * The square root of a share lets a note that comes only once still tell.
 */
function signsFrom(count: (tally: Tally) => void, certainty: number): KeySigns {
	const amounts: Record<string, number[]> = {};
	count((sign, note, amount = 1) => {
		(amounts[sign] ??= new Array<number>(12).fill(0))[note % 12] += amount;
	});
	const wholeOf = (sign: string): string => sign.split(':')[0];
	const wholes: Record<string, number> = {};
	for (const [sign, row] of Object.entries(amounts))
		wholes[wholeOf(sign)] = (wholes[wholeOf(sign)] ?? 0) + sum(row);
	return Object.fromEntries(
		Object.entries(amounts).map(([sign, row]) => [
			sign,
			row.map((amount) => certainty * Math.sqrt(amount / wholes[wholeOf(sign)])),
		]),
	);
}

/** Fewer chords or notes than a phrase say that much less. */
export const FULL_PHRASE = { chords: 3, notes: 14 };

const chordSigns = memoiseWeakly((chords: NonNullable<KeyEvidence['chords']>) =>
	signsFrom(
		(tally) => tallyChords(chords, tally),
		Math.min(1, chords.length / FULL_PHRASE.chords),
	),
);
const noteSigns = memoiseWeakly((notes: NonNullable<KeyEvidence['notes']>) =>
	signsFrom((tally) => tallyNotes(notes, tally), Math.min(1, notes.length / FULL_PHRASE.notes)),
);

export function keySigns({ chords = [], notes = [] }: KeyEvidence): KeySigns {
	return { ...chordSigns(chords), ...noteSigns(notes) };
}
