import { jest } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const DISK_FULL = {
	android: "Unable to write to a file handle: 'No space left on device'",
	ios: 'The file couldn’t be saved because there isn’t enough space.',
};

const folder = () => new Directory(Paths.cache, 'exports');

export const exportedFiles = () => (folder().exists ? folder().list() : []);

export const exportedNames = () => exportedFiles().map(({ name }) => name);

export const removeExports = () => void (folder().exists && folder().delete());

/** The next file that is opened takes this many writes, then fails as a full disk does. */
export function failAfterWrites(writes, message = DISK_FULL[Platform.OS]) {
	const spy = jest.spyOn(File.prototype, 'open').mockImplementation(function () {
		spy.mockRestore();
		const handle = this.open();
		const writeBytes = handle.writeBytes.bind(handle);
		handle.writeBytes = (bytes) => {
			if (writes-- <= 0) throw new Error(message);
			writeBytes(bytes);
		};
		return handle;
	});
}
