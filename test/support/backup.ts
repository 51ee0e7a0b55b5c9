import { storedEntries } from '@/dev/stored-entries';
import { fileOf } from '@/test/stand-ins/file-picker';
import { createMemoryStorage } from '@/test/stand-ins/memory-storage';
import { songIdsAmong, songKey } from '@application/storage/keys';
import { decodeSong } from '@application/storage/song-format';
import { launch } from './library';

export const storageOf = (songs = []) => createMemoryStorage(storedEntries(songs));

/** What is on the disk, in the order of the ids. */
export const storedSongs = ({ items }) =>
	songIdsAmong([...items.keys()])
		.sort()
		.map((id) => decodeSong(id, items.get(songKey(id))).song);

export const byId = (songs) => [...songs].sort((a, b) => (a.id < b.id ? -1 : 1));

export async function launchWithFiles(storage = storageOf()) {
	const app = await launch(storage);
	const opening = () => app.fileOpener.store.getState();
	async function choose(contents) {
		app.filePicker.choice = contents.read ? contents : fileOf(contents);
		await app.fileOpener.pick();
		return opening();
	}
	return {
		...app,
		opening,
		choose,
		notice: () => app.notices.store.getState().current?.message,
		async restore(contents) {
			await choose(contents);
			return app.fileOpener.add();
		},
		async backUp() {
			await app.backup.make();
			return app.files.shared.at(-1)?.bytes;
		},
	};
}
