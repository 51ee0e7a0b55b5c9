import type { DocumentPickerAsset } from 'expo-document-picker';
import type { IncomingFile } from '@application/ports/file-picker';

export function incomingFile({ name, uri, file }: DocumentPickerAsset): IncomingFile {
	const blob = file!;
	return {
		name,
		size: blob.size,
		read: async (offset, length) =>
			new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
		release: () => URL.revokeObjectURL(uri),
	};
}
