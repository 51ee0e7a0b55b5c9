import { failure, success, type Failure, type Result } from '../../result';
import { bandsIn, bandsOf, withBands } from '../band';
import { loopAfterSplice, setLoop } from '../loop';
import { withNotes } from '../notes';
import { takesAfterSplice } from '../recording/added-bars';
import { sectionsAfterSplice } from '../sections/sections';
import {
	barBeats,
	endOf,
	MAX_BARS,
	MAX_NOTES,
	songBeats,
	spanOfBars,
	type Band,
	type BarRange,
	type ChordEvent,
	type MelodyNote,
	type NewId,
	type Song,
	type Span,
} from '../song';
import { indexFrom, shifted, startingIn } from '../spans';
import { cutAt, joinAt, untied } from './ties';

/** Whole bars taken out of a song, with beats counted from their own start. */
interface Clip {
	/** One for each bar. */
	readonly bands: readonly Band[];
	readonly chords: readonly ChordEvent[];
	readonly notes: readonly MelodyNote[];
}

export const EMPTY_CLIP: Clip = { bands: [], chords: [], notes: [] };
export const TOO_MANY_BARS = failure(`A song holds up to ${MAX_BARS} bars.`);

export function tooManyNotes(): Failure {
	return failure(`A song holds up to ${MAX_NOTES.toLocaleString('en')} melody notes.`);
}

function cutAround(song: Song, span: Span, newId: NewId): Song {
	// Bars added at the end part nothing: a note that overran the end rings on into them.
	if (span.startBeat === songBeats(song)) return song;
	const cut = cutAt(song, span.startBeat, newId);
	return span.lengthBeats > 0 ? cutAt(cut, endOf(span), newId) : cut;
}

/** The bars themselves, for moving them: they keep their ids and their ties. */
export function liftBars(song: Song, bars: BarRange, newId: NewId): Clip {
	const span = spanOfBars(song, bars);
	const { chords, notes } = cutAround(song, span, newId);
	return {
		bands: bandsIn(song, bars),
		chords: shifted(startingIn(chords, span), -span.startBeat),
		notes: shifted(startingIn(notes, span), -span.startBeat),
	};
}

/** A copy, which strikes anew whatever was held into its first bar. */
export function copyBars(song: Song, bars: BarRange, newId: NewId): Clip {
	const { bands, chords, notes } = liftBars(song, bars, newId);
	const copy = <T extends ChordEvent | MelodyNote>(held: T): T => ({
		...(held.startBeat === 0 ? untied(held) : held),
		id: newId(),
	});
	return { bands, chords: chords.map(copy), notes: notes.map(copy) };
}

/** Puts a clip in place of some bars. Every other bar sounds as it did. */
export function spliceBars(song: Song, removed: BarRange, clip: Clip, newId: NewId): Result<Song> {
	const added = clip.bands.length;
	const growth = added - (removed.toBar - removed.fromBar);
	if (song.bars + growth > MAX_BARS) return TOO_MANY_BARS;
	const gap = spanOfBars(song, removed);
	const cut = cutAround(song, gap, newId);
	const fill = <T extends Span>(all: readonly T[], inClip: readonly T[]): T[] => [
		...all.slice(0, indexFrom(all, gap.startBeat)),
		...shifted(inClip, gap.startBeat),
		...shifted(all.slice(indexFrom(all, endOf(gap))), growth * barBeats(song)),
	];
	const filled = {
		...song,
		bars: song.bars + growth,
		chords: fill(cut.chords, clip.chords),
		notes: fill(cut.notes, clip.notes),
		takes: takesAfterSplice(song, removed, added),
		sections: sectionsAfterSplice(song, removed, added),
	};
	const joined = joinAt(joinAt(filled, gap.startBeat), gap.startBeat + added * barBeats(song));
	if (joined.notes.length > MAX_NOTES) return tooManyNotes();
	const bands = bandsOf(song);
	bands.splice(removed.fromBar, removed.toBar - removed.fromBar, ...clip.bands);
	const spliced = withBands(withNotes(joined, joined.notes), bands, newId);
	return success(setLoop(spliced, loopAfterSplice(song, removed.fromBar, growth)));
}

export function insertClip(song: Song, atBar: number, clip: Clip, newId: NewId): Result<Song> {
	return spliceBars(song, { fromBar: atBar, toBar: atBar }, clip, newId);
}
