import { memoise } from '@domain/memoise';
import { chordId, type Chord } from '@domain/theory/chord';
import { keyId, type Key } from '@domain/theory/key';
import { chordNumeral, type Numeral } from '@domain/theory/naming/numeral';
import { spokenChord } from '@domain/theory/naming/speech';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { chordRole, type Role } from '@domain/theory/role';

/** All that a tile shows or says of a chord. */
export interface ChordFace {
	readonly symbol: string;
	readonly numeral: Numeral;
	readonly role: Role;
	readonly spoken: string;
}

const facesIn = memoise(
	(key: Key) =>
		memoise(
			(chord: Chord): ChordFace => ({
				symbol: chordSymbol(chord, key),
				numeral: chordNumeral(chord, key),
				role: chordRole(chord, key),
				spoken: spokenChord(chord, key),
			}),
			chordId,
		),
	keyId,
);

/** The same object for the same chord, so a song's hundreds of blocks spell only a few. */
export function chordFace(chord: Chord, key: Key): ChordFace {
	return facesIn(key)(chord);
}
