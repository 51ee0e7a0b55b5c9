import { describe, expect, it } from 'vitest';
import { createPlayer, openPlayer, settle } from '@/test/support/player';
import { songAt120 } from '@/test/support/songs';

const song = songAt120('C');

describe('live keys', () => {
	it('sound at once, several together, with a haptic, until each is let go', async () => {
		const { engine, device, liveKeys } = await openPlayer(song);
		[60, 64, 67].forEach(liveKeys.press);
		expect(engine.notesOn('live').map((note) => note.time)).toEqual([0, 0, 0]);
		expect(device.haptics).toEqual(['key', 'key', 'key']);
		liveKeys.release(64);
		expect(engine.heldNotes().map((note) => note.pitch)).toEqual([60, 67]);
		expect(liveKeys.store.getState().held).toEqual([60, 67]);
	});

	it('leave no voice behind when a held key is struck again', async () => {
		const { engine, liveKeys } = await openPlayer(song);
		liveKeys.press(60);
		liveKeys.press(60);
		liveKeys.release(60);
		expect(engine.notes).toHaveLength(2);
		expect(engine.heldNotes()).toEqual([]);
	});

	it('sound, once the engine has woken, only where a finger is still down', async () => {
		const { engine, liveKeys } = createPlayer();
		[60, 62, 62].forEach(liveKeys.press);
		liveKeys.release(60);
		await settle();
		expect(engine.notes.map((note) => note.pitch)).toEqual([62]);
	});

	it.each(['a call', 'backgrounding', 'leaving the keyboard'])(
		'are let go on %s',
		async (cause) => {
			const { engine, device, liveKeys } = await openPlayer(song);
			const leave = liveKeys.standBy();
			[60, 64].forEach(liveKeys.press);
			if (cause === 'a call') engine.interrupt();
			else if (cause === 'backgrounding') device.goToBackground();
			else leave();
			expect(engine.heldNotes()).toEqual([]);
			expect(liveKeys.store.getState().held).toEqual([]);
		},
	);

	it("play the song's melody instrument, at once after it is changed", async () => {
		const { engine, editor, liveKeys } = await openPlayer(song);
		liveKeys.press(60);
		editor.apply((open) => ({ ...open, melodyInstrument: 'vibes' }));
		await settle();
		liveKeys.press(62);
		liveKeys.sound(64);
		expect(engine.notes.map((note) => note.instrument)).toEqual(['flute', 'vibes', 'vibes']);
	});

	it('end a short note by themselves', async () => {
		const { engine, liveKeys } = await openPlayer(song);
		liveKeys.sound(72);
		expect(engine.notes).toMatchObject([{ pitch: 72, offTime: 0.35 }]);
	});
});
