import type { WriteOutcome } from '../ports/key-value-storage';

export const RETRY_DELAY_MS = 3000;

interface StorageQueue {
	/** Starts the task once every earlier one has ended. */
	run<T>(task: () => Promise<T>): Promise<T>;
	/** Queues a save, and goes on trying until one is written. Resolves after the first try. */
	save(): Promise<void>;
}

/** One task at a time, so that an older write can never land over a newer one. */
export function createStorageQueue(writeChanges: () => Promise<WriteOutcome>): StorageQueue {
	let lastTask: Promise<unknown> = Promise.resolve();
	let waitingSave: Promise<void> | null = null;
	let retry: ReturnType<typeof setTimeout> | undefined;

	function run<T>(task: () => Promise<T>): Promise<T> {
		const result = lastTask.then(task, task);
		lastTask = result;
		return result;
	}

	function save(): Promise<void> {
		waitingSave ??= run(async () => {
			waitingSave = null;
			clearTimeout(retry);
			if ((await writeChanges()) !== 'written') retry = setTimeout(save, RETRY_DELAY_MS);
		});
		return waitingSave;
	}

	return { run, save };
}
