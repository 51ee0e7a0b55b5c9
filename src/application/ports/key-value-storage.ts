export type WriteOutcome = 'written' | 'full' | 'failed';

/** Holds JSON. Each write is all or nothing, but the power can fail between two writes. */
export interface KeyValueStorage {
	/** Rejects when the storage cannot be read. */
	getAllKeys(): Promise<readonly string[]>;
	/** Null for a key that holds nothing. Rejects when the storage cannot be read. */
	getItem(key: string): Promise<string | null>;
	setItem(key: string, json: string): Promise<WriteOutcome>;
	removeItem(key: string): Promise<WriteOutcome>;
	/** Only where others write to it too, as browser tabs do. Null means that any key may have changed. */
	readonly onOutsideChange?: (listener: (key: string | null) => void) => void;
}
