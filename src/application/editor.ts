import { temporal, type TemporalState } from 'zundo';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { success, type Result } from '@domain/result';
import { changedBars } from '@domain/song/changed-bars';
import { keepAlike } from '@domain/song/sections/keep-alike';
import type { BarRange, NewId, Song } from '@domain/song/song';
import { isUndoStep, restoreVersion } from '@domain/song/undo-steps';
import type { Beats } from '@domain/units';
import type { Notice, Notices } from './notices';
import type { Device } from './ports/device';

const UNDO_STEPS = 50;

export type SongEdit = (song: Song, newId: NewId) => Song | Result<Song>;

export interface EditorState {
	readonly song: Song | null;
	/** A beat inside the selected block, so that the selection outlives edits to it. */
	readonly selectedBeat: Beats | null;
	/** The bars that the last Undo or Redo changed: a new value each time, or null for none. */
	readonly restoredBars: BarRange | null;
}

export type History = TemporalState<Pick<EditorState, 'song'>>;

/** The open song, its selection and its undo history. */
export interface Editor {
	readonly store: StoreApi<EditorState>;
	readonly history: StoreApi<History>;
	open(song: Song): void;
	close(): void;
	/**
	 * One undo step, unless it changes only the loop. A refused edit shows its reason, changes
	 * nothing and returns false. Otherwise `done` is shown, with any word about alike sections.
	 */
	apply(edit: SongEdit, done?: Notice): boolean;
	/** Edits from here until `endGesture` are one undo step, or none if they end where they began. */
	beginGesture(): void;
	endGesture(): void;
	undo(): void;
	redo(): void;
	selectBlock(beat: Beats | null): void;
}

interface EditorNeeds {
	readonly device: Pick<Device, 'newId'>;
	readonly notices: Notices;
}

const CLOSED: EditorState = { song: null, selectedBeat: null, restoredBars: null };

export function createEditor({ device, notices }: EditorNeeds): Editor {
	const store = createStore<EditorState>(() => CLOSED);
	/** The song as each undo step left it. */
	const steps = createStore<Pick<EditorState, 'song'>>()(
		temporal(() => ({ song: CLOSED.song }), { limit: UNDO_STEPS }),
	);
	const history = steps.temporal.getState();
	let inGesture = false;

	// A toast tells of the last edit, and its Undo must never take back a different one.
	store.subscribe(({ song }, before) => {
		if (song !== before.song) notices.dismiss();
	});

	function keepStep(song: Song | null): void {
		const last = steps.getState().song;
		if (last && song && isUndoStep(last, song)) steps.setState({ song });
	}

	function endGesture(): void {
		inGesture = false;
		keepStep(store.getState().song);
	}

	function reset(song: Song | null): void {
		inGesture = false;
		steps.setState({ song });
		history.clear();
		store.setState({ ...CLOSED, song });
	}

	function travel(move: () => void): void {
		endGesture();
		move();
		const { song } = store.getState();
		const version = steps.getState().song;
		if (!song || !version || !isUndoStep(song, version)) return;
		const restoredBars = changedBars(song, version);
		store.setState({ song: restoreVersion(song, version), restoredBars });
	}

	function apply(edit: SongEdit, done?: Notice): boolean {
		const { song } = store.getState();
		if (!song) return false;
		const outcome = edit(song, device.newId);
		const result = 'ok' in outcome ? outcome : success(outcome);
		if (!result.ok) {
			notices.show(result.message);
			return false;
		}
		const { song: edited, word } = keepAlike(song, result.value, device.newId);
		if (edited !== song) {
			if (!inGesture) keepStep(edited);
			store.setState({ song: edited });
		}
		const message = [done?.message, word].filter(Boolean).join('\n');
		if (message) notices.show(message, done?.action);
		return true;
	}

	return {
		store,
		history: steps.temporal,
		open: reset,
		close: () => reset(null),
		apply,
		beginGesture: () => {
			endGesture();
			inGesture = true;
		},
		endGesture,
		undo: () => travel(history.undo),
		redo: () => travel(history.redo),
		selectBlock: (selectedBeat) => store.setState({ selectedBeat }),
	};
}
