import { askedChord, askedKey } from '@/dev/probe-format';
import { range } from '@domain/numbers';
import { SCALE_TYPES } from '@domain/theory/key';
import { chordSymbol } from '@domain/theory/naming/spelling';

export const ALL_KEYS = SCALE_TYPES.flatMap((scale) =>
	range(0, 12).map((root) => ({ root, scale })),
);

export const key = askedKey;
export const C_MAJOR = key('C major');

export const chord = (text, inKey = C_MAJOR) => askedChord(text, inKey);

export const symbols = (chords, inKey = C_MAJOR) =>
	chords.map((each) => chordSymbol(each, inKey)).join(' ');

/** Rising, each once. */
export const pitchClassesOf = (notes) =>
	[...new Set(notes.map((note) => note.pitch % 12))].sort((a, b) => a - b);
