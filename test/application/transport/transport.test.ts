import { afterEach, describe, expect, it, vi } from 'vitest';
import { createPlayer, settle } from '@/test/support/player';
import { songAt120 } from '@/test/support/songs';
import { AUDIO_IDLE_MS } from '@application/transport/audio-output';
import { genreBand, patternById } from '@domain/accompaniment/patterns/pattern-library';
import { setLevel } from '@domain/song/levels';

const song = songAt120('C G Am F');
const punkSong = songAt120('C G Am F', { band: genreBand('punk', '4/4') });
const punkGuitar = patternById(genreBand('punk', '4/4').harmony!).instrument;

afterEach(() => vi.useRealTimers());

describe('the transport', () => {
	it('starts its first notes before it tells the screen, when the engine is ready', async () => {
		const { engine, transport, play } = createPlayer();
		await play({ song, source: 'song' });
		transport.stop();
		const notesWhenTold: number[] = [];
		transport.store.subscribe(() => notesWhenTold.push(engine.notes.length));
		transport.play({ song, source: 'jam' });
		expect(notesWhenTold[0]).toBeGreaterThan(0);
	});

	it('starts a lone chord at once, and gives an instrument more time only when it first plays', async () => {
		const { engine, play } = createPlayer();
		const leads = [];
		for (const request of [
			{ song, source: 'chord' },
			{ song, source: 'song' },
			{ song: punkSong, source: 'song' },
			{ song: punkSong, source: 'song' },
		]) {
			const before = engine.notes.length;
			await play(request);
			leads.push(Math.round(1000 * (engine.notes[before].time - engine.now())));
			engine.advance(1);
		}
		expect(leads).toEqual([0, 12, 35, 12]);
	});

	it('replaces what plays, and stops only the source that is named', async () => {
		const { engine, transport, play } = createPlayer();
		const onEnd = vi.fn();
		await play({ song, source: 'song', onEnd });
		await play({ song, source: 'jam' });
		transport.stop('song');
		expect(onEnd.mock.calls).toEqual([['stopped']]);
		expect(engine.stopAlls).toBe(1);
		expect(transport.store.getState().source).toBe('jam');
	});

	it('stays silent when stopped while its instruments load', async () => {
		const { engine, transport, play, wait } = createPlayer();
		const finishLoading = engine.holdLoads();
		await play({ song, source: 'song' });
		expect(transport.store.getState()).toMatchObject({ source: 'song', loading: true });
		transport.stop();
		finishLoading();
		await settle();
		wait(1);
		expect(engine.notes).toEqual([]);
		expect(transport.store.getState()).toMatchObject({ source: null, loading: false });
	});

	it.each(['play', 'update'])(
		'plays only the latest song after a %s during loading',
		async (call) => {
			const { engine, transport, play, wait } = createPlayer();
			const finishLoading = engine.holdLoads();
			await play({ song, source: 'song' });
			if (call === 'play') transport.play({ song: punkSong, source: 'song' });
			else transport.update(punkSong);
			finishLoading();
			await settle();
			wait(1);
			expect(new Set(engine.notesOn('harmony').map((note) => note.instrument))).toEqual(
				new Set([punkGuitar]),
			);
		},
	);

	it('keeps the old band playing until a new one has loaded', async () => {
		const { engine, transport, play, wait } = createPlayer();
		await play({ song, source: 'song' });
		const finishLoading = engine.holdLoads();
		transport.update(punkSong);
		wait(2.5);
		expect(engine.notesOn('harmony').at(-1)!.beat).toBeGreaterThanOrEqual(3.5);
		expect(engine.notesOn('harmony').at(-1)!.instrument).not.toBe(punkGuitar);
		finishLoading();
		await settle();
		wait(2);
		expect(engine.notesOn('harmony').at(-1)!.instrument).toBe(punkGuitar);
		expect(transport.position()).toBeCloseTo(9, 0);
	});

	it('reports an engine that fails, and recovers when it works again', async () => {
		const { engine, transport, play } = createPlayer();
		engine.broken = true;
		await play({ song, source: 'song' });
		expect(transport.store.getState()).toEqual({
			source: null,
			loading: false,
			audioFailed: true,
		});
		engine.broken = false;
		await play({ song, source: 'song' });
		expect(transport.store.getState()).toEqual({
			source: 'song',
			loading: false,
			audioFailed: false,
		});
	});

	it('keeps the screen awake only while it plays', async () => {
		const { device, play, wait } = createPlayer();
		await play({ song, source: 'song' });
		expect(device.awake).toBe(true);
		wait(8.1);
		expect(device.awake).toBe(false);
	});

	it('follows the master volume', () => {
		const { engine, settings } = createPlayer();
		expect(engine.volume).toBe(settings.store.getState().volume);
		settings.change({ volume: 0.25 });
		expect(engine.volume).toBe(0.25);
	});

	it("plays at the song's levels unless the request names others, and follows a change", async () => {
		const { engine, transport, play, wait } = createPlayer();
		const quiet = setLevel(setLevel(song, 'drums', 'quiet'), 'bass', 'loud');
		await play({ song: quiet, source: 'song', levels: { bass: 'off' } });
		wait(1);
		expect(engine.levels).toEqual({ ...quiet.levels, bass: 'off' });
		expect(engine.notesOn('bass')).toEqual([]);

		transport.setLevels({});
		transport.update(setLevel(quiet, 'drums', 'off'));
		wait(3);
		expect(engine.levels).toMatchObject({ bass: 'loud', drums: 'off' });
		expect(engine.notesOn('bass')[0].beat).toBeLessThanOrEqual(3);
		expect(engine.notesOn('drums').at(-1).beat).toBeLessThan(2.5);
		expect(engine.stopAlls).toBe(0);
	});

	it('leaves other apps playing as a finger lands, yet sounds the moment that it lifts', async () => {
		const { engine, transport } = createPlayer();
		transport.prepare(song);
		transport.warmUp();
		await settle();
		expect(engine.active).toBe(false);
		transport.play({ song, source: 'song' });
		expect(engine.notes).not.toEqual([]);
	});

	it('stops a clock that was warmed up for nothing', () => {
		vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
		const { engine, transport } = createPlayer();
		transport.warmUp();
		expect(engine.warm).toBe(true);
		vi.runAllTimers();
		expect(engine.warm).toBe(false);
	});

	it('takes the audio focus on Play, keeps it between touches and hands it back when idle', async () => {
		vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
		const { engine, transport, play } = createPlayer();
		transport.prepare(song);
		await settle();
		expect(engine.active).toBe(false);
		await play({ song, source: 'song' });
		vi.advanceTimersByTime(2 * AUDIO_IDLE_MS);
		transport.stop();
		vi.advanceTimersByTime(AUDIO_IDLE_MS - 1);
		expect(engine.active).toBe(true);
		vi.advanceTimersByTime(1);
		expect(engine.active).toBe(false);
	});
});
