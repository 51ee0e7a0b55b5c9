import { searchWords } from '../../search-text';
import { isDiatonic, type Chord } from '../chord';
import type { Key } from '../key';
import { spokenQuality } from '../naming/speech';
import { isDominantSeventh, QUALITIES, type Quality } from '../quality';
import { catalogue } from './catalogue';

interface FoundChords {
	readonly inKey: readonly Chord[];
	readonly outside: readonly Chord[];
}

const MOST_OUTSIDE = 24;
const SYMBOL = /^(?:maj|dim|aug|sus|add|1[13]|[mb#24-79])+$/;
const FILLER = /^(?:chords?|and|with)$/;
/** Other ways to say the words of `spokenQuality`. */
const LONG_FORMS = new Map([
	['sus', 'suspended'],
	['add', 'added'],
	['five', 'fifth'],
	['six', 'sixths 6th'],
	['seven', 'sevenths 7th'],
	['nine', 'ninths 9th'],
	['eleven', 'elevenths 11th'],
	['thirteen', 'thirteenths 13th'],
]);

/** Chords by their kind or mood, as in "sus", "maj7", "minor seventh" or "dreamy". Commonest first. */
export function chordsByWord(text: string, key: Key): FoundChords {
	const asked = searchWords(
		text.replace(/M(?=\d)/g, 'maj').replace(/(min|dom)(?=\d)/gi, '$1 '),
	).filter((word) => !FILLER.test(word));
	const names = QUALITIES.filter(
		(quality) => asked.length > 0 && asked.every((word) => answersTo(quality, word)),
	).map(({ name }) => name);
	const found = (names.length > 0 ? catalogue(key) : [])
		.map(({ chord }) => chord)
		.filter(({ quality }) => names.includes(quality))
		.sort((a, b) => names.indexOf(a.quality) - names.indexOf(b.quality));
	return {
		inKey: found.filter((chord) => isDiatonic(chord, key)),
		outside: found.filter((chord) => !isDiatonic(chord, key)).slice(0, MOST_OUTSIDE),
	};
}

function answersTo({ name, description }: Quality, word: string): boolean {
	const spoken = spokenQuality(name);
	// Compared as spoken, so that "m7" does not find dim7.
	if (SYMBOL.test(word)) return ` ${spoken} `.includes(` ${spokenQuality(word)} `);
	const words = [
		spoken,
		description,
		...spoken.split(' ').map((part) => LONG_FORMS.get(part) ?? ''),
		isDominantSeventh(name) ? 'dominant' : '',
		name === 'm7b5' ? 'half diminished' : '',
	];
	return searchWords(words.join(' ')).some((known) => known.startsWith(word));
}
