import { range } from '../../numbers';
import { alikeSections } from '../../song/sections/sections';
import { allBars, PHRASE_BARS, type BarRange, type Song } from '../../song/song';

/** These bars in phrases, which count from the start of each section. */
export function phrasesIn(song: Song, bars: BarRange, length = PHRASE_BARS): BarRange[] {
	return (song.sections.length > 0 ? song.sections : [allBars(song)]).flatMap((section) => {
		const from = Math.max(section.fromBar, bars.fromBar);
		const to = Math.min(section.toBar, bars.toBar);
		return range(0, Math.ceil((to - from) / length)).map((index) => ({
			fromBar: from + index * length,
			toBar: Math.min(to, from + (index + 1) * length),
		}));
	});
}

/**
 * For each bar of the song, the bars that must change with it, itself included: those of alike
 * sections, and inside `bars`, those of any four that come again, or of fewer that come again at
 * once. `contents` is equal for bars that hold the same chords.
 */
export function twinBars(song: Song, bars: BarRange, contents: readonly string[]): number[][] {
	const leaders = range(0, song.bars);
	const leaderOf = (bar: number): number => (leaders[bar] === bar ? bar : leaderOf(leaders[bar]));
	const join = (first: number, again: number, length: number): void => {
		for (let step = 0; step < length; step++)
			leaders[leaderOf(again + step)] = leaderOf(first + step);
	};

	for (const section of song.sections)
		join(
			alikeSections(song, section)[0].fromBar,
			section.fromBar,
			section.toBar - section.fromBar,
		);

	const phraseStarts = new Set(phrasesIn(song, bars).map(({ fromBar }) => fromBar));
	const passage = (bar: number, length: number): string | null => {
		const run = contents.slice(bar, Math.min(bar + length, bars.toBar));
		// One held chord is no passage, unless it fills a phrase.
		const moves = run.some((content) => content !== run[0] || content.includes(','));
		const isPhrase = length === PHRASE_BARS && phraseStarts.has(bar);
		return run.length === length && (moves || isPhrase) ? run.join('|') : null;
	};

	const firstBars = new Map<string, number>();
	for (const bar of range(bars.fromBar, bars.toBar)) {
		const phrase = passage(bar, PHRASE_BARS);
		if (phrase && !firstBars.has(phrase)) firstBars.set(phrase, bar);
		if (phrase) join(firstBars.get(phrase) ?? bar, bar, PHRASE_BARS);
		for (const length of phraseStarts.has(bar) ? range(1, PHRASE_BARS) : []) {
			const short = passage(bar, length);
			for (
				let again = bar + length;
				short && short === passage(again, length);
				again += length
			)
				join(bar, again, length);
		}
	}

	const groups = leaders.map((): number[] => []);
	leaders.forEach((_, bar) => groups[leaderOf(bar)].push(bar));
	return leaders.map((_, bar) => groups[leaderOf(bar)]);
}
