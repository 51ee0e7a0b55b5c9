import type { FileSharer, OutgoingFile, ShareOutcome } from '@application/ports/file-sharer';

interface MemoryFiles extends FileSharer {
	/** The files that reached the user, oldest first. */
	readonly shared: OutgoingFile[];
	/** How the next shares end. */
	outcome: ShareOutcome;
}

export function createMemoryFiles(): MemoryFiles {
	const files: MemoryFiles = {
		shared: [],
		outcome: 'offered',
		async share(file) {
			if (files.outcome !== 'full' && files.outcome !== 'failed') files.shared.push(file);
			return files.outcome;
		},
	};
	return files;
}
