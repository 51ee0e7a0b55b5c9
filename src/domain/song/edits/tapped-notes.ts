import { success, type Result } from '../../result';
import { METERS } from '../../theory/meter';
import type { Beats } from '../../units';
import { withNotes } from '../notes';
import { MAX_NOTES, type MelodyNote, type Song, type Take } from '../song';
import { indexFrom } from '../spans';
import { snapToTick } from '../ticks';
import { MELODY_VELOCITY, SHORTEST_NOTE } from './melody-edits';
import { tooManyNotes } from './splice';

/** A tap gives no length, so its note lasts until the next pulse or the next note. */
function lengthFrom({ notes, timeSig }: Song, startBeat: Beats): Beats {
	const { pulseBeats } = METERS[timeSig];
	const nextPulse = (Math.floor(startBeat / pulseBeats) + 1) * pulseBeats;
	const nextNote = notes[indexFrom(notes, startBeat + SHORTEST_NOTE)];
	return snapToTick(Math.min(nextPulse, nextNote?.startBeat ?? Infinity) - startBeat);
}

/** Adds a note to a take, and the take to the song if this is its first. */
export function addTappedNote(
	song: Song,
	take: Take,
	{ id, startBeat, pitch }: Pick<MelodyNote, 'id' | 'startBeat' | 'pitch'>,
): Result<Song> {
	if (song.notes.length >= MAX_NOTES) return tooManyNotes();
	const takes = song.takes.some((own) => own.id === take.id) ? song.takes : [...song.takes, take];
	const note = {
		id,
		songId: song.id,
		startBeat,
		lengthBeats: lengthFrom(song, startBeat),
		pitch,
		velocity: MELODY_VELOCITY,
		takeId: take.id,
	};
	return success(withNotes({ ...song, takes }, [...song.notes, note]));
}

/** Fits tapped notes to their neighbours again, so that taps alone make one unbroken line. */
export function refitTappedNotes(song: Song, ids: ReadonlySet<string>): Song {
	const notes = song.notes.map((note) => {
		const lengthBeats = ids.has(note.id) ? lengthFrom(song, note.startBeat) : note.lengthBeats;
		return lengthBeats === note.lengthBeats ? note : { ...note, lengthBeats };
	});
	return notes.every((note, index) => note === song.notes[index]) ? song : { ...song, notes };
}
