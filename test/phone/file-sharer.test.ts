import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFileSharer } from '@infrastructure/files/file-sharer';
import { exportedFiles, exportedNames, failAfterWrites, removeExports } from './support/disk';

const MINUTE = 60_000;

function share(name, between = () => {}, signal) {
	async function* chunks() {
		yield Uint8Array.of(1, 2);
		between();
		yield Uint8Array.of(3);
	}
	return createFileSharer().share({ name, mimeType: 'audio/midi', chunks: chunks() }, signal);
}

describe("the phone's file sharer", () => {
	beforeEach(() => {
		removeExports();
		// Expo's stand-in dates every file to the first moments of 1970.
		jest.setSystemTime(MINUTE);
	});

	it('appends each chunk before it asks for the next, then opens the share sheet', async () => {
		let sizeBetween;
		const outcome = await share('Demo.mid', () => (sizeBetween = exportedFiles()[0].size));
		const [file] = exportedFiles();
		expect([outcome, sizeBetween, [...file.bytesSync()]]).toEqual(['offered', 2, [1, 2, 3]]);
		expect(shareAsync).toHaveBeenCalledWith(file.uri, {
			mimeType: 'audio/midi',
			dialogTitle: 'Demo.mid',
		});
	});

	it('replaces a file of the same name', async () => {
		await share('Demo.mid');
		expect(await share('Demo.mid')).toBe('offered');
		expect(exportedFiles().map(({ size }) => size)).toEqual([3]);
	});

	it('frees the room of every export when the disk fills', async () => {
		await share('First.mid');
		failAfterWrites(1);
		expect(await share('Second.mid')).toBe('full');
		expect(exportedNames()).toEqual([]);
		expect(shareAsync).toHaveBeenCalledTimes(1);
	});

	it('leaves no file after a failed write, failed chunks or Cancel', async () => {
		const cancel = new AbortController();
		failAfterWrites(1, 'EACCES (Permission denied)');
		expect(await share('A.mid')).toBe('failed');
		expect(await share('B.mid', () => JSON.parse(''))).toBe('failed');
		expect(await share('C.mid', () => cancel.abort(), cancel.signal)).toBe('cancelled');
		expect(exportedNames()).toEqual([]);
		expect(shareAsync).not.toHaveBeenCalled();
	});

	it('leaves no file when the share sheet does not open', async () => {
		jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Failed to share the file'));
		expect(await share('Demo.mid')).toBe('failed');
		expect(exportedNames()).toEqual([]);
	});

	it('keeps a file that another app may still read, and clears it with a later export', async () => {
		await share('First.mid');
		await share('Second.mid');
		expect(exportedNames()).toEqual(['First.mid', 'Second.mid']);
		jest.setSystemTime(11 * MINUTE);
		await share('Third.mid');
		expect(exportedNames()).toEqual(['Third.mid']);
	});

	it('clears old exports soon after launch, and nothing else in the cache', async () => {
		const sample = new File(Paths.cache, 'piano_60.flac');
		sample.write('sound');
		await share('Demo.mid');
		jest.clearAllTimers();
		jest.setSystemTime(11 * MINUTE);
		createFileSharer();
		jest.advanceTimersByTime(MINUTE);
		expect([exportedNames(), sample.exists]).toEqual([[], true]);
	});
});
