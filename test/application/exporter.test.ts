import { describe, expect, it } from 'vitest';
import { readMidi } from '@/test/support/read-midi';
import { songOf } from '@/test/support/songs';
import { createTestApp } from '@/test/support/test-app';

const SONG = songOf('C G Am F', { title: 'Night Bus' });

describe('the exporter', () => {
	it('offers the chosen tracks under a safe name', async () => {
		const { exporter, files, notices } = createTestApp();
		expect(await exporter.exportMidi(SONG, ['drums', 'bass'], '../a:b')).toEqual({
			ok: true,
			value: 'ab.mid',
		});
		expect(files.shared).toMatchObject([{ name: 'ab.mid', mimeType: 'audio/midi' }]);
		expect(readMidi(files.shared[0].bytes).tracks.map(({ name }) => name)).toEqual([
			'Night Bus',
			'Bass',
			'Drums',
		]);
		expect(notices.store.getState().current).toBeNull();
	});

	it('says so when the file was downloaded', async () => {
		const { exporter, files, notices } = createTestApp();
		files.outcome = 'downloaded';
		await exporter.exportMidi(SONG, ['bass'], 'Demo');
		expect(notices.store.getState().current.message).toBe('Downloaded Demo.mid');
	});

	it.each([
		['full', 'Export failed: storage full'],
		['failed', 'Could not write file'],
	])('reports a %s write, and can be tried again', async (outcome, message) => {
		const { exporter, files } = createTestApp();
		files.outcome = outcome;
		expect(await exporter.exportMidi(SONG, ['bass'], 'Demo')).toEqual({ ok: false, message });
		files.outcome = 'offered';
		await exporter.exportMidi(SONG, ['bass'], 'Demo');
		expect(files.shared).toHaveLength(1);
	});
});
