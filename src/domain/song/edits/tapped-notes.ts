import { success, type Result } from '../../result';
import { METERS } from '../../theory/meter';
import type { Beats } from '../../units';
import { withNotes } from '../notes';
import { MAX_NOTES, type MelodyNote, type Song, type Take } from '../song';
import { indexFrom } from '../spans';
import { snapToTick } from '../ticks';
import { MELODY_VELOCITY, SHORTEST_NOTE } from './melody-edits';
import { tooManyNotes } from './splice';

function pulseAfter({ timeSig }: Song, beat: Beats): Beats {
	const { pulseBeats } = METERS[timeSig];
	return (Math.floor(beat / pulseBeats) + 1) * pulseBeats;
}

/** A tap gives no length, so its note lasts until the next pulse or the next note. */
function lengthFrom(song: Song, startBeat: Beats): Beats {
	const { notes } = song;
	const nextPulse = pulseAfter(song, startBeat);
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

/** Fits the tapped notes that lead up to a beat where a note came or went, so that taps make one line. */
export function refitTappedNotes(song: Song, ids: ReadonlySet<string>, beat: Beats): Song {
	const leadsUp = ({ id, startBeat }: MelodyNote): boolean =>
		ids.has(id) && startBeat < beat && beat < pulseAfter(song, startBeat);
	const notes = song.notes.map((note) =>
		leadsUp(note) ? { ...note, lengthBeats: lengthFrom(song, note.startBeat) } : note,
	);
	return { ...song, notes };
}
