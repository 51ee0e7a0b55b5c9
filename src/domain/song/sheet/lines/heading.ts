import { plainTimes, splitTimes } from '../../../theory/typing/chart-marks';
import { fault } from '../../../theory/typing/reading';
import { plainSymbols } from '../../../theory/typing/typed-text';
import { capitalised } from '../../../wording';
import { areAllChords } from './chord-looks';
import { SECTION_WORD } from './section-words';
import { tidyWords, type LineContent } from './sheet-line';

const LEAD =
	'(?:first|second|third|fourth|last|final|double|half|quiet|main|guitar|piano|bass|sax|drum|organ|instrumental|\\d(?:st|nd|rd|th|er|[.ªºa°])?) ';
const NUMBER =
	'(?: ?#?\\d{1,2}[a-c]?(?![\\p{L}\\d/]|-\\d)| (?:one|two|three|four|five|[IV]{1,3}(?= *(?::|$)))\\b)';
const NAMED = new RegExp(`^((?:${LEAD})?(?:${SECTION_WORD})(?!\\p{L}))(${NUMBER})?(.*)$`, 'iu');
const SHORT_NAME = /^((?:V|PC|Ch|Br|R) ?\d?) ?(?::(.*)|$)/;
const BRACKETED = /^(?:\[([^[\]]+)\]|【(.+?)】|〔(.+?)〕|<(.+?)>|《(.+?)》):?(.*)$/;
const LABELLED = /^([\p{L}][\p{L}\d' -]{0,23}) ?:(?!\|)(.*)$/u;
const RECALL =
	/^(?:repeat|repete|repetir|back to)(?: the)? |[ -]+[([]?(?:again|as (?:before|above))[)\]]?$/i;
const REMARK = /^\((?![^)]*\d)[^()]*\)|^\(?(?:same|like|as) .*/i;
const ORNAMENTS = /^[\s#*_=~•■●◆-]+|\s-+$|[=~-]{2,}$|\*+(?!\d)|__|_$/g;

/** A line that starts a section, with whatever follows the name. Null for any other line. */
export function readHeading(line: string): LineContent | null {
	const read = readPlain(tidyWords(plainSymbols(line)).replace(ORNAMENTS, '').trim());
	return read?.unsorted ? { ...read, unsorted: asWritten(read.unsorted, line) } : read;
}

/** The end of a line with its own spacing and characters, which words keep. */
function asWritten(plainEnd: string, line: string): string {
	const written = (line.match(/\S+\s*/g) ?? []).slice(-plainEnd.split(' ').length).join('');
	return tidyWords(plainSymbols(written)) === plainEnd ? written.trim() : plainEnd;
}

function readPlain(text: string): LineContent | null {
	const [, ...pieces] = BRACKETED.exec(text) ?? /^\(([^()]+)\):?(.*)$/.exec(text) ?? [];
	const rest = pieces.pop() ?? '';
	const inside = pieces.find(Boolean)?.trim();
	if (inside === undefined) return readNamed(text) ?? readLabelled(text);

	const named = readNamed(inside);
	if (named?.heading && !named.unsorted) return withRest(named.heading, rest);
	const isName =
		NAMED.test(inside) ||
		(!text.startsWith('(') &&
			/^[^*]*\p{L}/u.test(splitTimes(plainTimes(inside)).text) &&
			!areAllChords(inside));
	const { text: name, times } = splitTimes(plainTimes(inside));
	return isName && (rest === '' || /^[\s(]/.test(rest)) ? withRest({ name, times }, rest) : null;
}

/** "Verse 2", "Chorus (x2):", "Intro C G", "Repeat chorus". */
function readNamed(text: string): LineContent | null {
	const plain = text.replace(RECALL, '');
	const [, word, number = '', rest] = NAMED.exec(plain) ?? [];
	if (word === undefined) return null;
	const kind =
		word === word.toUpperCase() && /^[A-Z]{2}/.test(word)
			? capitalised(word.toLowerCase())
			: capitalised(word);
	const heading = { name: kind + number, times: 1, isRecall: plain !== text };

	const [, letter, afterLetter] = /^ ([A-D])(:.*|$)/.exec(rest) ?? [];
	if (letter && (afterLetter || /^(part|section|teil)/i.test(word))) {
		return withRest({ ...heading, name: `${heading.name} ${letter}` }, afterLetter);
	}
	const doubtful =
		/^ [1-7]$/.test(number) && /^ [b#]?[1-7](?!x)/.test(rest)
			? number
			: /^(vers|chorus)/i.test(word) && /^ [AB]$/.test(rest) && rest;
	if (doubtful) {
		const start = word + (doubtful === rest ? number : '');
		const [inName, asChord] = [`${start}${doubtful}:`, `${start}:${doubtful}`];
		return {
			fault: fault(
				start + doubtful,
				`could be a name, or a name and a chord. Write “${inName}” or “${asChord}”.`,
				inName,
				asChord,
			),
		};
	}
	const read = withRest(heading, rest);
	// Without a colon, a line that only starts with such a word is sung: "Bridge across the bay".
	return !read.unsorted || /^[^\p{L}]*:/u.test(rest) || startsWithChords(read.unsorted)
		? read
		: null;
}

function startsWithChords(text: string): boolean {
	return (
		/^[[|]/.test(text) ||
		(!/^[a-z]+$|^I\b(?![ -]+[ivIV])/.test(text) &&
			areAllChords(text.split(' ').slice(0, 2).join(' '))) ||
		(/\d|[A-G]/.test(text) && areAllChords(text))
	);
}

/** "V2:", or a name of the writer's own before its chords: "Quiet bit: C G". */
function readLabelled(text: string): LineContent | null {
	const [, short, afterShort] = SHORT_NAME.exec(text) ?? [];
	if (short && (afterShort !== undefined || /^V[1-4]|^PC/.test(short)))
		return withRest({ name: short.trim(), times: 1 }, afterShort ?? '');
	const [, name, rest] = LABELLED.exec(text) ?? [];
	return name && startsWithChords(rest.trim())
		? withRest({ name: name.trim(), times: 1 }, rest)
		: null;
}

function withRest(heading: NonNullable<LineContent['heading']>, written: string): LineContent {
	const afterName = written.replace(/^[\s:.=-]+/, '');
	const remark = REMARK.exec(afterName)?.[0] ?? '';
	const isOnlyRemark =
		!areAllChords(remark) && (/^\(repeat\)/i.test(remark) || plainTimes(remark) === remark);
	const unremarked = afterName.slice(isOnlyRemark ? remark.length : 0);
	const [, times, afterTimes = unremarked] =
		/^\s* x(\d+)\b(.*)$/.exec(plainTimes(unremarked)) ?? [];
	const rest = afterTimes.replace(/^(?:[\s:]|-\s)+/, '');
	return {
		heading: {
			...heading,
			times: times ? Number(times) : heading.times,
			isRecall: heading.isRecall && !rest,
		},
		unsorted: rest || undefined,
	};
}
