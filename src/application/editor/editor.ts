import { temporal, type TemporalState } from 'zundo';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { success, type Result } from '@domain/result';
import { changedBars } from '@domain/song/changed-bars';
import { keepAlike } from '@domain/song/sections/keep-alike';
import { describeLostWords } from '@domain/song/sections/lost-words';
import type { BarRange, NewId, Song } from '@domain/song/song';
import { isUndoStep, restoreVersion } from '@domain/song/undo-steps';
import type { Beats } from '@domain/units';
import type { Notice, NoticeAction, Notices } from '../notices';
import type { Device } from '../ports/device';

const UNDO_STEPS = 50;

export type SongEdit = (song: Song, newId: NewId) => Song | Result<Song>;

export interface EditorState {
	readonly song: Song | null;
	/** A beat inside the selected block, so that the selection outlives edits to it. */
	readonly selectedBeat: Beats | null;
	/** The bars that the last Undo or Redo changed: a new value each time, or null for none. */
	readonly restoredBars: BarRange | null;
}

interface UndoStep {
	readonly before: Song;
	readonly after: Song;
}

interface LastStep {
	readonly step: UndoStep | null;
}

export type History = TemporalState<LastStep>;

/** The open song, its selection and its undo history. */
export interface Editor {
	readonly store: StoreApi<EditorState>;
	readonly history: StoreApi<History>;
	open(song: Song): void;
	close(): void;
	/**
	 * One undo step, unless it changes only the loop. A refused edit shows its reason, changes
	 * nothing and returns false. Otherwise `done` is shown, with what it did to alike sections or words.
	 */
	apply(edit: SongEdit, done?: Notice): boolean;
	/** Edits from here until `endGesture` are one undo step, or none if they end where they began. */
	beginGesture(): void;
	/** Like `apply`, but in place of the gesture's edits so far, so a slider gives back what it covered. */
	amend(edit: SongEdit): boolean;
	endGesture(): void;
	undo(): void;
	/** The button for a notice about the last edit. */
	readonly undoAction: NoticeAction;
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
	const steps = createStore<LastStep>()(
		temporal((): LastStep => ({ step: null }), { limit: UNDO_STEPS }),
	);
	const history = steps.temporal.getState();
	const openSong = (): Song | null => store.getState().song;
	const undoAction = { label: 'Undo', run: undo };
	let beforeGesture: Song | null = null;

	// A toast tells of the last edit, and its Undo must never take back a different one.
	store.subscribe(({ song }, before) => {
		if (song !== before.song) notices.dismiss();
	});

	function keepStep(before: Song | null, after: Song | null): void {
		if (before && after && isUndoStep(before, after))
			steps.setState({ step: { before, after } });
	}

	function endGesture(): void {
		keepStep(beforeGesture, openSong());
		beforeGesture = null;
	}

	function reset(song: Song | null): void {
		beforeGesture = null;
		steps.setState({ step: null });
		history.clear();
		store.setState({ ...CLOSED, song });
	}

	function restore(from: Song, to: Song): void {
		store.setState(({ song }) => ({
			song: song && restoreVersion(song, from, to),
			restoredBars: changedBars(from, to),
		}));
	}

	function undo(): void {
		endGesture();
		const { step } = steps.getState();
		history.undo();
		if (step && step !== steps.getState().step) restore(step.after, step.before);
	}

	function redo(): void {
		endGesture();
		const last = steps.getState().step;
		history.redo();
		const { step } = steps.getState();
		if (step && step !== last) restore(step.before, step.after);
	}

	function applyTo(song: Song | null, edit: SongEdit, done?: Notice): boolean {
		if (!song) return false;
		const outcome = edit(song, device.newId);
		const result = 'ok' in outcome ? outcome : success(outcome);
		if (!result.ok) {
			notices.show(result.message);
			return false;
		}
		const { song: edited, word } = keepAlike(song, result.value, device.newId);
		if (edited !== openSong()) {
			if (!beforeGesture) keepStep(song, edited);
			store.setState({ song: edited });
		}
		const lostWords = describeLostWords(song, edited);
		const message = [done?.message, lostWords, word].filter(Boolean).join('\n');
		if (message) notices.show(message, lostWords ? undoAction : done?.action);
		return true;
	}

	return {
		store,
		history: steps.temporal,
		open: reset,
		close: () => reset(null),
		apply: (edit, done) => applyTo(openSong(), edit, done),
		beginGesture: () => {
			endGesture();
			beforeGesture = openSong();
		},
		amend: (edit) => applyTo(beforeGesture ?? openSong(), edit),
		endGesture,
		undo,
		undoAction,
		redo,
		selectBlock: (selectedBeat) => store.setState({ selectedBeat }),
	};
}
