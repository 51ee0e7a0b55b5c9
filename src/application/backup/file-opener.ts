import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileContents } from '@domain/song/file-contents';
import { counted } from '@domain/wording';
import type { Notices } from '../notices';
import type { FilePicker, IncomingFile } from '../ports/file-picker';
import type { WriteOutcome } from '../ports/key-value-storage';
import { UNREADABLE_FILE } from '../storage/song-file';
import { sortArrivals, type ArrivalNeeds } from './arrivals';

const PICK_ERRORS = {
	full: 'Storage is full. Free some space, then open the file again.',
	failed: UNREADABLE_FILE,
};

const WRITE_ERRORS: Readonly<Record<WriteOutcome, string | null>> = {
	written: null,
	full: 'Storage is full. Free some space, then open the file again to add the rest.',
	failed: 'Could not save the rest. Try again, or open the file again later.',
};

export interface FileOpening {
	readonly step: 'closed' | 'reading' | 'waiting' | 'adding';
	readonly fileName: string;
	/** Of reading or adding, from 0 to 1. */
	readonly progress: number;
	/** Null until it has been read, and for a file that is refused. */
	readonly contents: FileContents | null;
	readonly error: string | null;
}

/** Opens a song file or a backup. It only ever adds songs, so any step can be repeated. */
export interface FileOpener {
	readonly store: StoreApi<FileOpening>;
	/** Lets the user choose a file, and finds out what it would add. */
	pick(): Promise<void>;
	/** Whether every song that can come in now has. */
	add(): Promise<boolean>;
	/** Also stops the adding. The songs that came in stay. */
	close(): void;
}

interface FileOpenerNeeds extends ArrivalNeeds {
	readonly filePicker: FilePicker;
	readonly notices: Notices;
}

const CLOSED: FileOpening = {
	step: 'closed',
	fileName: '',
	progress: 0,
	contents: null,
	error: null,
};

export function createFileOpener(needs: FileOpenerNeeds): FileOpener {
	const { filePicker, library, notices } = needs;
	const store = createStore(() => CLOSED);
	let current: { readonly file: IncomingFile; readonly addedTitles: string[] } | null = null;

	function close(): void {
		current?.file.release();
		current = null;
		store.setState(CLOSED);
	}

	function advance(file: IncomingFile, change: Partial<FileOpening>): boolean {
		if (file === current?.file) store.setState(change);
		return file === current?.file;
	}

	async function pick(): Promise<void> {
		const file = await filePicker.pick();
		if (file === 'cancelled') return;
		close();
		notices.dismiss();
		if (typeof file === 'string')
			return store.setState({ step: 'waiting', error: PICK_ERRORS[file] });

		current = { file, addedTitles: [] };
		store.setState({ step: 'reading', fileName: file.name });
		const read = await sortArrivals(needs, file, {
			onProgress: (progress) => advance(file, { progress }),
		});
		const found = read.ok ? { contents: read.value } : { error: read.message };
		advance(file, { step: 'waiting', ...found });
	}

	async function add(): Promise<boolean> {
		const { step, contents } = store.getState();
		if (!current || !contents || step !== 'waiting') return false;
		const { file, addedTitles } = current;
		let writeError: string | null = null;
		store.setState({ step: 'adding', progress: 0, error: null });
		const read = await sortArrivals(needs, file, {
			onProgress: (progress) => !writeError && advance(file, { progress }),
			async onMissing(song) {
				writeError = WRITE_ERRORS[await library.whole.add(song)];
				if (!writeError) addedTitles.push(song.title);
			},
		});
		await library.whole.listAdded();

		const { length: added } = addedTitles;
		const soFar = `Added ${added} of ${counted(contents.toAdd.length, 'song')}.`;
		const error = read.ok ? writeError : read.message;
		if (file !== current?.file) notices.show(soFar);
		else if (error) store.setState({ step: 'waiting', error: `${soFar} ${error}` });
		else {
			close();
			const songs = added === 1 ? `“${addedTitles[0]}”` : counted(added, 'song');
			notices.show(added > 0 ? `Added ${songs}` : 'These songs are already here.');
			return true;
		}
		return false;
	}

	return { store, pick, add, close };
}
