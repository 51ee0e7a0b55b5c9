import { textEms } from '@/components/ui/text-width';
import { sum } from '@domain/numbers';

/** Longer words are cut short, so that they never push the chords off the screen. */
const MOST_LINES = 8;

export interface ShownWords {
	readonly text: string;
	readonly lines: number;
}

/** A section's words without their blank lines, and how many lines to keep free for them. */
export function shownWords(words: string, lineEms: number): ShownWords {
	const lines = words
		.split('\n')
		.map((line) => line.trim())
		.filter(Boolean);
	const wrapped = lines.slice(0, MOST_LINES).map((line) => Math.ceil(textEms(line) / lineEms));
	return { text: lines.join('\n'), lines: Math.min(MOST_LINES, sum(wrapped)) };
}
