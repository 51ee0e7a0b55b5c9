import { useStore } from 'zustand';
import type { EditorState } from '@application/editor';
import type { Song } from '@domain/song/song';
import { useServices } from './use-services';

export function useEditorState<T>(select: (state: EditorState) => T): T {
	return useStore(useServices().editor.store, select);
}

/** Null while a screen slides away after its song has closed. */
export function useOpenSong(): Song | null {
	return useEditorState((state) => state.song);
}

export function useCanUndo(): boolean {
	return useStore(useServices().editor.history, (history) => history.pastStates.length > 0);
}

export function useCanRedo(): boolean {
	return useStore(useServices().editor.history, (history) => history.futureStates.length > 0);
}
