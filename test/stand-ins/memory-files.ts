/**
 * `shared` lists the files that reached the user, oldest first, each with its `bytes`.
 * `outcome` is how the next shares end.
 */
export function createMemoryFiles() {
	const files = {
		shared: [],
		outcome: 'offered',
		async share({ chunks, ...file }, signal) {
			const written = [];
			try {
				for await (const chunk of chunks) {
					if (signal?.aborted) break;
					if (['full', 'failed'].includes(files.outcome)) return files.outcome;
					written.push(chunk);
				}
			} catch {
				return 'failed';
			}
			if (signal?.aborted) return 'cancelled';
			files.shared.push({ ...file, bytes: new Uint8Array(Buffer.concat(written)) });
			return files.outcome;
		},
	};
	return files;
}
