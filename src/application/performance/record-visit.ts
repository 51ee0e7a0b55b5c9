import { createStore, type StoreApi } from 'zustand/vanilla';
import { clearMelody, deleteLastTake } from '@domain/song/edits/melody-edits';
import { heardNotes } from '@domain/song/heard-notes';
import { landsOnEarlierNotes, replaceEarlierNotes } from '@domain/song/recording/earlier-notes';
import type { NewId, Song } from '@domain/song/song';
import { counted } from '@domain/wording';
import type { Editor } from '../editor/editor';
import type { Device } from '../ports/device';

export interface RecordVisitState {
	/** Only for the steps of this visit: any other would change something out of sight. */
	readonly canUndo: boolean;
	readonly canRedo: boolean;
	/** The last take was made in this visit, over notes that the user has not chosen to keep. */
	readonly offersReplace: boolean;
}

/** What one visit to the Record screen can do about its takes once they are made. */
export interface RecordVisit {
	readonly store: StoreApi<RecordVisitState>;
	/** The visit lasts until the returned function is called. */
	begin(): () => void;
	deleteLastTake(): void;
	clearMelody(): void;
	replaceEarlierNotes(): void;
	keepEarlierNotes(): void;
}

interface RecordVisitNeeds {
	readonly device: Pick<Device, 'newId'>;
	readonly editor: Pick<Editor, 'store' | 'history' | 'apply' | 'undoAction' | 'endGesture'>;
}

const NOTHING_DONE: RecordVisitState = { canUndo: false, canRedo: false, offersReplace: false };

const hasNewTop = (steps: readonly unknown[], first: readonly unknown[]): boolean =>
	steps.length > 0 && steps.at(-1) !== first.at(-1);

/** "Deleted 8 notes and 4 bars". */
function describeLoss(before: Song, after: Song): string {
	const kept = new Set(after.notes.map(({ id }) => id));
	const notes = counted(heardNotes(before).filter(({ id }) => !kept.has(id)).length, 'note');
	const bars = before.bars - after.bars;
	return bars > 0 ? `Deleted ${notes} and ${counted(bars, 'bar')}` : `Deleted ${notes}`;
}

export function createRecordVisit({ device, editor }: RecordVisitNeeds): RecordVisit {
	const store = createStore(() => NOTHING_DONE);
	/** The takes that are to stay layered over the notes before them. */
	let layered = new Set<string>();

	const openSong = (): Song | null => editor.store.getState().song;

	function offerReplace(): void {
		const song = openSong();
		const isNew = song?.takes.slice(-1).some(({ id }) => !layered.has(id));
		store.setState({ offersReplace: Boolean(song && isNew && landsOnEarlierNotes(song)) });
	}

	function keepEarlierNotes(): void {
		layered = new Set(openSong()?.takes.map(({ id }) => id));
		offerReplace();
	}

	function removeNotes(edit: (song: Song, newId: NewId) => Song, describe = describeLoss): void {
		const before = openSong();
		const after = before && edit(before, device.newId);
		if (!after || after === before) return;
		// That Undo must not also take back a tempo that was set in the same sheet.
		editor.endGesture();
		editor.apply(() => after, { message: describe(before, after), action: editor.undoAction });
	}

	return {
		store,
		begin: () => {
			const first = editor.history.getState();
			keepEarlierNotes();
			const subscriptions = [
				editor.store.subscribe(offerReplace),
				editor.history.subscribe(({ pastStates, futureStates }) =>
					store.setState({
						canUndo: hasNewTop(pastStates, first.pastStates),
						canRedo: hasNewTop(futureStates, first.futureStates),
					}),
				),
			];
			return () => {
				subscriptions.forEach((end) => end());
				store.setState(NOTHING_DONE);
			};
		},
		deleteLastTake: () => removeNotes(deleteLastTake),
		clearMelody: () => removeNotes(clearMelody),
		replaceEarlierNotes: () =>
			removeNotes(replaceEarlierNotes, () => 'Replaced the earlier notes'),
		keepEarlierNotes,
	};
}
