import { chordParserFactory, type Chord as ParsedChord } from 'chord-symbol';
import type { Semitones } from '../../units';
import { isQuality, qualityOf, TONE } from '../quality';

/** Spellings that chord-symbol refuses or misreads, each with one that it reads as meant. */
const REWRITES: readonly (readonly [RegExp, string])[] = [
	[/half-?dim(inished)?/i, 'ø'],
	// A hyphen that only joins words does not mean minor: F-major, C7-b9.
	[/^-(?=major|maj$|mi|m\d|m$|dim|aug)/i, ''],
	[/(\d)-(?=[b#]|sus|add)/gi, '$1'],
	[/^dom(inant)?(7|$)/i, '7'],
	[/^dom(inant)?/i, ''],
	[/seven(th)?/i, '7'],
	[/(\d)th/gi, '$1'],
	[/^(m|mi|min|-)\/(?=ma|M)/, 'm'],
	[/^(m|mi|min|-)\(?#7\)?/, 'mMaj7'],
	[/6(\(9\)|[-+,.]9)/, '69'],
	[/([579])\/([b#+-]?\d+[+-]?)/g, '$1($2)'],
	[/5\+/, '#5'],
	[/(5|9|13)-(?!\d)/g, 'b$1'],
	[/\((9|11)\+/, '(#$1'],
	// After a number, - and + are a flat and a sharp: C7-9 is C7b9, while C-9 is Cm9.
	[/([\d(,]|sus)-(?=5|9|13)/g, '$1b'],
	[/([\d(,]|sus)\+(?=5|9|11)/g, '$1#'],
	[/aug5/i, '#5'],
	[/#4/, '#11'],
	// In brackets on a chord with no seventh, a number is only added: C(9) is Cadd9.
	[/^(m|mi|min|-|sus4?|m7(?:b5)?(?=\(11))?\((2|4|9|11)\)$/, '$1add$2'],
	// On a major seventh it is an extension: Cmaj7(9) is Cmaj9.
	[/([Mm]aj?|M|Δ)7\((9|11|13)/, '$1$2('],
	[/\(\)/, ''],
	[/add13$/i, 'add6'],
	[/^(dim|°|o)(9|11)/i, 'dim7add$2'],
	[/11(?=sus)/i, '9'],
];

/** Any other run of digits, such as figured bass's 64, would be read one digit at a time. */
const CHORD_NUMBER = /^(0?7|[02-69]|11|13|69|96)$/;
const FIFTHS: readonly Semitones[] = [TONE.flatFifth, TONE.fifth, TONE.sharpFifth];

const parse = chordParserFactory({ notationSystems: ['english'], altIntervals: ['#5', '#9'] });

/** The intervals that the part of a symbol after its root stands for, or null if it has no meaning. */
export function readSuffix(suffix: string): readonly Semitones[] | null {
	if (suffix === '') return qualityOf('maj').intervals;
	if (isQuality(suffix)) return qualityOf(suffix).intervals;

	const tidy = REWRITES.reduce((text, [from, to]) => text.replace(from, to), suffix);
	if (!(tidy.match(/\d+/g) ?? []).every((digits) => CHORD_NUMBER.test(digits))) return null;

	// The space keeps a leading flat or sharp off the stand-in root.
	const parsed = parse(`C ${tidy}`);
	return 'error' in parsed || parsed.input.bassNote ? null : writtenIntervals(parsed);
}

/** Undoes the voicing choices that chord-symbol makes, leaving the notes that the symbol names. */
function writtenIntervals({ input, normalized }: ParsedChord): Semitones[] | null {
	const says = (...words: string[]): boolean =>
		words.some((word) => input.modifiers.includes(word));
	// It ignores everything beside a 5, so that Cm5 and C5add9 would both be C5.
	if (says('bass') || (says('power') && input.modifiers.length > 1)) return null;

	const intervals = new Set(normalized.semitones);
	if (says('eleventh') && normalized.intents.major && !says('sus2', 'omit3')) {
		intervals.add(TONE.majorThird);
	}
	if (!says('eleventh', 'add11')) intervals.delete(TONE.eleventh);
	if (!says('omit5') && !FIFTHS.some((fifth) => intervals.has(fifth))) intervals.add(TONE.fifth);
	return [...intervals];
}
