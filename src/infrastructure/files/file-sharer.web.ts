import type { FileSharer } from '@application/ports/file-sharer';
import { isDiskFull } from '../disk-full';

/** Safari reads the address only once the user has allowed the download. */
const KEEP_ADDRESS_MS = 60_000;

/** A browser has no cache folder to share from, so it downloads the file. */
export function createFileSharer(): FileSharer {
	return {
		async share({ name, mimeType, bytes }) {
			try {
				const link = document.createElement('a');
				link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
				link.download = name;
				link.click();
				setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
				return 'downloaded';
			} catch (error) {
				return isDiskFull(error) ? 'full' : 'failed';
			}
		},
	};
}
