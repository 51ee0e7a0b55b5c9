import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage, WriteOutcome } from '@application/ports/key-value-storage';
import { isDiskFull } from '../disk-full';
import { onOutsideChange } from './outside-changes';

/**
 * On iOS a longer value has a file of its own, replaced atomically. When a value shrinks to this
 * length its file is deleted before the new value is written, so a failure then would lose both.
 */
const IOS_INLINE_LENGTH = 1024;

function outcomeOf(write: Promise<void>): Promise<WriteOutcome> {
	return write.then(
		() => 'written',
		(error: unknown) => (isDiskFull(error) ? 'full' : 'failed'),
	);
}

export function createAsyncStorage(): KeyValueStorage {
	return {
		getAllKeys: () => AsyncStorage.getAllKeys(),
		getItem: (key) => AsyncStorage.getItem(key),
		setItem: (key, json) =>
			outcomeOf(AsyncStorage.setItem(key, json.padEnd(IOS_INLINE_LENGTH + 1))),
		removeItem: (key) => outcomeOf(AsyncStorage.removeItem(key)),
		onOutsideChange,
	};
}
