import { barAt, barBeats, songBeats, type Song } from '../../song/song';
import { ticksOf } from '../../song/ticks';
import type { Beats, Pitch } from '../../units';
import type { BarPlan } from '../form/bar-plans';
import { landing } from '../form/fills';
import { withSteps } from '../patterns/pattern-edits';
import { turnsOf } from '../form/turns';
import { DRUM_NOTES } from '../instrument';
import type { DrumStep, Pattern } from '../patterns/pattern';
import { withoutOverlaps, type PlayedNote, type PartPlayer } from '../played-note';
import { noteOf, placeSteps } from './placed-steps';

const { kick, hat, openHat, ride, rideBell, crash } = DRUM_NOTES;
/** The hand and the foot that play these are busy with a section's first beat. */
const GIVE_WAY: readonly Pitch[] = [kick, hat, openHat, ride, rideBell, crash];

function strokesOf(pattern: Pattern, origin: Beats, fromBeat: Beats, toBeat: Beats): PlayedNote[] {
	const notes: PlayedNote[] = [];
	for (const hit of placeSteps<DrumStep>(pattern, origin, fromBeat, toBeat)) {
		notes.push(noteOf(hit, hit.step.note));
	}
	return notes;
}

/** A fill takes over from its first stroke on. */
function filled(groove: readonly PlayedNote[], fill: readonly PlayedNote[]): PlayedNote[] {
	const before = groove.filter((note) => ticksOf(note.startBeat) < ticksOf(fill[0].startBeat));
	return withoutOverlaps(before.concat(fill));
}

/** Drums play through chords and rests alike. */
export function drumPlayer(song: Song, plans: readonly BarPlan[]): PartPlayer {
	const beats = barBeats(song);
	const { fills, landings } = turnsOf(song, plans);

	function barNotes(bar: number, afterWrap: boolean): PlayedNote[] {
		const { drums, origin, isLastChord } = plans[bar];
		if (!drums) return [];
		const [start, end] = [bar * beats, (bar + 1) * beats];
		const fill = fills.get(bar);
		const groove = strokesOf(drums, origin, start, end);
		const notes = fill ? filled(groove, strokesOf(fill, start, start, end)) : groove;
		// Nothing leads into the song's first bar until the loop has come round.
		const energy = (bar > 0 || afterWrap) && !isLastChord && landings.get(bar);
		if (!energy) return notes;
		const marked = strokesOf(withSteps(drums, landing(energy)), start, start, end);
		return withoutOverlaps(
			marked.concat(
				notes.filter((note) => note.startBeat > start || !GIVE_WAY.includes(note.pitch)),
			),
		);
	}

	return (fromBeat, toBeat, afterWrap) => {
		const notes: PlayedNote[] = [];
		const endBeat = Math.min(toBeat, songBeats(song));
		for (let bar = Math.max(0, barAt(song, fromBeat)); bar * beats < endBeat; bar++) {
			for (const note of barNotes(bar, afterWrap)) {
				if (note.startBeat >= fromBeat && note.startBeat < toBeat) notes.push(note);
			}
		}
		return notes;
	};
}
