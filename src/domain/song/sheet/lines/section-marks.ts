import { plainSymbols } from '../../../theory/typing/typed-text';
import { retaken, tidyWords, type SheetLine } from './sheet-line';

const LETTER = "[A-F][1-3]?['′]*";
const BOXED_MARK = new RegExp(`^[[【](${LETTER})[\\]】]:?(?: ([^[\\]]*))?$`);
const BARE_MARK = new RegExp(`^[(*]?(${LETTER})[):.]?$`);
const OWN_NAME = /^((?:[\p{L}\d'-]+ ?){1,3}):$/u;

/** Jazz charts letter their sections, and "[A]" or "B" is then no chord. */
export function withRehearsalMarks(lines: readonly SheetLine[]): SheetLine[] {
	const texts = lines.map(({ text }) => tidyWords(plainSymbols(text)));
	const others = lines.filter(({ chords }, index) => chords && !BOXED_MARK.test(texts[index]));
	const bracketsHoldChords = others.some(({ text, unsorted }) => !unsorted && text.includes('['));
	const bare = texts.map((text, index) =>
		text.endsWith(':') || lines[index + 1]?.chords?.includes('|')
			? BARE_MARK.exec(text)?.[1]
			: undefined,
	);
	const letters = bare.filter((mark) => mark !== undefined);
	const areLettered = letters.length > 1 && letters[0].startsWith('A');

	return lines.map((line, index) => {
		const [, boxed, rest] =
			(!bracketsHoldChords && !line.words && BOXED_MARK.exec(texts[index])) || [];
		if (boxed && (rest || others.length > 0)) {
			const times = /^\(?x ?(\d)\)?$/.exec(rest ?? '')?.[1];
			return retaken(line, {
				heading: { name: boxed, times: Number(times) || 1 },
				chords: times ? undefined : rest,
			});
		}
		const name = (areLettered || texts[index].endsWith(':')) && bare[index];
		return name ? retaken(line, { heading: { name, times: 1 } }) : line;
	});
}

/** "Quiet bit:" names a section, unless it is sung under a line of chords, like "And she said:". */
export function withOwnNames(lines: readonly SheetLine[]): SheetLine[] {
	const nameOn = ({ unsorted, words, chords }: SheetLine): string | undefined =>
		unsorted && words && words.length <= 24 && !chords
			? OWN_NAME.exec(words)?.[1].trim()
			: undefined;
	const firstChords = lines.findIndex(({ chords }) => chords);
	const isSung = lines.some((line, index) => index > firstChords && line.words && !nameOn(line));
	return lines.map((line, index) => {
		const name =
			lines[index + 1]?.chords && !(isSung && lines[index - 1]?.chords) && nameOn(line);
		return name ? retaken(line, { heading: { name, times: 1 } }) : line;
	});
}
