import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createFileSharer } from '@infrastructure/files/file-sharer';

const phone = vi.hoisted(() => ({ write: vi.fn(), shareAsync: vi.fn() }));

vi.mock('expo-sharing', () => ({ shareAsync: phone.shareAsync }));
vi.mock('expo-file-system', () => ({
	Paths: { cache: 'file:///cache' },
	File: class {
		size = 0;
		uri;
		constructor(folder, name) {
			this.uri = `${folder}/${name}`;
		}
		write(bytes) {
			this.size = phone.write(bytes);
		}
	},
}));

const FILE = { name: 'Demo.mid', mimeType: 'audio/midi', bytes: Uint8Array.of(1, 2, 3) };

describe("the phone's file sharer", () => {
	beforeEach(() => {
		phone.write.mockReset().mockImplementation((bytes) => bytes.length);
		phone.shareAsync.mockReset();
	});

	it('writes to the cache folder and opens the share sheet', async () => {
		expect(await createFileSharer().share(FILE)).toBe('offered');
		expect(phone.write).toHaveBeenCalledWith(FILE.bytes);
		expect(phone.shareAsync).toHaveBeenCalledWith('file:///cache/Demo.mid', {
			mimeType: 'audio/midi',
			dialogTitle: 'Demo.mid',
		});
	});

	it.each([
		['java.io.IOException: No space left on device', 'full'],
		['java.io.FileNotFoundException: open failed: EACCES (Permission denied)', 'failed'],
	])('takes "%s" as %s', async (message, outcome) => {
		phone.write.mockImplementation(() => {
			throw new Error(message);
		});
		expect(await createFileSharer().share(FILE)).toBe(outcome);
		expect(phone.shareAsync).not.toHaveBeenCalled();
	});

	it('never offers a file that was cut short', async () => {
		phone.write.mockReturnValue(2);
		expect(await createFileSharer().share(FILE)).toBe('full');
		expect(phone.shareAsync).not.toHaveBeenCalled();
	});

	it('fails when the share sheet does not open', async () => {
		phone.shareAsync.mockRejectedValue(new Error('Failed to share the file'));
		expect(await createFileSharer().share(FILE)).toBe('failed');
	});
});
