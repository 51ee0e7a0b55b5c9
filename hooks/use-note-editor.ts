import { useStore } from 'zustand';
import { noteById } from '@domain/song/edits/melody-edits';
import type { MelodyNote, Song } from '@domain/song/song';
import type { Pitch } from '@domain/units';
import { useServices } from './use-services';

export function useIsNoteEditorOpen(): boolean {
	return useStore(useServices().noteEditor.store, (state) => state.isOpen);
}

export function useNoteRows(): readonly Pitch[] {
	return useStore(useServices().noteEditor.store, (state) => state.rows);
}

export function useSelectedNote(song: Song): MelodyNote | undefined {
	const id = useStore(useServices().noteEditor.selection, (state) => state.selectedId);
	return noteById(song, id);
}
