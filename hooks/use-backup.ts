import { useStore } from 'zustand';
import type { BackupState } from '@application/backup/backup';
import type { FileOpening } from '@application/backup/file-opener';
import { useServices } from './use-services';

export function useBackup<T>(select: (state: BackupState) => T): T {
	return useStore(useServices().backup.store, select);
}

export function useFileOpening<T>(select: (state: FileOpening) => T): T {
	return useStore(useServices().fileOpener.store, select);
}
