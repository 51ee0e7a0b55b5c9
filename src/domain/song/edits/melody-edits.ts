import { clamp } from '../../numbers';
import type { Beats, Pitch, Semitones } from '../../units';
import { withNotes } from '../notes';
import { songBeats, type Song } from '../song';
import { snapToTick } from '../ticks';

/** Glass feels no weight, so every key is struck alike. */
export const MELODY_VELOCITY = 100;

/** C3 to B7: as far as the keyboard shifts and a note can be nudged. */
export const LOWEST_MELODY_PITCH: Pitch = 48;
export const HIGHEST_MELODY_PITCH: Pitch = 107;

interface Nudge {
	readonly semitones?: Semitones;
	readonly beats?: Beats;
}

export function deleteNote(song: Song, id: string): Song {
	const notes = song.notes.filter((note) => note.id !== id);
	return notes.length === song.notes.length ? song : withNotes(song, notes);
}

/** Moves a note, unless that would take it off the song or onto another note, which would be lost. */
export function nudgeNote(song: Song, id: string, { semitones = 0, beats = 0 }: Nudge): Song {
	const note = song.notes.find((candidate) => candidate.id === id);
	if (!note) return song;
	const pitch = clamp(
		note.pitch + semitones,
		Math.min(note.pitch, LOWEST_MELODY_PITCH),
		Math.max(note.pitch, HIGHEST_MELODY_PITCH),
	);
	const startBeat = Math.max(0, snapToTick(note.startBeat + beats));
	const taken = song.notes.some(
		(other) => other.pitch === pitch && other.startBeat === startBeat,
	);
	if (taken || startBeat >= songBeats(song)) return song;
	return withNotes(
		song,
		song.notes.map((other) => (other === note ? { ...note, pitch, startBeat } : other)),
	);
}

export function deleteLastTake(song: Song): Song {
	const last = song.takes[song.takes.length - 1];
	return last
		? withNotes(
				song,
				song.notes.filter((note) => note.takeId !== last.id),
			)
		: song;
}

export function clearMelody(song: Song): Song {
	return song.notes.length === 0 ? song : withNotes(song, []);
}
