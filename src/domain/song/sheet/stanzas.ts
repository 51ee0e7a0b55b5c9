import { searchWords } from '../../search-text';
import type { ChartLine } from '../../theory/typing/chart-lines';
import { sectionKind } from '../sections/section-kind';
import type { WrittenHeading, SheetLine } from './lines/sheet-line';

export interface WordsLine {
	readonly number: number;
	readonly words: string;
}

/** The lines under one heading, or those that stand under none. */
export interface Stanza {
	heading: WrittenHeading | null;
	readonly chords: ChartLine[];
	readonly words: WordsLine[];
}

/** "Verse 2", "VERSE" and "Last verse" are of one family. */
export function nameFamily(name: string): string {
	return (sectionKind(name) ?? searchWords(name.replace(/\d+/g, '')).join(' ')) || name;
}

export function groupStanzas(lines: readonly SheetLine[]): Stanza[] {
	const stanzas: Stanza[] = [];
	let open: Stanza | null = null;
	const start = (heading: WrittenHeading | null): Stanza => {
		stanzas.push({ heading, chords: [], words: [] });
		return stanzas[stanzas.length - 1];
	};
	// Among words or under headings, a tab only lines chords up, and cannot mean a bar line.
	const isLaidOut = lines.some(({ words, heading }) => words ?? heading);

	for (const [index, line] of lines.entries()) {
		const { number, heading, chords, words, times } = line;
		if (heading && open?.heading && namesAgain(open, heading)) {
			open.heading = heading.isDirective ? open.heading : heading;
		} else if (heading) {
			open = start(heading);
		}
		if (chords || words) open ??= start(null);
		if (chords)
			open?.chords.push({
				number,
				chords: isLaidOut ? chords.replaceAll('\t', ' ') : chords,
			});
		if (words) open?.words.push({ number, words });
		if (times && open)
			repeatLast(
				open,
				times,
				words ? (chords ? number : lines[index - 1]?.number) : undefined,
			);
		if (
			line.endsSection ||
			heading?.isRecall ||
			endsIntro(line, lines.slice(index + 1, index + 3))
		)
			open = null;
	}
	return stanzas;
}

/** "{comment: Chorus}" beside "{start_of_chorus}" is one heading. */
function namesAgain({ heading: first, chords, words }: Stanza, second: WrittenHeading): boolean {
	if (!first || chords.length + words.length > 0 || second.isRecall) return false;
	return (
		first.isDirective !== second.isDirective &&
		nameFamily(first.name) === nameFamily(second.name)
	);
}

function repeatLast(stanza: Stanza, times: number, onlyLine: number | undefined): void {
	const last = stanza.chords.at(-1);
	if (last && (onlyLine ?? last.number) === last.number)
		stanza.chords.splice(-1, 1, { ...last, times });
	else if (!last && stanza.heading && onlyLine === undefined)
		stanza.heading = { ...stanza.heading, times };
}

/** Many sheets head nothing but "Intro: C G", and the singing under it is no longer the intro. */
function endsIntro({ heading, chords }: SheetLine, following: readonly SheetLine[]): boolean {
	if (!heading || !chords || nameFamily(heading.name) !== 'Intro') return false;
	return following.some(({ words }) => words) && following[0].chords !== undefined;
}
