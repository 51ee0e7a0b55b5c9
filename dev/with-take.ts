import { emptyTake, withNotes } from '@domain/song/notes';
import type { MelodyNote, NewId, Song } from '@domain/song/song';

export type PlainNote = Pick<MelodyNote, 'startBeat' | 'lengthBeats' | 'pitch' | 'velocity'>;

export function withTake(song: Song, notes: readonly PlainNote[], newId: NewId): Song {
	const take = emptyTake(song, newId(), song.updatedAt);
	const added = notes.map((note) => ({ ...note, id: newId(), songId: song.id, takeId: take.id }));
	return withNotes({ ...song, takes: [...song.takes, take] }, [...song.notes, ...added]);
}
