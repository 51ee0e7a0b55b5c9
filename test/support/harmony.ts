import { askedKey } from '@/dev/probe-format';
import { keyOf } from '@domain/song/song';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { songOf } from './songs';

/** `songIn('D dorian', 'Dm G')`. */
export function songIn(keyName, text, fields = {}) {
	const { root, scale } = askedKey(keyName);
	return songOf(text, { keyRoot: root, scaleType: scale, ...fields });
}

export const symbolsOf = (song, chords) => chords.map((chord) => chordSymbol(chord, keyOf(song)));
