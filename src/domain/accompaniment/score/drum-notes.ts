import { barAt, barBeats, songBeats, type Band, type Song } from '../../song/song';
import type { Beats } from '../../units';
import { playedPattern } from '../patterns/held-pattern';
import type { DrumStep } from '../patterns/pattern';
import type { PlayedNote } from '../played-note';
import { noteOf, placeSteps } from './placed-steps';

/** Drums play through chords and rests alike. `bands` holds the band of each of the song's bars. */
export function drumNotes(
	song: Song,
	bands: readonly Band[],
	fromBeat: Beats,
	toBeat: Beats,
): PlayedNote[] {
	const notes: PlayedNote[] = [];
	const beats = barBeats(song);
	const endBeat = Math.min(toBeat, songBeats(song));
	for (let bar = Math.max(0, barAt(song, fromBeat)); bar * beats < endBeat; bar++) {
		const { drums } = bands[bar];
		if (drums === null) continue;
		const [from, to] = [Math.max(fromBeat, bar * beats), Math.min(toBeat, (bar + 1) * beats)];
		for (const hit of placeSteps<DrumStep>(playedPattern(drums), from, to)) {
			notes.push(noteOf(hit, hit.step.note));
		}
	}
	return notes;
}
