import { plainSymbols } from '../../../theory/typing/typed-text';
import { areAllChords } from './chord-looks';
import { SECTION_WORD } from '../../sections/section-names';
import type { LineContent } from './sheet-line';

const STRING_NAME = '[a-h][b#]?\\d? ?';
const TAB_MARKS = '[-\\d hpbrsxvt/\\\\~()^*.<>=o]';
const TABLATURE = new RegExp(
	`^(?:(?:${STRING_NAME}|\\d ?)?[|:[]+(?=${TAB_MARKS}*--)|${STRING_NAME}[|:]+(?=${TAB_MARKS}*-[\\dx])|(?:${STRING_NAME})?(?=--+[\\dx]|-{12}))(?:${TAB_MARKS}{4,}(?:\\||$))`,
	'i',
);
const STRUMMING =
	/^(?=.*(?:[du]u|u[du]|d\W+u|[↓↑⬇⬆]|down\W+(?:down|up)\W+(?:down|up)\W+(?:down|up)|\d ?[&+] ?\d ?[&+]))(?:down|up|[dux↓↑⬇⬆\d&+\s|.,/()_-])+$/i;
const STRUMMING_LABEL =
	/^\W*(?:strum(?:ming)?|picking|rhythm|pattern|batida|ritmo|rasgueo)(?: pattern)?\W*(?:$|[:=-]|\s[DU↓]+\b)/i;
/** A fret for each string: x32010, 0232, x-3-2-0-1-0 or 3 2 0 0 0 3. */
const FRETS =
	/(?:^|[\s:=([-])((?:[\dx]{6}|[\dx]{4}|(?:(?:\d\d?|x)[ ,.-]){3,5}(?:\d\d?|x)))(?=$|[\s)\],])/i;
const NOTE_LABEL =
	/^\W*(?:tuning|afina[cç](?:[aã]o|i[oó]n)|stimmung|accordage|accordatura|artist[ae]?|album|author|composer|composi[cç][aã]o(?: de)?|year|genre|style|feel|difficulty|notes?|source|transpose|key|capo|tempo|作詞|作曲|歌|작사|작곡)\s*:/i;
const CREDIT =
	/^\W*(?:(?:words|music|lyrics|chords|written|tabbed|transcribed|arranged|performed)(?: (?:and|&) \w+)? by\b|(?:standard|drop \w) tuning|drop [a-d]$|author\b.*\d|\[.*arrangement\]|tuning\b.*[A-G]|tuned? down|(?:half|whole)[ -]step down|standard\W+eadg|copyright|ccli|page \d)|©|https?:\/\/|www\.|\S@\S+\.\w|^```/i;
/** A guitar's open strings. With a sharp, a slash or a spaced bar line among them, they are chords. */
const TUNING = /^[ed](\||[ ,.-]*)a\1d\1g\1[bh]\1e$/i;
/** "h = hammer-on" explains tablature, and "Am = Cm" a capo. */
const LEGEND =
	/^(?:(?:\| ?\S{1,3} |\S{1,2} ?[=:-] ?)(?:hammer|pull|slide|bend|vibrato|release|harmonic|palm|dead|ghost|mute|tap)|[a-h]\S{0,6} ?= ?[a-h]\S{0,6}(?:$|,| \S+ ?=))/i;
const JUMP =
	/^\W*(?:d\. ?[cs]\.|da capo|dal segno|to coda|al fine|repeat\b.*(?:\d|above|all|fade|from|last|line|top))/i;
const RUNNING_ORDER = new RegExp(
	`^(?:(?:song )?(?:order|structure|form|road ?map|sequence|flow|arrangement) ?:|(?=.*\\bV1[ ,])(?:\\w{1,9}(?:, ?|$)){4,}$|(?:(?:${SECTION_WORD})(?: x?\\d)?(?:[ ,>→-]+|$)){3,}$)`,
	'iu',
);

/** Why a line is no part of the song, or undefined if it may be. */
export function kindOfAside(line: string): LineContent['skipped'] {
	const text = plainSymbols(line).replace(/\s+/g, ' ').trim();
	if (TABLATURE.test(text)) return 'tablature';
	if (STRUMMING.test(text) || STRUMMING_LABEL.test(text)) return 'strumming';
	if ([NOTE_LABEL, CREDIT, TUNING, LEGEND].some((note) => note.test(text))) return 'remark';
	if (JUMP.test(text) || RUNNING_ORDER.test(text)) return 'jump';
	return isFingering(text) ? 'fingering' : undefined;
}

function isFingering(text: string): boolean {
	const found = FRETS.exec(text);
	if (!found) return false;
	const name = text.slice(0, found.index).replace(/[\s:=([-]+$/, '');
	// With no chord before them, frets differ from a number chart by an x or a 0.
	return name === ''
		? /[x0]/i.test(found[1]) && !/[a-w]/i.test(text)
		: /^[A-H]\S*$/.test(name) && areAllChords(name);
}
