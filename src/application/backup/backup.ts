import { lightFormat } from 'date-fns/lightFormat';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { backupWarning } from '@domain/song/file-contents';
import type { Library } from '../library/library';
import type { Notices } from '../notices';
import { createPacer } from '../pacer';
import type { Device } from '../ports/device';
import type { FileSharer } from '../ports/file-sharer';
import type { SettingsService } from '../settings';
import { MAX_FILE_SIZE, SONG_FILE } from '../storage/song-file';
import { backupFile } from './backup-file';

const ERRORS = {
	unlisted: 'Could not read your songs, so no backup was made.',
	large: `Your songs take more than the ${MAX_FILE_SIZE} that a backup holds. Export some as song files and delete them first.`,
	full: 'Backup failed: storage full',
	failed: 'Could not write file',
};

export interface BackupState {
	/** From 0 to 1 while a backup is being made. */
	readonly progress: number | null;
	/** Why the last try made no backup, or what that backup lacks. */
	readonly problem: string | null;
}

export interface Backup {
	readonly store: StoreApi<BackupState>;
	/** Hands over every song in one file. */
	make(): Promise<void>;
}

interface BackupNeeds {
	readonly library: Pick<Library, 'store' | 'whole'>;
	readonly files: FileSharer;
	readonly device: Pick<Device, 'now'>;
	readonly settings: SettingsService;
	readonly notices: Notices;
}

export function createBackup({ library, files, device, settings, notices }: BackupNeeds): Backup {
	const store = createStore<BackupState>(() => ({ progress: null, problem: null }));
	const titleOf = (id: string): string | undefined =>
		library.store.getState().entries.find((entry) => entry.id === id)?.title;

	/** A share sheet that was dismissed saved nothing, and only the user knows. */
	function offerToUnmark(): void {
		const { lastBackupAt } = settings.store.getState();
		notices.show('Marked as backed up. Undo if you did not save or send the file.', {
			label: 'Undo',
			run: () => settings.change({ lastBackupAt }),
		});
	}

	async function handOver(): Promise<string | null> {
		const ids = await library.whole.ids();
		if (!ids) return ERRORS.unlisted;
		const now = device.now();
		const name = `Chordlark backup ${lightFormat(now, 'yyyy-MM-dd')}.${SONG_FILE.extension}`;
		const pace = createPacer(device);
		const file = backupFile(library.whole, ids, async (progress) => {
			store.setState({ progress });
			await pace();
		});
		const { mimeType } = SONG_FILE;
		const outcome = await files.share({ name, mimeType, chunks: file.chunks }, file.tooLarge);
		if (outcome === 'cancelled') return ERRORS.large;
		if (outcome === 'full' || outcome === 'failed') return ERRORS[outcome];
		if (outcome === 'downloaded') notices.show(`Downloaded ${name}`);
		else offerToUnmark();
		settings.change({ lastBackupAt: now });
		return backupWarning(file.unreadIds.map(titleOf), file.unopenedIds.map(titleOf));
	}

	return {
		store,
		async make() {
			if (store.getState().progress !== null) return;
			store.setState({ progress: 0, problem: null });
			store.setState({ problem: await handOver(), progress: null });
		},
	};
}
