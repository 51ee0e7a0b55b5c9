import { describe, expect, it, vi } from 'vitest';
import { demoSongs } from '@/dev/demo-songs';
import { fileOf } from '@/test/stand-ins/file-picker';
import { aboutToExport } from '@/test/support/exporting';
import { readMidi } from '@/test/support/read-midi';
import { songOf, withTune } from '@/test/support/songs';
import { createTestApp } from '@/test/support/test-app';
import { EXPORT_FORMATS } from '@domain/settings';
import { setLevel } from '@domain/song/levels';
import { writeSheet } from '@domain/song/sheet/write-sheet';

const SONG = songOf('C | G', { title: 'Night Bus', tempo: 240 });
const LONG = songOf('C | G | '.repeat(40), { title: 'Night Bus' });

const trackNames = ({ bytes }) =>
	readMidi(bytes)
		.tracks.slice(1)
		.map(({ name }) => name);
const partWay = ({ state }) =>
	vi.waitUntil(() => state().progress > 0, { timeout: 60_000, interval: 1 });

describe('the exporter', () => {
	it('offers the chosen tracks under a safe name', async () => {
		const app = aboutToExport(SONG, 'midi', { name: '../a:b', ticks: { harmony: false } });
		const file = await app.exported();
		expect(file).toMatchObject({ name: 'ab.mid', mimeType: 'audio/midi' });
		expect(trackNames(file)).toEqual(['Bass', 'Drums']);
		expect(app.notice()).toBeUndefined();
	});

	it('keeps what was chosen while the song is open, and lets the rest follow the song', async () => {
		const { editor, exported } = aboutToExport(SONG, 'midi', { ticks: { drums: false } });
		editor.apply((song) =>
			withTune(setLevel({ ...song, title: 'Ferry' }, 'bass', 'off'), [[0, 1, 72]]),
		);
		const file = await exported();
		expect([file.name, ...trackNames(file)]).toEqual(['Ferry.mid', 'Melody', 'Keys/guitar']);
		editor.close();
		editor.open(SONG);
		expect(trackNames(await exported())).toEqual(['Keys/guitar', 'Bass', 'Drums']);
	});

	it('writes and copies the same chord sheet', async () => {
		const song = songOf('[Verse]\nC | G\nПесня без слов', { title: 'R&B' });
		const app = aboutToExport(song, 'sheet');
		const { name, bytes } = await app.exported();
		await app.exporter.copySheet();
		expect([name, Buffer.from(bytes).toString()]).toEqual(['R and B.txt', writeSheet(song)]);
		expect([app.device.clipboard, app.notice()]).toEqual([
			writeSheet(song),
			'Chord sheet copied',
		]);
	});

	it('writes a song file that another Chordlark opens whole', async () => {
		const [song] = demoSongs();
		const { name, bytes } = await aboutToExport(song, 'song', {
			ticks: { bass: false },
		}).exported();
		const { library, filePicker, fileOpener, editor } = createTestApp();
		await library.load();
		filePicker.choice = fileOf(bytes, name);
		await fileOpener.pick();
		await fileOpener.add();
		await library.open(song.id);
		expect([name, editor.store.getState().song]).toEqual(['Night Bus.chordlark', song]);
	});

	it('hands over nothing when no track is ticked', async () => {
		const ticks = { harmony: false, bass: false, drums: false };
		expect(await aboutToExport(SONG, 'audio', { ticks }).exported()).toBeUndefined();
	});
});

describe.each(EXPORT_FORMATS)('an export as %s', (format) => {
	it.each([
		['full', 'Export failed: storage full'],
		['failed', 'Could not write file'],
	])('reports a %s write, and can be tried again', async (outcome, error) => {
		const { files, state, exported, notice, device } = aboutToExport(SONG, format);
		files.outcome = outcome;
		expect(await exported()).toBeUndefined();
		expect(state()).toMatchObject({ error, isBusy: false, progress: null });
		expect(device.awake).toBe(false);
		files.outcome = 'downloaded';
		const { name } = await exported();
		expect([state().error, notice()]).toEqual([null, `Downloaded ${name}`]);
	});

	it('makes one file when it is started twice', async () => {
		const { exporter, files } = aboutToExport(SONG, format);
		await Promise.all([exporter.start(), exporter.start()]);
		expect(files.shared).toHaveLength(1);
	});
});

describe('while audio is being made', () => {
	it('the band stops, the screen stays awake, and the progress only rises', async () => {
		const { exporter, playback, device } = aboutToExport(SONG, 'audio', { times: 4 });
		const steps = [];
		playback.toggle();
		exporter.store.subscribe(({ progress }) => {
			if (progress !== null) steps.push([progress, device.awake, playback.isPlaying()]);
		});
		await exporter.start();
		const progress = steps.map(([share]) => share);
		expect(steps).toEqual(progress.toSorted().map((share) => [share, true, false]));
		expect([progress[0], progress.at(-1), device.awake]).toEqual([0, 1, false]);
	});

	it('Cancel ends it at once with no file, and the next export is its own', async () => {
		const app = aboutToExport(LONG, 'audio');
		const { exporter, editor, files, device, state } = app;
		const cancelled = exporter.start();
		await partWay(app);
		exporter.cancel();
		expect([state().progress, device.awake, app.notice()]).toEqual([
			null,
			false,
			'Export cancelled',
		]);

		editor.open(SONG);
		await Promise.all([cancelled, exporter.start()]);
		expect(files.shared.map(({ bytes }) => bytes.length < 1e6)).toEqual([true]);
		expect(state()).toMatchObject({ error: null, isBusy: false, progress: null });
	});

	it('a trip to the background does not end it', async () => {
		const app = aboutToExport(SONG, 'audio', { times: 4 });
		const file = app.exported();
		await partWay(app);
		app.device.goToBackground();
		expect((await file).name).toBe('Night Bus.wav');
	});
});
