import type { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import type { FileSharer, OutgoingFile, ShareOutcome } from '@application/ports/file-sharer';
import { isDiskFull } from '../disk-full';
import { clearOldExports, createExportFile } from './exports-folder';

const AFTER_LAUNCH_MS = 10_000;

async function append(
	file: File,
	chunks: OutgoingFile['chunks'],
	signal?: AbortSignal,
): Promise<void> {
	const handle = file.open();
	try {
		for await (const chunk of chunks) {
			if (signal?.aborted) break;
			handle.writeBytes(chunk);
		}
	} finally {
		handle.close();
	}
}

/** Android opens no share sheet from the background, and then takes every later one as a second. */
async function untilOnScreen(): Promise<void> {
	if (AppState.currentState !== 'background') return;
	await new Promise<void>((resume) => {
		const listening = AppState.addEventListener('change', (state) => {
			if (state !== 'active') return;
			listening.remove();
			resume();
		});
	});
}

async function offer(
	{ name, mimeType, chunks }: OutgoingFile,
	signal?: AbortSignal,
): Promise<ShareOutcome> {
	const file = createExportFile(name);
	let wasOffered = false;
	try {
		await append(file, chunks, signal);
		await untilOnScreen();
		if (signal?.aborted) return 'cancelled';
		await shareAsync(file.uri, { mimeType, dialogTitle: name });
		wasOffered = true;
		return 'offered';
	} finally {
		if (!wasOffered && file.exists) file.delete();
	}
}

/** Writes to the cache folder and opens the share sheet. */
export function createFileSharer(): FileSharer {
	const firstClearing = setTimeout(() => clearOldExports(), AFTER_LAUNCH_MS);
	return {
		async share(file, signal) {
			// It must not come round to a file that is still being written.
			clearTimeout(firstClearing);
			clearOldExports();
			try {
				return await offer(file, signal);
			} catch (error) {
				if (!isDiskFull(error)) return 'failed';
				// Retry gets all the room that the app can give.
				clearOldExports(0);
				return 'full';
			}
		},
	};
}
