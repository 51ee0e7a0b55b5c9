import type { PickOutcome } from '@application/ports/file-picker';

export function fileOf(contents: string | Uint8Array, name = 'Songs.chordlark') {
	const bytes = Buffer.from(contents);
	const file = {
		name,
		size: bytes.length,
		bytesRead: 0,
		isReleased: false,
		async read(offset: number, length: number) {
			if (file.isReleased) throw new Error('The file is gone.');
			const piece = bytes.subarray(offset, offset + length);
			file.bytesRead += piece.length;
			return piece;
		},
		release: () => void (file.isReleased = true),
	};
	return file;
}

/** A picker in which the user chooses whatever the test has set. */
export function createStandInPicker() {
	const picker = { choice: 'cancelled' as PickOutcome, pick: async () => picker.choice };
	return picker;
}
