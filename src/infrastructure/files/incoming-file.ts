import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { IncomingFile } from '@application/ports/file-picker';

/** Reads the copy that the picker made in the cache folder. */
export function incomingFile({ name, uri }: DocumentPickerAsset): IncomingFile {
	const copy = new File(uri);
	const handle = copy.open(FileMode.ReadOnly);
	return {
		name,
		size: copy.size,
		async read(offset, length) {
			handle.offset = offset;
			return handle.readBytes(length);
		},
		release() {
			handle.close();
			if (copy.exists) copy.delete();
		},
	};
}
