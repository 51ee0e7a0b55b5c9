import { bandsOf, sameBand, setBand } from './band';
import { sameBars } from './bar-range';
import { setLevel } from './levels';
import { keepAlike } from './sections/keep-alike';
import {
	allBars,
	TRACKS,
	type Band,
	type BarRange,
	type Level,
	type MelodyInstrument,
	type NewId,
	type Song,
	type Track,
} from './song';

/** Patterns belong to the bars that they were chosen for. The rest is for the whole song. */
export type BandChoice =
	| { readonly bars: BarRange; readonly patterns: Partial<Band> }
	| { readonly track: Track; readonly level: Level }
	| { readonly melodyInstrument: MelodyInstrument };

function withChoice(song: Song, choice: BandChoice, newId: NewId): Song {
	if ('patterns' in choice) return setBand(song, choice.bars, choice.patterns, newId);
	return 'level' in choice ? setLevel(song, choice.track, choice.level) : { ...song, ...choice };
}

function playedAlike(a: Song, b: Song): boolean {
	const bands = bandsOf(b);
	return (
		a.melodyInstrument === b.melodyInstrument &&
		TRACKS.every((track) => a.levels[track] === b.levels[track]) &&
		bandsOf(a).every((band, bar) => sameBand(band, bands[bar]))
	);
}

/**
 * Makes each choice in turn, in alike sections too, with a word on those that it reached. Where the
 * choices cancel out, the song itself comes back.
 */
export function withBandChoices(
	original: Song,
	choices: readonly BandChoice[],
	newId: NewId,
): ReturnType<typeof keepAlike> {
	let song = original;
	const words = new Set<string>();
	for (const choice of choices) {
		const kept = keepAlike(song, withChoice(song, choice, newId), newId);
		if ('bars' in choice && sameBars(choice.bars, allBars(song))) words.clear();
		if (kept.word) words.add(kept.word);
		song = kept.song;
	}
	if (playedAlike(original, song)) return { song: original, word: null };
	return { song, word: [...words].join(' ') || null };
}
