import { createStore, type StoreApi } from 'zustand/vanilla';
import {
	deleteNote,
	noteById,
	nudgeNote,
	setNoteEnd,
	withDoubles,
	type Nudge,
} from '@domain/song/edits/melody-edits';
import { addTappedNote, refitTappedNotes } from '@domain/song/edits/tapped-notes';
import { emptyTake } from '@domain/song/notes';
import type { MelodyNote, Song, Take } from '@domain/song/song';
import type { Beats, Pitch } from '@domain/units';
import type { Editor } from '../editor/editor';
import type { Device } from '../ports/device';

export interface NoteSelection {
	readonly selectedId: string | null;
}

/** Adds single notes to the open song, and changes the one that is selected. It makes no sound. */
export interface NoteWriter {
	readonly store: StoreApi<NoteSelection>;
	selected(): MelodyNote | undefined;
	select(id: string | null): void;
	/** The notes added from here on form a take of their own. */
	startTake(): void;
	add(startBeat: Beats, pitch: Pitch): void;
	move(nudge: Nudge): void;
	setEnd(endBeat: Beats): void;
	remove(): void;
}

export interface NoteWriterNeeds {
	readonly device: Pick<Device, 'newId' | 'now'>;
	readonly editor: Pick<Editor, 'store' | 'apply'>;
}

export function createNoteWriter({ device, editor }: NoteWriterNeeds): NoteWriter {
	const store = createStore<NoteSelection>(() => ({ selectedId: null }));
	let take: Take | null = null;
	/** This take's notes whose lengths are still our guess, and give way to the next tap. */
	const guessed = new Set<string>();
	/** The selected note's own doubles. One that it only passes over is not carried off. */
	let doubles: readonly string[] = [];

	const openSong = (): Song | null => editor.store.getState().song;

	function select(selectedId: string | null): void {
		const song = openSong();
		doubles = song && selectedId ? withDoubles(song, selectedId).map(({ id }) => id) : [];
		store.setState({ selectedId });
	}

	function change(edit: (song: Song, id: string) => Song): void {
		const { selectedId } = store.getState();
		if (selectedId) editor.apply((song) => edit(song, selectedId));
	}

	return {
		store,
		select,
		selected: () => {
			const song = openSong();
			return song ? noteById(song, store.getState().selectedId) : undefined;
		},
		startTake: () => {
			take = null;
			guessed.clear();
			select(null);
		},
		add: (startBeat, pitch) => {
			const id = device.newId();
			editor.apply((song) => {
				take ??= emptyTake(song, device.newId(), device.now());
				const added = addTappedNote(song, take, { id, startBeat, pitch });
				return added.ok ? refitTappedNotes(added.value, guessed.add(id), startBeat) : added;
			});
			select(id);
		},
		move: (nudge) =>
			change((song, selectedId) => {
				if (nudge.beats) guessed.delete(selectedId);
				return withDoubles(song, selectedId)
					.filter(({ id }) => doubles.includes(id))
					.reduce((moved, { id }) => nudgeNote(moved, id, nudge), song);
			}),
		setEnd: (endBeat) =>
			change((song, id) => {
				guessed.delete(id);
				return setNoteEnd(song, id, endBeat);
			}),
		remove: () =>
			change((song, id) => {
				const note = noteById(song, id);
				return note
					? refitTappedNotes(deleteNote(song, id), guessed, note.startBeat)
					: song;
			}),
	};
}
