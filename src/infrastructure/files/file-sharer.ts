import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from '@application/ports/file-sharer';
import { isDiskFull } from '../disk-full';

/** Writes to the cache folder, which the system clears, and opens the share sheet. */
export function createFileSharer(): FileSharer {
	return {
		async share({ name, mimeType, bytes }) {
			try {
				const file = new File(Paths.cache, name);
				file.write(bytes);
				// Android writes as much as fits, and reports no error for the rest.
				if (file.size < bytes.length) return 'full';
				await shareAsync(file.uri, { mimeType, dialogTitle: name });
				return 'offered';
			} catch (error) {
				return isDiskFull(error) ? 'full' : 'failed';
			}
		},
	};
}
