export interface OutgoingFile {
	readonly name: string;
	readonly mimeType: string;
	readonly bytes: Uint8Array<ArrayBuffer>;
}

/** A share sheet does not tell whether the user sent the file, only that it was offered. */
export type ShareOutcome = 'offered' | 'downloaded' | 'full' | 'failed';

/** Hands a file to the user's other apps. */
export interface FileSharer {
	share(file: OutgoingFile): Promise<ShareOutcome>;
}
