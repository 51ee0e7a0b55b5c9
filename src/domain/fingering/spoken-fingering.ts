import type { Key } from '../theory/key';
import { spokenChord } from '../theory/naming/speech';
import type { ChordFingering } from './chord-fingering';

/** For a screen reader, string by string: "frets skip, 3, 2, open, 1, open". */
export function spokenFingering({ frets, simpler }: ChordFingering, key: Key): string {
	const strings = frets.map((fret) => (fret === null ? 'skip' : fret || 'open')).join(', ');
	return `${simpler ? `simpler shape ${spokenChord(simpler, key)}, ` : ''}frets ${strings}`;
}
