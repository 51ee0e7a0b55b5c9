import { range } from '../../numbers';
import { chordId } from '../../theory/chord';
import type { ChartBar } from '../../theory/typing/bar-timing';
import { countBars } from '../../theory/typing/chart-repeats';
import { quoted } from '../../theory/typing/typed-text';
import type { SectionDraft } from '../sections/sections';
import { MAX_SECTION_NAME_LENGTH, MAX_WORDS_LENGTH } from '../song';
import type { SheetLine } from './lines/sheet-line';
import type { WrittenSection } from './sheet-form';
import { nameFamily, type WordsLine } from './stanzas';

export interface SheetSection extends Pick<WrittenSection, 'name' | 'isHeaded' | 'times'> {
	/** One time through. */
	readonly bars: readonly ChartBar[];
	readonly words: string;
	/** The sheet does not say how long some of its chords last. */
	readonly isLoose: boolean;
}

/** Cuts text to a number of characters, and says so. */
export function shortened(text: string, most: number, notices: string[]): string {
	const letters = [...text];
	if (letters.length <= most) return text;
	notices.push(`${quoted(text)} is shortened to ${most} characters.`);
	return letters.slice(0, most).join('').trimEnd();
}

/** Deals the bars out to their sections, with as much of each name and its words as a song holds. */
export function fillSections(
	written: readonly WrittenSection[],
	bars: readonly ChartBar[],
	lines: readonly SheetLine[],
	notices: string[],
): SheetSection[] {
	const filled = new Set(lines.map(({ number }) => number));
	// Some sites put a blank line after every line, and then it parts no stanzas.
	const isDoubleSpaced = !lines.some(({ number }) => filled.has(number + 1));
	const isParted = (from: WordsLine, to: WordsLine): boolean =>
		!isDoubleSpaced &&
		to.number > from.number + 1 &&
		!range(from.number + 1, to.number).some((line) => filled.has(line)) &&
		!lines.some(({ number, chords }) => number === to.number && chords);

	const left = [...bars];
	return written.map(({ name, isHeaded, times, chart, words }) => {
		let kept = '';
		for (const [index, line] of words.entries()) {
			const gap = index === 0 ? '' : isParted(words[index - 1], line) ? '\n\n' : '\n';
			if ([...(kept + gap + line.words)].length > MAX_WORDS_LENGTH) {
				notices.push(
					`A section holds 2,000 characters of words, so those of ${quoted(name)} from line ${line.number} on are left out. Add a heading there to keep them.`,
				);
				break;
			}
			kept += gap + line.words;
		}
		return {
			name: shortened(name, MAX_SECTION_NAME_LENGTH, notices),
			isHeaded,
			times,
			bars: left.splice(0, countBars(chart)),
			words: kept,
			isLoose: chart.isLoose,
		};
	});
}

/** Each section as many times as it is played. */
export function playedSections(sections: readonly SheetSection[]): SheetSection[] {
	return sections.flatMap((section) => range(0, section.times).map(() => section));
}

/** Bare chords make no sections. */
export function isPlainLoop(sections: readonly SheetSection[]): boolean {
	return sections.every(({ isHeaded, words }) => !isHeaded && !words);
}

/** Sections of one name are alike if their chords match. */
export function sectionDrafts(sections: readonly SheetSection[]): SectionDraft[] {
	if (isPlainLoop(sections)) return [];
	const played = playedSections(sections);
	const likenesses = played.map(({ name, bars }, index) => {
		// A chord that rings across a section's edge belongs to two sections, so neither can have a twin.
		const isTied = [bars, played[index + 1]?.bars].some((some) => some?.[0][0].isHeld);
		const chords = bars
			.flat()
			.map(({ chord, beats, isHeld }) => [chord && chordId(chord), beats, isHeld]);
		return isTied ? String(index) : JSON.stringify([nameFamily(name), chords]);
	});
	return played.map(({ name, bars, words }, index) => {
		const first = likenesses.indexOf(likenesses[index]);
		return {
			name,
			bars: bars.length,
			words,
			repeats: first < index ? first : undefined,
		};
	});
}
