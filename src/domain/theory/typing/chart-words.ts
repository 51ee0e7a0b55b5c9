/** Commas and spaces part words, except inside a symbol's brackets: C7(b9, #11). */
const WORD = /(?:\([^()]{0,24}\)|[^\s,;])+/g;
/** A dash parts two chords (C-G) unless what follows belongs to the first (C-7, C7-9, E-flat). */
const DASH_BEFORE_CHORD =
	/-{1,3}(?!add|alt|aug|dim|dur|flat)(?=[a-g]|h(?!alf)|#?[iv]|n\.?c|%|r[eé]|mi(?!n)|sol|l[aá]|si)/i;
const DASH_BEFORE_NUMBER = /-{1,3}(?=[#\w%])/;
const NASHVILLE_MINOR_SEVENTH = /^[b#]?[1-7]-7(b5)?$/;
/** After a capital root, a small b is a flat and not the next chord: Cm7-b5. */
const HYPHENATED_FLAT = /([A-G][b#]?m?[79])-(?=b(5|9|13))/g;
/** Words that carry on the chord before them: "A minor", "B flat", "F# m7", "C7 (b9)". */
const QUALITY_WORD =
	/^(m|maj(or)?|min(or)?|dim(inished)?|dom(inant)?|aug(mented)?|sus|add|alt|flat|sharp|natural|half|seven(th)?)(?![a-zà-ÿ'])/i;
const FOREIGN_QUALITY_WORD = /^(dur|moll?|ma(yor|ior|jeur|ggiore)|m(enor|ineur|inore)|b[eé]mol)$/i;
/** "C on E", "C (on E)", "C/E bass". */
const BASS_WORD = /^\(?((on|over) ?([A-G][b#]?)?|([A-G][b#]? ?)?bass)\)?$/;
/** Not so "Carry on" or "all over". */
const TAKES_BASS = /^[a-h]b?($|[^a-z]|m|sus|add|dim|aug)/i;
const AWAITS_BASS = / (on|over)$/;
const BRACKETED_TONES = /^\(([b#+-]?\d|add|sus|maj|no|omit)/;
/** After a seventh chord these alter it: "G7 b9" is not G7 and B9. */
const ALTERATIONS = /^([b#](5|9|11|13))+(\/|$)/;
const TAKES_ALTERATIONS = /^([a-giv].*7|[A-GIV].*(7|9|11|13|sus4?|\d ?[b#]5))$/;
/** "1564" is four numbers, but "513" is a thirteenth on 5. */
const RUN_OF_NUMBERS = /^(?!\d1[13]$)[1-7]{3,}$/;

/** Holds the chord before it for one more share of the bar: "C / / G". */
export const HOLD = '/';
export const SAME_BAR = '%';

export function isNumberWord(word: string): boolean {
	return /^(#?[1-7]|b3)/.test(word);
}

/** A chord named by its letter. "b7" and "bVII" may be degrees, so they do not count. */
export function isLetterWord(word: string): boolean {
	return /^(?!b[\div])[a-g]/i.test(word);
}

export function isNumeralWord(word: string): boolean {
	return /^[b#]?[iv]/i.test(word);
}

export function isRestWord(word: string): boolean {
	return /^\(?n[./]?c\.?\)?$/i.test(word);
}

export function isChordWord(word: string): boolean {
	return word !== HOLD && word !== SAME_BAR && !isRestWord(word);
}

/** Cuts text into the words that each stand for one chord. */
export function splitWords(text: string): string[] {
	const words: string[] = [];
	for (const word of (text.match(WORD) ?? []).flatMap(splitAtDashes)) {
		const last = words.length - 1;
		if (last >= 0 && continues(words[last], word)) words[last] += ` ${word}`;
		else words.push(word);
	}
	return words;
}

function splitAtDashes(written: string): string[] {
	const word = written
		.replace(/^-+/, '')
		.replace(/([^.])\.{1,3}$/, '$1')
		.replace(HYPHENATED_FLAT, '$1');
	if (NASHVILLE_MINOR_SEVENTH.test(word)) return [word];
	if (RUN_OF_NUMBERS.test(word)) return word.split('');
	const parts = word.split(/^[b#]?\d/.test(word) ? DASH_BEFORE_NUMBER : DASH_BEFORE_CHORD);
	// A last dash means minor in "A-", but is only a loose end in "C-G-".
	return parts.map((part) => (parts.length > 1 ? part.replace(/-$/, '') : part)).filter(Boolean);
}

function continues(chord: string, word: string): boolean {
	// A number carries on a chord only after a word of it: "C major 7", but not "6m 4".
	if (/^\d/.test(word)) return /^[a-g].* [a-z]+$/i.test(chord);
	if (ALTERATIONS.test(word)) return TAKES_ALTERATIONS.test(chord);
	if (AWAITS_BASS.test(chord)) return true;
	if (BASS_WORD.test(word)) return TAKES_BASS.test(chord);
	return [QUALITY_WORD, FOREIGN_QUALITY_WORD, BRACKETED_TONES].some((kind) => kind.test(word));
}
