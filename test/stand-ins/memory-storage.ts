import type { KeyValueStorage, WriteOutcome } from '@application/ports/key-value-storage';

interface MemoryStorage extends KeyValueStorage {
	/** What is on the disk. Hand it to `createMemoryStorage` to relaunch. */
	readonly items: Map<string, string>;
	/** The keys read and written so far, in order. */
	readonly reads: string[];
	readonly writes: string[];
	/** While true, nothing can be set, though keys can be removed. */
	full: boolean;
	/** The power is cut after this many more writes. */
	writesLeft: number;
	/** Called with no key for the list of keys. */
	failsToRead(key?: string): boolean;
	/** Awaited before each write lands, so that a test can hold one back. */
	beforeWrite(key: string): unknown;
}

export function createMemoryStorage(
	entries: Iterable<readonly [string, string]> = [],
): MemoryStorage {
	const items = new Map(entries);

	async function write(key: string, json: string | null): Promise<WriteOutcome> {
		await storage.beforeWrite(key);
		if (storage.writesLeft <= 0) return 'failed';
		if (storage.full && json !== null) return 'full';
		storage.writesLeft -= 1;
		storage.writes.push(key);
		if (json === null) items.delete(key);
		else items.set(key, json);
		return 'written';
	}

	const storage: MemoryStorage = {
		items,
		reads: [],
		writes: [],
		full: false,
		writesLeft: Infinity,
		failsToRead: () => false,
		beforeWrite: () => undefined,
		async getAllKeys() {
			if (storage.failsToRead()) throw new Error('Database Error');
			return [...items.keys()];
		},
		async getItem(key) {
			if (storage.failsToRead(key)) throw new Error('Database Error');
			storage.reads.push(key);
			return items.get(key) ?? null;
		},
		setItem: write,
		removeItem: (key) => write(key, null),
	};
	return storage;
}
