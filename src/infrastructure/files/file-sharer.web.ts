import type { FileSharer } from '@application/ports/file-sharer';
import { isDiskFull } from '../disk-full';

/** Safari reads the address only once the user has allowed the download. */
const KEEP_ADDRESS_MS = 60_000;

function download(file: Blob, name: string): void {
	const link = document.createElement('a');
	link.href = URL.createObjectURL(file);
	link.download = name;
	link.click();
	setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}

/** A browser has no cache folder to share from, so it downloads the file. */
export function createFileSharer(): FileSharer {
	return {
		async share({ name, mimeType, chunks }, signal) {
			try {
				// The browser keeps blobs outside the page's memory, on disk if it must.
				const parts: Blob[] = [];
				for await (const chunk of chunks) {
					if (signal?.aborted) break;
					parts.push(new Blob([chunk]));
				}
				const file = new Blob(parts, { type: mimeType });
				// A blob that found no room fails only when it is read.
				await file.slice(-1).arrayBuffer();
				if (signal?.aborted) return 'cancelled';
				download(file, name);
				return 'downloaded';
			} catch (error) {
				return isDiskFull(error) ? 'full' : 'failed';
			}
		},
	};
}
