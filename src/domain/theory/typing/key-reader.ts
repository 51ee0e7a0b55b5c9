import * as Note from '@tonaljs/note';
import { failure, success, type Result } from '../../result';
import { SCALE_TYPES, type Key, type ScaleType } from '../key';
import { plainSymbols, quoted } from './typed-text';

const SCALE_SHORTHANDS = new Map<string, ScaleType>([
	['', 'major'],
	['M', 'major'],
	['maj', 'major'],
	['m', 'minor'],
	['min', 'minor'],
]);

/** Reads "A dorian", "bb harmonic minor", "F#m" or "C". */
export function readKey(text: string): Result<Key> {
	const words = plainSymbols(text)
		.replace(/[\s_-]+/g, ' ')
		.trim();
	const [, tonic = '', name = ''] = /^([a-g][#b]?) ?(.*)$/i.exec(words) ?? [];
	const scale =
		SCALE_SHORTHANDS.get(name) ??
		SCALE_SHORTHANDS.get(name.toLowerCase()) ??
		SCALE_TYPES.find((type) => type === name.toLowerCase());
	if (tonic === '' || scale === undefined) {
		return failure(`${quoted(text)} is not a key. Try one like C major or A dorian.`);
	}
	return success({ root: Note.chroma(tonic.toLowerCase()), scale });
}
