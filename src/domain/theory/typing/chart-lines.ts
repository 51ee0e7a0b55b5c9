import { plainSymbols } from './typed-text';

const LINE_BREAK = /[\n\r\u0085\u2028\u2029]/;
const QUOTES_AND_ARROWS = /["'“”‘’→⇒•·]|[-=]?>/g;

const SECTION =
	'(?:intro|verse|(?:pre|post)?[- ]?chorus|refrain|hook|bridge|solo|instrumental|interlude|outro|ending|coda)';
/** Without a bracket, a colon or a line of its own, the number in "Verse 1 4 5" could be a chord. */
const HEADING = new RegExp(
	`^(?:[[(]${SECTION} ?\\d*[\\])]:?|${SECTION}(?: ?\\d* ?(?::|$)|\\s*(?=\\|)))`,
	'i',
);

/** "x2", "2x" or "(x2)". */
const TIMES = '\\(?(x ?[2-9]|[2-9] ?x)\\b\\)?';
const REPEATED_PASSAGE = new RegExp(`\\|:([^:]*):\\|+(?:[ \\t]*${TIMES})?(?: +(?=\\|))?`, 'gi');
const REPEATED_LINE = new RegExp(`^([^x]*[\\s|])${TIMES}$`, 'i');

/** A typed chart's lines of chords: headings and decoration left out, and repeats written out. */
export function chartLines(text: string): string[] {
	return plainSymbols(text)
		.replace(/:\|+:/g, ':| |:')
		.replace(REPEATED_PASSAGE, (_, passage: string, times: string = '2') =>
			repeated(`|${passage.trim()}|`, times).join(''),
		)
		.replace(QUOTES_AND_ARROWS, ' ')
		.split(LINE_BREAK)
		.map((line) => line.trim().replace(HEADING, ''))
		.flatMap((line) => {
			const [, chords, times] = REPEATED_LINE.exec(line) ?? [];
			return chords?.trim() ? repeated(chords, times) : line;
		});
}

function repeated(text: string, times: string): string[] {
	return Array<string>(Number(times.replace(/\D/g, ''))).fill(text);
}
