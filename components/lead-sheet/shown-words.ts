import { textEms } from '@/components/ui/text-width';
import { sum } from '@domain/numbers';
import { endOf, type Span } from '@domain/song/song';

/** Under a heading, longer words are cut short, so that they never push the chords off the screen. */
const MOST_LINES = 8;

export interface ShownWords {
	readonly text: string;
	/** How many lines to keep free for them. */
	readonly lines: number;
}

export const NO_WORDS: ShownWords = { text: '', lines: 0 };

/** A section's words without their blank lines. */
export function sungLines(words: string): string[] {
	return words
		.split('\n')
		.map((line) => line.trim())
		.filter(Boolean);
}

function wrappedLines(line: string, lineEms: number): number {
	if (textEms(line) <= lineEms) return 1;
	let count = 1;
	let used = 0;
	for (const word of line.split(' ')) {
		const ems = textEms(`${word} `);
		if (used > 0 && used + ems > lineEms) [count, used] = [count + 1, 0];
		count += Math.floor(ems / lineEms);
		used += ems % lineEms;
	}
	return count;
}

function shown(lines: readonly string[], lineEms: number, most = Infinity): ShownWords {
	const wrapped = lines.slice(0, most).map((line) => wrappedLines(line, lineEms));
	return { text: lines.join('\n'), lines: Math.min(most, sum(wrapped)) };
}

export function firstWords(lines: readonly string[], lineEms: number): ShownWords {
	return shown(lines, lineEms, MOST_LINES);
}

/** The lines that start in a part of their section. No song knows when they are sung, so all last as long. */
export function wordsDuring(
	part: Span,
	section: Span,
	lines: readonly string[],
	lineEms: number,
): ShownWords {
	const [from, to] = [part.startBeat, endOf(part)].map((beat) =>
		Math.ceil(((beat - section.startBeat) * lines.length) / section.lengthBeats),
	);
	return shown(lines.slice(from, to), lineEms);
}
