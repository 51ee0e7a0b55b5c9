import { temporal, type TemporalState } from 'zundo';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { success, type Result } from '@domain/result';
import type { NewId, Song } from '@domain/song/song';
import type { Beats } from '@domain/units';
import type { Notices } from './notices';
import type { Device } from './ports/device';

const UNDO_STEPS = 50;

export type SongEdit = (song: Song, newId: NewId) => Song | Result<Song>;

export interface EditorState {
	readonly song: Song | null;
	/** A beat inside the selected block, so that the selection outlives edits to it. */
	readonly selectedBeat: Beats | null;
	readonly selectedNoteId: string | null;
}

/** The open song, its selection and its undo history. */
export interface Editor {
	readonly store: StoreApi<EditorState>;
	readonly history: StoreApi<TemporalState<Pick<EditorState, 'song'>>>;
	open(song: Song): void;
	close(): void;
	/** One undo step. A refused edit shows its reason, changes nothing and returns false. */
	apply(edit: SongEdit): boolean;
	/** Edits from here until `endGesture` undo as one step. */
	beginGesture(): void;
	endGesture(): void;
	undo(): void;
	redo(): void;
	selectBlock(beat: Beats | null): void;
	selectNote(id: string | null): void;
}

interface EditorNeeds {
	readonly device: Pick<Device, 'newId'>;
	readonly notices: Notices;
}

const NO_SELECTION = { selectedBeat: null, selectedNoteId: null };

export function createEditor({ device, notices }: EditorNeeds): Editor {
	const store = createStore<EditorState>()(
		temporal((): EditorState => ({ song: null, ...NO_SELECTION }), {
			limit: UNDO_STEPS,
			partialize: ({ song }) => ({ song }),
			equality: (past, current) => past.song === current.song,
		}),
	);
	const history = store.temporal.getState();
	let inGesture = false;

	// A toast tells of the last edit, and its Undo must never take back a different one.
	store.subscribe(({ song }, before) => {
		if (song !== before.song) notices.dismiss();
	});

	function endGesture(): void {
		inGesture = false;
		history.resume();
	}

	function reset(song: Song | null): void {
		endGesture();
		store.setState({ song, ...NO_SELECTION });
		history.clear();
	}

	function apply(edit: SongEdit): boolean {
		const { song } = store.getState();
		if (!song) return false;
		const outcome = edit(song, device.newId);
		const result = 'ok' in outcome ? outcome : success(outcome);
		if (!result.ok) {
			notices.show(result.message);
		} else if (result.value !== song) {
			store.setState({ song: result.value });
			if (inGesture) history.pause();
		}
		return result.ok;
	}

	return {
		store,
		history: store.temporal,
		open: reset,
		close: () => reset(null),
		apply,
		beginGesture: () => {
			endGesture();
			inGesture = true;
		},
		endGesture,
		undo: () => {
			endGesture();
			history.undo();
		},
		redo: () => {
			endGesture();
			history.redo();
		},
		selectBlock: (selectedBeat) => store.setState({ ...NO_SELECTION, selectedBeat }),
		selectNote: (selectedNoteId) => store.setState({ ...NO_SELECTION, selectedNoteId }),
	};
}
