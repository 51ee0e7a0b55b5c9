import { afterEach, describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { backupText } from '@/dev/backup-text';
import { demoSongs } from '@/dev/demo-songs';
import { randomSong } from '@/dev/random-song';
import { songKey } from '@application/storage/keys';
import { decodeSong } from '@application/storage/song-format';
import { exportedFiles, failAfterWrites, removeExports } from './support/disk';
import { button, launch, tap } from './support/phone';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const [first, second] = demoSongs();
const SONGS = [
	{ ...first, title: 'Песня 🎸' },
	second,
	randomSong({ seed: 1, bars: 256, notes: 5000 }),
];
const OPEN = /^Open a song or backup file/;
const STORAGE_FULL = {
	android: 'database or disk is full (code 13 SQLITE_FULL)',
	ios: 'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640',
};

/** The picker answers with its copy in the cache folder. */
function willPick(contents) {
	const copy = new File(Paths.cache, 'picked.bin');
	copy.write(contents);
	const assets = [{ uri: copy.uri, name: 'Songs.bin' }];
	jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
	return copy;
}

const stored = async ({ id }) => decodeSong(id, await AsyncStorage.getItem(songKey(id))).song;

afterEach(removeExports);

describe('on a phone', () => {
	it('a backup outlasts a full disk, goes to the share sheet and opens on a new phone', async () => {
		await launch(SONGS);
		await tap('Settings');
		failAfterWrites(1);
		await tap(/^Back up all songs/);
		expect(screen.getByText('Backup failed: storage full')).toBeOnTheScreen();
		expect(button(/No backup made yet/)).toBeOnTheScreen();
		expect(exportedFiles()).toEqual([]);

		await tap('Retry');
		const [file] = exportedFiles();
		expect(jest.mocked(shareAsync).mock.calls).toEqual([[file.uri, expect.anything()]]);
		expect(button(/Last made just now/)).toBeOnTheScreen();

		const copy = willPick(file.bytesSync());
		screen.unmount();
		await launch();
		await tap('Settings');
		await tap(OPEN);
		await tap('Add 3 songs');
		expect(button(/^Песня 🎸/)).toBeOnTheScreen();
		expect(await Promise.all(SONGS.map(stored))).toEqual(SONGS);
		expect(copy.exists).toBe(false);
	});

	it('opening a file outlasts Cancel, a wrong file and full storage', async () => {
		await launch();
		await tap('Settings');
		jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
		await tap(OPEN);
		expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();

		const photo = willPick(Uint8Array.of(0xff, 0xd8, 0xff, 0xe0));
		await tap(OPEN);
		expect(screen.getByText(/not a Chordlark song or backup/)).toBeOnTheScreen();
		await tap('Close');
		expect(photo.exists).toBe(false);

		willPick(`\ufeff${backupText(SONGS)}`);
		await tap(OPEN);
		const setItem = jest.mocked(AsyncStorage.setItem);
		setItem.mockImplementationOnce(setItem.getMockImplementation());
		setItem.mockRejectedValueOnce(new Error(STORAGE_FULL[Platform.OS]));
		await tap('Add 3 songs');
		expect(screen.getByText(/^Added 1 of 3 songs. Storage is full/)).toBeOnTheScreen();
		await tap('Retry');
		expect(await Promise.all(SONGS.map(stored))).toEqual(SONGS);
	});
});
