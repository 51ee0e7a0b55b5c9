import { clamp } from '../../numbers';
import { failure, success, type Result } from '../../result';
import type { Beats, Pitch, Semitones } from '../../units';
import { heardNotes } from '../heard-notes';
import { withNotes } from '../notes';
import { untouchedBarsOf } from '../recording/added-bars';
import { songBeats, type MelodyNote, type NewId, type Song } from '../song';
import { snapToTick } from '../ticks';
import { deleteBars } from './bar-edits';

/** Glass feels no weight, so every key is struck alike. */
export const MELODY_VELOCITY = 100;

/** C3 to B7: as far as the keyboard shifts. */
export const LOWEST_MELODY_PITCH: Pitch = 48;
export const HIGHEST_MELODY_PITCH: Pitch = 107;

/** The least that a note can be shortened to. */
export const SHORTEST_NOTE: Beats = 0.25;

export interface Nudge {
	readonly semitones?: Semitones;
	readonly beats?: Beats;
}

function without(song: Song, isGone: (note: MelodyNote) => boolean): Song {
	const notes = song.notes.filter((note) => !isGone(note));
	return notes.length === song.notes.length ? song : withNotes(song, notes);
}

/** A note and its hidden doubles, which to the user are one note. */
export function withDoubles(song: Song, id: string): MelodyNote[] {
	const note = song.notes.find((candidate) => candidate.id === id);
	return song.notes.filter(
		({ pitch, startBeat }) => pitch === note?.pitch && startBeat === note.startBeat,
	);
}

export function deleteNote(song: Song, id: string): Song {
	const gone = withDoubles(song, id);
	return without(song, (note) => gone.includes(note));
}

/** Moves a note, unless that would take it off the song or out of MIDI's range. */
export function nudgeNote(song: Song, id: string, { semitones = 0, beats = 0 }: Nudge): Song {
	const note = song.notes.find((candidate) => candidate.id === id);
	if (!note) return song;
	const pitch = clamp(note.pitch + semitones, 0, 127);
	const startBeat = Math.max(0, snapToTick(note.startBeat + beats));
	const stays = pitch === note.pitch && startBeat === note.startBeat;
	if (stays || startBeat >= songBeats(song)) return song;
	const others = song.notes.filter((other) => other !== note);
	return withNotes(song, [...others, { ...note, pitch, startBeat }]);
}

/** A note as it is drawn: at its heard length, or at its own while another hides it. */
export function noteById(song: Song, id: string | null): MelodyNote | undefined {
	const isIt = (note: MelodyNote): boolean => note.id === id;
	return heardNotes(song).find(isIt) ?? song.notes.find(isIt);
}

/** Ends a note on a beat, unless that would make no difference to what is heard. */
export function setNoteEnd(song: Song, id: string, endBeat: Beats): Song {
	const notes = song.notes.map((note) =>
		note.id === id
			? { ...note, lengthBeats: Math.max(SHORTEST_NOTE, endBeat - note.startBeat) }
			: note,
	);
	const resized = withNotes(song, notes);
	return noteById(resized, id)?.lengthBeats === noteById(song, id)?.lengthBeats ? song : resized;
}

export function moveMelodyByOctave(song: Song, direction: 1 | -1): Result<Song> {
	const notes = song.notes.map((note) => ({ ...note, pitch: note.pitch + 12 * direction }));
	const fits = ({ pitch }: MelodyNote): boolean =>
		direction > 0 ? pitch <= HIGHEST_MELODY_PITCH : pitch >= LOWEST_MELODY_PITCH;
	return notes.every(fits)
		? success({ ...song, notes })
		: failure(`The melody cannot go ${direction > 0 ? 'above B7' : 'below C3'}.`);
}

/** The bars that the take added go with it, unless they were edited since. */
export function deleteLastTake(song: Song, newId: NewId): Song {
	const last = song.takes.at(-1);
	if (!last) return song;
	const rest = without(song, (note) => note.takeId === last.id);
	const added = untouchedBarsOf(song, last);
	const shrunk = added && deleteBars(rest, added, newId);
	return shrunk?.ok ? shrunk.value : rest;
}

export function clearMelody(song: Song): Song {
	return song.notes.length === 0 ? song : withNotes(song, []);
}
