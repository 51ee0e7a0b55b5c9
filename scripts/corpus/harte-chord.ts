// Reads a chord in Harte notation, the corpus's own: "A:min7", "G:maj(9)/3", "D:sus4(b7,9)".
import { Note } from 'tonal';
import { modulo } from '@domain/numbers';
import type { PitchClass, Semitones } from '@domain/units';

/** Moved so that the tonic is C: `root` and `bass` are semitones above the tonic. */
export interface CorpusChord {
	readonly root: PitchClass;
	/** Above the root, ascending, inside one octave. */
	readonly intervals: readonly Semitones[];
	readonly bass: PitchClass | null;
}

const SHORTHANDS: Readonly<Record<string, string>> = {
	'1': '1',
	'5': '1 5',
	maj: '1 3 5',
	min: '1 b3 5',
	dim: '1 b3 b5',
	aug: '1 3 #5',
	sus2: '1 2 5',
	sus4: '1 4 5',
	maj6: '1 3 5 6',
	min6: '1 b3 5 6',
	'7': '1 3 5 b7',
	maj7: '1 3 5 7',
	min7: '1 b3 5 b7',
	minmaj7: '1 b3 5 7',
	hdim7: '1 b3 b5 b7',
	dim7: '1 b3 b5 bb7',
	'9': '1 3 5 b7 9',
	maj9: '1 3 5 7 9',
	min9: '1 b3 5 b7 9',
	'11': '1 3 5 b7 9 11',
	min11: '1 b3 5 b7 9 11',
	'13': '1 3 5 b7 9 13',
	maj13: '1 3 5 7 9 13',
	min13: '1 b3 5 b7 9 13',
};

const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];
const CHORD = /^([A-G][b#]*):([a-z0-9]+)(?:\((.+)\))?(?:\/(.+))?$/;

/** "b7" is 10, and "9" is 2. */
function semitonesOf(degree: string): Semitones {
	const step = MAJOR_SCALE[(Number(degree.replace(/\D/g, '')) - 1) % MAJOR_SCALE.length];
	const count = (accidental: string): number => degree.split(accidental).length - 1;
	return modulo(step + count('#') - count('b'), 12);
}

/** Null for whatever is no chord: "N" (silence), "*" (too complex) and "&pause". */
export function readHarteChord(word: string, tonic: PitchClass): CorpusChord | null {
	const match = CHORD.exec(word);
	if (!match) return null;
	const [, rootName, shorthand, additions, bassDegree = '1'] = match;
	if (!(shorthand in SHORTHANDS)) throw new Error(`Unknown chord in the corpus: ${word}`);

	const degrees = [...SHORTHANDS[shorthand].split(' '), ...(additions?.split(',') ?? [])];
	const root = modulo(Note.chroma(rootName) - tonic, 12);
	const bass = modulo(root + semitonesOf(bassDegree), 12);
	return {
		root,
		intervals: [...new Set(degrees.map(semitonesOf))].sort((a, b) => a - b),
		bass: bass === root ? null : bass,
	};
}
