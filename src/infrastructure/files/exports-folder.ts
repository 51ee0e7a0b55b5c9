import { Directory, File, Paths } from 'expo-file-system';

const FOLDER = 'exports';
/** The app that a file was sent to may read it well after the share sheet has closed. */
const STILL_WANTED_MS = 10 * 60_000;

/** It is in the cache, which no cloud backup holds. */
export function createExportFile(name: string): File {
	const file = new File(Paths.cache, FOLDER, name);
	file.create({ intermediates: true, overwrite: true });
	return file;
}

export function clearOldExports(keptMs = STILL_WANTED_MS): void {
	try {
		for (const file of new Directory(Paths.cache, FOLDER).list()) {
			if (Date.now() - (file.info().modificationTime ?? 0) >= keptMs) file.delete();
		}
	} catch {
		// There is no folder yet, or the system has just emptied the cache itself.
	}
}
