import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '@application/ports/file-picker';
import { isDiskFull } from '../disk-full';
import { incomingFile } from './incoming-file';

/** Offers every kind of file, since a mail or chat app may have changed a song file's extension. */
export function createFilePicker(): FilePicker {
	return {
		async pick() {
			try {
				const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
				return asset ? incomingFile(asset) : 'cancelled';
			} catch (error) {
				return isDiskFull(error) ? 'full' : 'failed';
			}
		},
	};
}
