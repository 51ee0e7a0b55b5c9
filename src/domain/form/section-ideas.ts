import { isModal } from '../harmony/mode';
import { barCount } from '../song/bar-range';
import { temporaryId } from '../song/create-song';
import { barForSection, sectionsOfKind } from '../song/sections/placing';
import type { SectionKind } from '../song/sections/section-kind';
import { sectioned } from '../song/sections/sections';
import { allBars, type Song } from '../song/song';
import { isDiatonic } from '../theory/chord';
import { METERS } from '../theory/meter';
import { hasSplitBar, likeness, type HalfBars } from './half-bars';
import { fitAt } from './idea-fit';
import { intoKey, plainKeyOf } from './into-scale';
import { knownSections, type RankedSection } from './known-sections';
import { FULL_BARS, hasShapeOf, lengthsOf, SHORT_BARS, strayChords } from './section-shape';
import { habitsOf, inManner, ownForms, withOwnThird, type SongHabits } from './song-habits';

export const IDEA_COUNT = 3;

/** A new section keeps in proportion with the verse. */
export function usualBars(song: Song, kind: SectionKind): number {
	const verse = sectionsOfKind(song, 'Verse')[0] ?? allBars(song);
	return barCount(verse) < FULL_BARS ? SHORT_BARS : Math.max(...lengthsOf(kind));
}

/** A chord from outside the key needs the song's own example. */
function keepsToKey(habits: SongHabits, halves: HalfBars): boolean {
	const { key, manner } = habits;
	const isStrict = isModal(key) || manner === 'power';
	const outside = isStrict
		? halves.filter((chord) => !isDiatonic(chord, key))
		: strayChords(halves, key);
	return outside.every((chord) => ownForms(habits, chord).length > 0);
}

function candidates(
	song: Song,
	habits: SongHabits,
	kind: SectionKind,
	bars: number,
): RankedSection[] {
	const { key, manner } = habits;
	const style = manner === 'jazz' && !isModal(key) ? 'jazz' : 'pop';
	const splitsEvenly = METERS[song.timeSig].strongBeats.length > 1;
	return knownSections({ style, mode: plainKeyOf(key).scale, bars }, kind)
		.filter(({ halves }) => splitsEvenly || !hasSplitBar(halves))
		.flatMap(({ halves: inC, score }) => {
			const halves = intoKey(inC, key);
			if (!halves || !hasShapeOf(kind, halves, key) || !keepsToKey(habits, halves)) return [];
			return { halves: halves.map((chord) => withOwnThird(habits, chord)), score };
		});
}

/** The best, then each time the best of those that are unlike the ones before. */
function variedBest(ranked: readonly RankedSection[], count: number): HalfBars[] {
	if (count === 0 || ranked.length === 0) return [];
	const best = ranked.reduce((a, b) => (b.score > a.score ? b : a)).halves;
	const rest = ranked.flatMap(({ halves, score }) => {
		if (halves.every(({ root }, half) => root === best[half].root)) return [];
		const cost = 4 * likeness(halves, best) ** 2 + Number(halves[0].root === best[0].root);
		return { halves, score: score - cost };
	});
	return [best, ...variedBest(rest, count - 1)];
}

/** Progressions for a new section, in the song's key and manner, best first. */
export function sectionIdeas(
	song: Song,
	kind: SectionKind,
	bars = usualBars(song, kind),
): HalfBars[] {
	const habits = habitsOf(song);
	const fit = fitAt(sectioned(song, temporaryId), habits, kind, barForSection(song, kind));
	const ranked = candidates(song, habits, kind, bars).map(({ halves, score }) => ({
		halves,
		score: score + fit(halves),
	}));
	return variedBest(ranked, IDEA_COUNT).map((halves) =>
		halves.map((chord) => inManner(habits, chord)),
	);
}
