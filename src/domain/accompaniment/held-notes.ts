import { chordAt } from '../song/blocks';
import { endOf, type Song, type Track } from '../song/song';
import { notesIn } from '../song/spans';
import { TICKS_A_BEAT } from '../song/ticks';
import type { Beats } from '../units';
import { arrange, arrangeTrack } from './arrange';
import type { PlayedNote } from './played-note';
import { PUSH_REACH } from './score/hits';

/** Less than this of a note would be heard as a slip. */
const SHORTEST_REMAINDER: Beats = 0.125;

/** The pitched notes that began before a beat and ring on through it. */
export function notesHeldAt(song: Song, beat: Beats, afterWrap: boolean): PlayedNote[] {
	const [oldestInMelody] = notesIn(song, { startBeat: beat, lengthBeats: 0 });
	const chordStart = chordAt(song, beat)?.startBeat ?? beat;
	const fromBeat = Math.min(chordStart - PUSH_REACH, oldestInMelody?.startBeat ?? beat);
	return arrange(song, Math.max(0, fromBeat), beat, afterWrap).filter(
		(note) => note.track !== 'drums' && endOf(note) >= beat + SHORTEST_REMAINDER,
	);
}

export function notesStruckAt(
	song: Song,
	track: Track,
	beat: Beats,
	afterWrap: boolean,
): PlayedNote[] {
	return arrangeTrack(song, track, beat, beat + 1 / TICKS_A_BEAT, afterWrap);
}
