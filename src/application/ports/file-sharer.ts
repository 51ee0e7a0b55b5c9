export type Bytes = Uint8Array<ArrayBuffer>;

export interface OutgoingFile {
	readonly name: string;
	readonly mimeType: string;
	/** Each is written before the next is asked for, so the file may be too large to hold. */
	readonly chunks: Iterable<Bytes> | AsyncIterable<Bytes>;
}

/** A share sheet does not tell whether the user sent the file, only that it was offered. */
export type ShareOutcome = 'offered' | 'downloaded' | 'cancelled' | 'full' | 'failed';

/** Hands a file to the user's other apps. */
export interface FileSharer {
	/** Leaves no file when the signal aborts, a write fails or the chunks throw. */
	share(file: OutgoingFile, signal?: AbortSignal): Promise<ShareOutcome>;
}
