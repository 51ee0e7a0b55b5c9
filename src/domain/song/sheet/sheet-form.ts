import { success } from '../../result';
import type { BarLayout } from '../../theory/typing/chart-bars';
import { splitChart, type WrittenChart } from '../../theory/typing/chart-lines';
import { countBars } from '../../theory/typing/chart-repeats';
import type { Attempt } from '../../theory/typing/reading';
import { quoted } from '../../theory/typing/typed-text';
import { nameFamily, type Stanza, type WordsLine } from './stanzas';

/** A section as written, before its chords are read. */
export interface WrittenSection {
	readonly name: string;
	/** False where the sheet gave it no heading, and the name is ours. */
	readonly isHeaded: boolean;
	readonly times: number;
	readonly chart: WrittenChart;
	readonly words: readonly WordsLine[];
}

interface WrittenForm {
	readonly sections: readonly WrittenSection[];
	readonly notices: readonly string[];
}

/** The sections in playing order. A heading with no chords under it takes those that it had before. */
export function readForm(
	stanzas: readonly Stanza[],
	layoutOf: (name: string) => BarLayout,
): Attempt<WrittenForm> {
	const sections: WrittenSection[] = [];
	const notices: string[] = [];
	let waitingWords: readonly WordsLine[] = [];

	for (const { heading, chords, words } of stanzas) {
		const name =
			heading?.name ?? (sections.length === 0 && words.length === 0 ? 'Intro' : 'Verse');
		const own = splitChart(chords, layoutOf(name));
		if (!own.ok) return own;
		const hasChords = countBars(own.value) > 0;
		// One stray line, such as "Enjoy!", is no verse.
		const isStray = !heading && words.length < 2;
		const source =
			hasChords || isStray ? undefined : lastPlayed(sections, heading?.like ?? name);

		if (hasChords || source) {
			const chart = source?.chart ?? own.value;
			if (heading?.bars && heading.bars !== countBars(chart)) {
				notices.push(
					`${quoted(name)} says ${heading.bars} bars, but its chords make ${countBars(chart)}.`,
				);
			}
			const isSungAgain =
				source &&
				words.length === 0 &&
				(isSameName(source.name, name) || nameFamily(name) === 'Chorus');
			sections.push({
				name,
				isHeaded: heading !== null,
				times: heading?.times ?? 1,
				chart,
				words: isSungAgain ? source.words : [...waitingWords, ...words],
			});
			waitingWords = [];
			continue;
		}
		const last = sections.pop();
		if (last) sections.push({ ...last, words: [...last.words, ...words] });
		else waitingWords = [...waitingWords, ...words];
		if (!heading) continue;
		const outcome =
			words.length > 0
				? `its words join the section ${last ? 'before' : 'after'} it`
				: 'it is left out';
		notices.push(`${quoted(name)} has no chords, so ${outcome}.`);
	}
	return success({ sections, notices });
}

function isSameName(a: string, b: string): boolean {
	return a.toLowerCase() === b.toLowerCase();
}

function lastPlayed(sections: readonly WrittenSection[], name: string): WrittenSection | undefined {
	const family = nameFamily(name);
	const latestFirst = [...sections].reverse();
	return (
		latestFirst.find((section) => isSameName(section.name, name)) ??
		latestFirst.find((section) => nameFamily(section.name) === family)
	);
}
