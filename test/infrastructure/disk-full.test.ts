import { describe, expect, it } from 'vitest';
import { isDiskFull } from '@infrastructure/disk-full';

describe('isDiskFull', () => {
	it('knows a browser’s quota error by its name', () => {
		expect(isDiskFull(new DOMException('No room', 'QuotaExceededError'))).toBe(true);
	});

	it.each([
		'database or disk is full (code 13 SQLITE_FULL)',
		'java.io.IOException: write failed: ENOSPC (No space left on device)',
		'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "Kein Speicherplatz"',
		'You can’t save the file “Song.mid” because the volume “Data” is out of space.',
		'The file “Song.mid” couldn’t be saved because there isn’t enough space.',
	])('knows "%s"', (message) => {
		expect(isDiskFull(new Error(message))).toBe(true);
	});

	it.each([new Error('Database Error'), new Error('No access to Take 640.mid'), undefined])(
		'takes %s for another failure',
		(error) => {
			expect(isDiskFull(error)).toBe(false);
		},
	);
});
