import { plainTimes, splitTimes } from '../../../theory/typing/chart-marks';
import { fault } from '../../../theory/typing/reading';
import { plainSymbols } from '../../../theory/typing/typed-text';
import { capitalised } from '../../../wording';
import { readAfterName, startsWithChords } from './after-heading';
import { areAllChords } from './chord-looks';
import { NAME_LETTERS, SECTION_WORD } from '../../sections/section-names';
import { tidyWords, type LineContent } from './sheet-line';

const LEAD =
	'(?:first|second|third|fourth|last|final|double|half|quiet|main|guitar|piano|bass|sax|drum|organ|instrumental|\\d(?:st|nd|rd|th|er|[.ªºa°])?) ';
const NUMBER = `(?: ?#?\\d{1,2}[a-c]?(?![${NAME_LETTERS}\\d/]|-\\d)| (?:one|two|three|four|five|[IV]{1,3}(?= *(?::|$)))\\b)`;
const KNOWN_NAME = new RegExp(
	`^((?:${LEAD})?(?:${SECTION_WORD})(?![${NAME_LETTERS}]))(${NUMBER})?(.*)$`,
	'iu',
);
/** The rest of "Verse A:", "Verse 1 & 2:" or "Intro/Verse:". */
const MORE_NAME = /^(?: [A-D]| ?(?:[/&+,]|and )[^:]{1,20})(?=:)/;
const SHORT_NAME = /^((?:V|PC|Ch|Br|R) ?\d?(?= ?:)|(?:V[1-4]|PC)$)(.*)$/;
const BRACKETED = /^(?:\[([^[\]]+)\]|【(.+?)】|〔(.+?)〕|<(.+?)>|《(.+?)》|\(([^()]+)\)):?(.*)$/;
const LABEL = /^([\p{L}][\p{L}\d' -]{0,23}) ?:(?!\|)(.*)$/u;
const RECALL =
	/^(?:repeat|repete|repetir|back to)(?: the)? |^(?:go )?to (?=chorus|verse|refrain)|[ -]+[([]?(?:again|as (?:before|above))[)\]]?$/i;
const TIMES_FIRST = /^(\d ?x) (\S+)$/i;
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
	const [, ...pieces] = BRACKETED.exec(text) ?? [];
	const rest = pieces.pop() ?? '';
	const inside = pieces.find(Boolean)?.trim();
	if (inside === undefined) return readKnownName(text) ?? readLabel(text);

	const known = readKnownName(inside);
	if (known?.heading && (!known.unsorted || areAllChords(known.unsorted))) {
		return readAfterName(known.heading, (known.unsorted ?? '') + rest);
	}
	// Round brackets also hold backing vocals.
	const { text: name, times } = splitTimes(plainTimes(inside));
	const read = readAfterName({ name, times }, rest);
	// "[laughs] Oh dear" is sung.
	const isOwnName =
		!text.startsWith('(') &&
		/\p{L}/u.test(name) &&
		!areAllChords(inside) &&
		!goesOnInWords(read);
	const standsApart = /^(?:$|[\s(])/.test(rest);
	return standsApart && (isOwnName || KNOWN_NAME.test(inside)) ? read : null;
}

/** "Verse 2", "Chorus (x2):", "Intro C G", "Repeat chorus". */
function readKnownName(text: string): LineContent | null {
	const plain = text.replace(RECALL, '');
	const [, word, number = '', rest] = KNOWN_NAME.exec(plain.replace(TIMES_FIRST, '$2 $1')) ?? [];
	if (word === undefined) return null;
	const isShouted = word === word.toUpperCase() && /^[A-Z]{2}/.test(word);
	const name = capitalised(isShouted ? word.toLowerCase() : word) + number;
	const heading = { name, times: 1, isRecall: plain !== text };

	const isLettered = /^(?:part|section|teil)/i.test(word) && /^ [A-D]$/.test(rest);
	const more = isLettered ? rest : MORE_NAME.exec(rest)?.[0];
	if (more) return readAfterName({ ...heading, name: name + more }, rest.slice(more.length));
	if (/^ [1-7]$/.test(number) && /^ [b#]?[1-7](?!x)/.test(rest)) return nameOrChord(word, number);
	if (/^(?:vers|chorus)/i.test(word) && /^ [AB]$/.test(rest))
		return nameOrChord(word + number, rest);

	const read = readAfterName(heading, rest);
	// Without a colon, a line that only starts with such a word is sung: "Bridge across the bay".
	return goesOnInWords(read) && !/^[^\p{L}]*:/u.test(rest) ? null : read;
}

function goesOnInWords({ unsorted }: LineContent): boolean {
	return unsorted !== undefined && !startsWithChords(unsorted);
}

function nameOrChord(name: string, doubtful: string): LineContent {
	const [inName, asChord] = [`${name}${doubtful}:`, `${name}:${doubtful}`];
	const complaint = `could be a name, or a name and a chord. Write “${inName}” or “${asChord}”.`;
	return { fault: fault(name + doubtful, complaint, inName, asChord) };
}

/** "V2:", or a name of the writer's own before its chords: "Quiet bit: C G". */
function readLabel(text: string): LineContent | null {
	const [, name, rest] = SHORT_NAME.exec(text) ?? LABEL.exec(text) ?? [];
	const isHeading = name && (SHORT_NAME.test(text) || startsWithChords(rest.trim()));
	return isHeading ? readAfterName({ name: name.trim(), times: 1 }, rest) : null;
}
