import { hasSplitBar, type HalfBars } from '@domain/form/half-bars';
import { POINTS_PER_LOG_ODDS, type ListName, type PointsList } from '@domain/form/known-sections';
import { hasShapeOf, lengthsOf, strayChords } from '@domain/form/section-shape';
import { mean } from '@domain/numbers';
import { SECTION_KINDS, type SectionKind } from '@domain/song/sections/section-kind';
import { chordId, withoutRepeats, type Chord } from '@domain/theory/chord';
import { TONE } from '@domain/theory/quality';
import { excerptsOf, type Excerpt } from './excerpts';
import type { Outline } from './outline';

/** Kept for each opening chord, with and without split bars, so that every song finds a contrast. */
const KEPT = { whole: 10, split: 4 };
/** How many songs it takes before a kind's own counts outweigh those of all sections. */
const SMOOTHING = 10;
/** What a song counts for that plays the progression in another kind of section. */
const ELSEWHERE = 0.15;
const CUT_BELOW_BEST = 6;

type Facts = (excerpt: Excerpt) => string[];

const opening: Facts = ({ halves }) => [chordId(halves[0])];
const closing: Facts = ({ halves }) => [withoutRepeats(halves).slice(-2).map(chordId).join()];
const moves: Facts = ({ halves }) =>
	withoutRepeats(halves)
		.map(chordId)
		.flatMap((id, place, ids) => (place > 0 ? `${ids[place - 1]},${id}` : []));

/** The number of songs in which each fact holds. */
function songCounts(excerpts: readonly Excerpt[], facts: Facts): (fact: string) => number {
	const songs = new Map<string, Set<Outline>>();
	for (const excerpt of excerpts)
		for (const fact of facts(excerpt))
			songs.set(fact, (songs.get(fact) ?? new Set<Outline>()).add(excerpt.song));
	return (fact) => songs.get(fact)?.size ?? 0;
}

/** The mean log share of songs whose sections of this kind have an excerpt's facts. */
function usualness(
	own: readonly Excerpt[],
	all: readonly Excerpt[],
	facts: Facts,
): (excerpt: Excerpt) => number {
	const [inOwn, inAll] = [own, all].map((some) => songCounts(some, facts));
	const [ownSongs, allSongs] = [own, all].map(
		(some) => new Set(some.map(({ song }) => song)).size,
	);
	const share = (fact: string): number =>
		(inOwn(fact) + (SMOOTHING * inAll(fact)) / allSongs) / (ownSongs + SMOOTHING);
	return (excerpt) => mean(facts(excerpt).map((fact) => Math.log(share(fact))));
}

/**
 * What counting cannot tell. Two chords are the commonest progression only because there are few ways
 * to choose them, and the middle of a section, which may open on V or hold a chord over the middle of
 * a phrase, is no section by itself.
 */
function standsAlone(halves: HalfBars): number {
	const variety = Math.min(new Set(halves.map(chordId)).size, halves.length > 8 ? 5 : 4);
	const heldOver = halves.filter(
		({ root }, half) =>
			half % 2 === 0 &&
			root === halves[half - 1]?.root &&
			(half % 4 === 0 || root !== halves[half - 2].root),
	);
	return 4 * Math.log(variety) - 1.5 * heldOver.length - Number(halves[0].root === TONE.fifth);
}

/** A bridge is the better for keeping off the tonic. A minor v is a weak way into what follows. */
function servesKind(kind: SectionKind, halves: HalfBars): number {
	const isWeak = ({ root, quality }: Chord): number =>
		Number(root === TONE.fifth && quality === 'm');
	if (kind === 'Ending') return -0.7 * isWeak(halves[halves.length - 3]);
	if (kind !== 'Bridge' && kind !== 'Pre-chorus') return 0;
	return (
		-4 * mean(halves.map(({ root }) => Number(root === 0))) -
		0.7 * isWeak(halves[halves.length - 1])
	);
}

/** The best progressions for a kind of section, each with its log odds above the cut. */
function rankedFor(
	songs: readonly Outline[],
	{ mode, bars }: ListName,
	kind: SectionKind,
): [string, number][] {
	const key = { root: 0, scale: mode };
	const all = songs.flatMap((song) => excerptsOf(song, bars, kind === 'Ending'));
	const own = all.filter(({ kinds }) => kinds.includes(kind));
	const [here, anywhere] = [own, all].map((some) => songCounts(some, ({ text }) => [text]));
	const [opens, closes, flows] = [opening, closing, moves].map((facts) =>
		usualness(own, all, facts),
	);
	const scoreOf = (excerpt: Excerpt): number =>
		0.7 * Math.log(here(excerpt.text) + ELSEWHERE * anywhere(excerpt.text)) +
		0.4 * (opens(excerpt) + closes(excerpt)) +
		flows(excerpt) +
		standsAlone(excerpt.halves) +
		servesKind(kind, excerpt.halves);
	const scored = [...new Map(all.map((excerpt) => [excerpt.text, excerpt])).values()]
		.filter(({ halves }) => hasShapeOf(kind, halves, key))
		.filter(({ halves }) => new Set(strayChords(halves, key).map(chordId)).size <= 1)
		.map((excerpt) => ({ ...excerpt, score: scoreOf(excerpt) }))
		.sort((a, b) => b.score - a.score);

	const taken = new Map<string, number>();
	return scored.flatMap(({ text, halves, score }): [string, number][] => {
		const shape = hasSplitBar(halves) ? 'split' : 'whole';
		const group = `${shape} ${chordId(halves[0])}`;
		const count = taken.get(group) ?? 0;
		taken.set(group, count + 1);
		return count < KEPT[shape] ? [[text, score - scored[0].score + CUT_BELOW_BEST]] : [];
	});
}

export function pointsList(songs: readonly Outline[], name: ListName): PointsList {
	const counted = songs.filter(({ style, mode }) => style === name.style && mode === name.mode);
	const list: PointsList = {};
	SECTION_KINDS.forEach((kind, column) => {
		if (!lengthsOf(kind).includes(name.bars)) return;
		for (const [text, odds] of rankedFor(counted, name, kind)) {
			const points = Math.round(odds * POINTS_PER_LOG_ODDS);
			if (points > 0) (list[text] ??= SECTION_KINDS.map(() => 0))[column] = points;
		}
	});
	return list;
}
