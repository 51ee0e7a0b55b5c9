import { bassOf, type Chord } from '../chord';
import type { Key } from '../key';
import type { Role } from '../role';
import { bassName, rootName } from './spelling';

const WORDS: Readonly<Record<string, string>> = {
	maj: 'major',
	Maj: 'major',
	m: 'minor',
	dim: 'diminished',
	aug: 'augmented',
	sus: 'sus',
	add: 'add',
	b: 'flat',
	'#': 'sharp',
	2: 'two',
	4: 'four',
	5: 'five',
	6: 'six',
	7: 'seven',
	9: 'nine',
	11: 'eleven',
	13: 'thirteen',
};

const ROLE_WORDS: Readonly<Record<Role, string>> = {
	home: 'feels like home',
	away: 'moves away',
	pull: 'pulls home',
	outside: 'outside the key',
};

/** A quality or a tension as it is said: "m7b5" is "minor seven flat five". */
export function spokenQuality(quality: string): string {
	const parts = quality.match(/[mM]aj|dim|aug|sus|add|1[13]|[mb#\d]/g) ?? [];
	return parts.map((part) => WORDS[part]).join(' ');
}

/** "Bb" is "B flat". */
export function spokenNote(name: string): string {
	const [letter, ...accidentals] = name;
	if (accidentals.length === 0) return letter;
	return `${letter} ${accidentals.length > 1 ? 'double ' : ''}${WORDS[accidentals[0]]}`;
}

/** For a screen reader: "G seven", "D major over F sharp". */
export function spokenChord(chord: Chord, key: Key): string {
	const over = bassOf(chord) === chord.root ? '' : ` over ${spokenNote(bassName(chord, key))}`;
	return `${spokenNote(rootName(chord, key))} ${spokenQuality(chord.quality)}${over}`;
}

export function roleWords(role: Role): string {
	return ROLE_WORDS[role];
}
