import { isLetterWord, isNumberWord, splitWords } from './chart-words';
import type { Dialect } from './habits';
import { fromSolfege, mayBeDo } from './note-names';
import { fault, type Fault } from './reading';

const LONE_BASS = /([A-H][^\s|/]{0,12})(\/[A-H][b#]?)?\s+(\/[A-H][b#]?)(?=$|[\s|])/;
const SLASH_THEN_NOTE = /([A-H][^\s|/]{0,12})\/\s+([A-H][b#]?)(?=$|[\s|])/;
const TWO_NAMES = /([A-H][^\s|()]{0,12})\(([A-H](?![A-Z]|.?bass)[^\s|()]{0,12})\)/;

/** Spacing that leaves open where one chord or bar ends and the next begins. */
export function findDoubtfulSpacing(line: string): Fault | undefined {
	const [step, chord, earlier = '', bass] = LONE_BASS.exec(line) ?? [];
	if (step) {
		const [one, two] = [chord + bass, `${chord}${earlier} ${chord}${bass}`];
		return fault(step, `could be one chord or two. Write ${one}, or ${two}.`, one, two);
	}
	const [parted, over, note] = SLASH_THEN_NOTE.exec(line) ?? [];
	if (parted) {
		const [one, two] = [`${over}/${note}`, `${over} ${note}`];
		return fault(parted, `could be one chord or two. Write ${one}, or ${two}.`, one, two);
	}
	const [both, first, second] = TWO_NAMES.exec(line) ?? [];
	if (both) return fault(both, `names two chords. Write ${first} or ${second}.`, first, second);
	return line.includes('|') ? undefined : findLoosePair(line);
}

/** A comma or tab may have meant a bar line in "Dm7 G7, C". Groups of three or more are phrases. */
function findLoosePair(line: string): Fault | undefined {
	const groups = line
		.split(/[,;\t](?![^(]{0,24}\))/)
		.map(splitWords)
		.filter((words) => words.length > 0);
	const mayBeBars = groups.length > 1 && groups.every((words) => words.length <= 2);
	const pair = mayBeBars && groups.find((words) => words.length === 2 && !/^x\d/.test(words[1]));
	if (!pair) return undefined;
	const joined = (separator: string): string =>
		groups.map((words) => words.join(' ')).join(separator);
	return {
		...fault(
			pair.join(' '),
			'could be one bar or two. Put | between bars, or only spaces for a bar each.',
			{ label: 'One bar', text: joined(' | ') },
			{ label: 'A bar each', text: joined(' ') },
		),
		written: line.trim(),
	};
}

/** Words that each read as a chord, but perhaps not as the one that was meant. */
export function findDoubtfulWord(words: readonly string[], dialect: Dialect): Fault | undefined {
	const symbols = words.map(dialect.translate);
	const number = symbols.some(isLetterWord) ? words.find(isNumberWord) : undefined;
	const timeSig = [words[0], number].find((word) => /^([2-7]\/4|[3-7]\/8)$/.test(word ?? ''));
	if (timeSig && words.length > 1) {
		return fault(timeSig, 'looks like a time signature. A song has one, on a line of its own.');
	}
	if (number) {
		return fault(
			number,
			'is a number among chord names. Join it to its chord, as in C7, or use only numbers.',
		);
	}
	if (words.length > 0 && words.every(mayBeDo)) {
		const [sung, diminished] = [fromSolfege(words[0]), words[0].replace(/o/i, 'dim')];
		return fault(
			words[0],
			`could be ${sung}, as in Do Re Mi, or ${diminished}. Write one of those.`,
			sung,
			diminished,
		);
	}
	const capitalM = words[symbols.indexOf(findDoubtfulM(symbols) ?? '')];
	if (!capitalM) return undefined;
	const [major, minor] = ['maj', 'm'].map((third) => capitalM.replace(/(.)M/, `$1${third}`));
	return fault(capitalM, 'could be major or minor. Write maj or a small m.', minor, major);
}

/** A capital M is major, unless the rest of the chart suggests that Caps Lock was on. */
function findDoubtfulM(words: readonly string[]): string | undefined {
	const find = (shape: RegExp): string | undefined => words.find((word) => shape.test(word));
	if (find(/MAJ|MIN|DIM|AUG|SUS|ADD|.B\d|^[A-G]B/)) return find(/^[A-G][B#]?M(\d|ADD|\/|$)/);
	// Nobody who writes C for one major chord writes FM for another.
	return find(/^[A-G]#?$/) && !find(/[a-z]/) ? find(/^[A-G]#?M(\/|$)/) : undefined;
}
