import { range } from '../../numbers';
import { failure, success, type Result } from '../../result';
import type { Beats } from '../../units';
import { bandAt, bandsIn, bandsOf, withBands } from '../band';
import { loopBars, loopsWholeSong, setLoop } from '../loop';
import { withNotes } from '../notes';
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
} from '../song';
import { after, before, indexFrom, shifted, within } from '../spans';

/** Whole bars lifted out of a song, with beats counted from their own start. */
interface Passage {
	readonly bands: readonly Band[];
	readonly chords: readonly ChordEvent[];
	readonly notes: readonly MelodyNote[];
}

const NOTHING: Passage = { bands: [], chords: [], notes: [] };
const TOO_LONG = failure(`A song holds up to ${MAX_BARS} bars.`);

function notesFrom(notes: readonly MelodyNote[], beat: Beats): MelodyNote[] {
	return notes.slice(indexFrom(notes, beat));
}

function copyPassage(song: Song, bars: BarRange, newId: NewId): Passage {
	const span = spanOfBars(song, bars);
	const copy = <T extends ChordEvent | MelodyNote>(events: readonly T[]): T[] =>
		shifted(events, -span.startBeat).map((event) => ({ ...event, id: newId() }));
	return {
		bands: bandsIn(song, bars),
		chords: copy(within(song.chords, span, newId)),
		notes: copy(notesFrom(before(song.notes, endOf(span)), span.startBeat)),
	};
}

/** A loop stays on its own bars; one whose bars are all gone, or that held the song, holds the song. */
function loopAfterSplice(song: Song, removed: BarRange, growth: number): BarRange {
	const loop = loopBars(song);
	const moved = (bar: number): number => Math.max(removed.fromBar, bar + growth);
	const fromBar = loop.fromBar >= removed.fromBar ? moved(loop.fromBar) : loop.fromBar;
	const toBar = loop.toBar > removed.fromBar ? moved(loop.toBar) : loop.toBar;
	return loopsWholeSong(song) || toBar <= fromBar
		? { fromBar: 0, toBar: song.bars + growth }
		: { fromBar, toBar };
}

function splice(song: Song, removed: BarRange, passage: Passage, newId: NewId): Song {
	const gap = spanOfBars(song, removed);
	const growth = passage.bands.length - (removed.toBar - removed.fromBar);
	const join = <T extends ChordEvent | MelodyNote>(
		all: readonly T[],
		added: readonly T[],
		tail: readonly T[],
	): T[] => [
		...before(all, gap.startBeat),
		...shifted(added, gap.startBeat),
		...shifted(tail, growth * barBeats(song)),
	];
	const chords = join(song.chords, passage.chords, after(song.chords, endOf(gap), newId));
	const notes = join(song.notes, passage.notes, notesFrom(song.notes, endOf(gap)));
	const bands = bandsOf(song);
	bands.splice(removed.fromBar, removed.toBar - removed.fromBar, ...passage.bands);
	const sections = sectionsAfterSplice(song, removed, passage.bands.length);
	const resized = withBands(
		withNotes({ ...song, bars: bands.length, chords, sections }, notes),
		bands,
		newId,
	);
	return setLoop(resized, loopAfterSplice(song, removed, growth));
}

function insertPassage(song: Song, atBar: number, passage: Passage, newId: NewId): Song {
	return splice(song, { fromBar: atBar, toBar: atBar }, passage, newId);
}

/** Empty bars, in which the band of the bar before carries on. */
export function insertBars(song: Song, atBar: number, count: number, newId: NewId): Result<Song> {
	if (song.bars + count > MAX_BARS) return TOO_LONG;
	const band = bandAt(song, Math.max(0, atBar - 1));
	const bands = range(0, count).map(() => band);
	return success(insertPassage(song, atBar, { ...NOTHING, bands }, newId));
}

/** Appends the empty bars, if any, that the song needs to reach a beat. */
export function growTo(song: Song, endBeat: Beats, newId: NewId): Result<Song> {
	const missing = Math.ceil(endBeat / barBeats(song)) - song.bars;
	return missing > 0 ? insertBars(song, song.bars, missing, newId) : success(song);
}

export function deleteBars(song: Song, bars: BarRange, newId: NewId): Result<Song> {
	if (bars.toBar - bars.fromBar >= song.bars) return failure('A song needs at least one bar.');
	return success(splice(song, bars, NOTHING, newId));
}

/** Inserts a copy of the bars, with their melody and band. */
export function repeatBars(song: Song, bars: BarRange, atBar: number, newId: NewId): Result<Song> {
	const passage = copyPassage(song, bars, newId);
	if (song.bars + passage.bands.length > MAX_BARS) return TOO_LONG;
	if (song.notes.length + passage.notes.length > MAX_NOTES) {
		return failure(`A song holds up to ${MAX_NOTES.toLocaleString('en')} melody notes.`);
	}
	return success(insertPassage(song, atBar, passage, newId));
}

/** Grows the song to this many bars, or to the limit, with its chords and band coming round again. */
export function cycleTo(song: Song, bars: number, newId: NewId): Song {
	const added = Math.min(bars, MAX_BARS) - song.bars;
	if (added <= 0) return song;
	const backing = { ...song, notes: [] };
	const rounds = range(0, Math.ceil(added / song.bars)).map((round) =>
		copyPassage(
			backing,
			{ fromBar: 0, toBar: Math.min(song.bars, added - round * song.bars) },
			newId,
		),
	);
	const passage = {
		...NOTHING,
		bands: rounds.flatMap(({ bands }) => bands),
		chords: rounds.flatMap(({ chords }, round) => shifted(chords, round * songBeats(song))),
	};
	return insertPassage(song, song.bars, passage, newId);
}
