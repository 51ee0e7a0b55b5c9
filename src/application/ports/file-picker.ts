/** A file that is read a piece at a time, since it may be too large to hold. */
export interface IncomingFile {
	readonly name: string;
	/** In bytes. */
	readonly size: number;
	/** Gives fewer bytes at the file's end. Rejects when the file cannot be read. */
	read(offset: number, length: number): Promise<Uint8Array>;
	/** Lets go of the app's own copy. The user's file is never changed. */
	release(): void;
}

export type PickOutcome = IncomingFile | 'cancelled' | 'full' | 'failed';

/** Lets the user choose one of their files. */
export interface FilePicker {
	pick(): Promise<PickOutcome>;
}
