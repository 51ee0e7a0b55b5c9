import { memoiseUpTo } from '../../../memoise';
import { kindOfAside } from './asides';
import { REMEMBERED_LINES } from './chord-looks';
import { readDirective } from './chordpro';
import { readHeading } from './heading';
import { readInlineChords } from './inline-chords';
import { notFollowed, readTimes, tidyWords, WORDS_LABEL, type LineContent } from './sheet-line';
import { readFacts } from './song-facts';

/** What chord sites, mail and chats put round a line. */
const WRAPPING =
	/\[\/?(?:ch|tab)\]|^(?:> ?)+|^\[?[\d/., ]*\d:\d\d[\d:/., APM]*(?:\]|-) [^:]{1,30}:/g;
/** Ukulele clubs count the band in: "/ 1 2 3 4 /". */
const COUNT_IN = /\/ ?1 2(?: 3(?: 4)?| \/ 1 2) ?\//;
/** More of one mark says nothing more, and would slow every pattern down. */
const LONG_RULE = /(([\W_])\2{63})\2+/g;
/** A name that could be taken for something else stands in quotes, as `["Am"]`. */
const QUOTED_NAME = /^\["(.+)"\]$/;
const CLOSING_TAG = /^\[\/[\w -]{3,}\]$/;
const TITLE = /^(?:title|song|t[ií]tulo|titre|titel|titolo|曲名|제목) ?[:：] ?(.+)$/i;

/** What a line holds, as far as can be told without the lines around it. */
export const readLine = memoiseUpTo(REMEMBERED_LINES, (line: string): LineContent => {
	const tidy = tidyWords(line);
	const literal = readLiteral(tidy);
	if (literal) return literal;
	const text = line
		.replace(/(?!\t)[\s\p{Cc}]/gu, ' ')
		.replace(LONG_RULE, '$1')
		.trim()
		.replace(WRAPPING, '')
		.replace(COUNT_IN, '')
		.trim();
	if (tidyWords(text) === '') return {};
	if (CLOSING_TAG.test(text)) return { endsSection: true };

	const read = readTimes(tidy) ??
		readDirective(text) ??
		readFacts(text) ??
		readAside(text) ??
		readHeading(text) ?? { unsorted: text };
	if (read.unsorted === undefined) return read;
	const rest = (read.heading && readAside(read.unsorted)) || readInlineChords(read.unsorted);
	return rest ? { ...rest, ...read, unsorted: undefined } : read;
});

/** Text that is marked as words, a name or a title is taken just as it stands. */
function readLiteral(tidy: string): LineContent | null {
	if (tidy.startsWith(`${WORDS_LABEL} `)) return { words: tidy.slice(WORDS_LABEL.length + 1) };
	const name = QUOTED_NAME.exec(tidy)?.[1].trim();
	if (name) return { heading: { name, times: 1 } };
	const title = TITLE.exec(tidy)?.[1];
	return title ? { facts: { title } } : null;
}

function readAside(text: string): LineContent | null {
	const skipped = kindOfAside(text);
	if (skipped !== 'jump') return skipped ? { skipped } : null;
	const recall = readHeading(text);
	return recall?.heading?.isRecall ? recall : { skipped, notice: notFollowed(text) };
}
