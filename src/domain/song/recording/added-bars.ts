import { modulo } from '../../numbers';
import type { PitchClass, Semitones } from '../../units';
import { bandsOf, sameBand } from '../band';
import { spanOfBars, type AddedBars, type BarRange, type Song, type Take } from '../song';
import { chordsIn, startingIn } from '../spans';

/** What some bars hold, written so that it reads the same after they move or the key changes. */
export function recordOfBars(song: Song, bars: BarRange, transposedBy: Semitones = 0): AddedBars {
	const span = spanOfBars(song, bars);
	const asRecorded = (note: PitchClass): PitchClass => modulo(note - transposedBy, 12);
	const inside = <T extends BarRange>(runs: readonly T[], fields: (run: T) => unknown): unknown =>
		runs
			.filter((run) => run.fromBar < bars.toBar && run.toBar > bars.fromBar)
			.map((run) => [
				Math.max(run.fromBar, bars.fromBar) - bars.fromBar,
				Math.min(run.toBar, bars.toBar) - bars.fromBar,
				fields(run),
			]);
	const chords = chordsIn(song, span).map((chord) => [
		chord.startBeat - span.startBeat,
		chord.lengthBeats,
		asRecorded(chord.root),
		chord.quality,
		asRecorded(chord.bass ?? chord.root),
		chord.voicingOctave,
	]);
	const sections = inside(song.sections, ({ name, energy, words }) => [name, energy, words]);
	return {
		fromBar: bars.fromBar,
		toBar: bars.toBar,
		contents: JSON.stringify([chords, sections]),
		band: JSON.stringify(inside(song.assignments, ({ patternId }) => patternId)),
	};
}

/** The bars that a take added, if they still end the song and nothing else was made in them. */
export function untouchedBarsOf(song: Song, take: Take): BarRange | null {
	const added = take.addedBars;
	if (added?.toBar !== song.bars) return null;
	const now = recordOfBars(song, added, take.transposedBy);
	const notes = startingIn(song.notes, spanOfBars(song, added));
	// A new band for the whole song is no edit of these bars, and nothing of it goes with them.
	const oneBand = bandsOf(song).every((band, _bar, [first]) => sameBand(band, first));
	const untouched =
		now.contents === added.contents &&
		(now.band === added.band || oneBand) &&
		notes.every((note) => note.takeId === take.id);
	return untouched ? added : null;
}

/** A take's bars move with a splice before them, and are no longer its own after one among them. */
export function takesAfterSplice({ takes }: Song, removed: BarRange, addedCount: number): Take[] {
	const growth = addedCount - (removed.toBar - removed.fromBar);
	return takes.map((take) => {
		const bars = take.addedBars;
		if (!bars || removed.fromBar >= bars.toBar) return take;
		const moved = { ...bars, fromBar: bars.fromBar + growth, toBar: bars.toBar + growth };
		return { ...take, addedBars: removed.toBar <= bars.fromBar ? moved : null };
	});
}
