import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { EditorState } from '@application/editor/editor';
import { blockAt, type Block } from '@domain/song/blocks';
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

/** All the edits of one visit to a sheet undo together. */
export function useOneUndoStep(open: boolean): void {
	const { editor } = useServices();
	useEffect(() => {
		if (!open) return;
		editor.beginGesture();
		return editor.endGesture;
	}, [open, editor]);
}

export function useSelectedBlock(): Block | null {
	return useEditorState(
		useShallow(({ song, selectedBeat }) =>
			song && selectedBeat !== null ? blockAt(song, selectedBeat) : null,
		),
	);
}
