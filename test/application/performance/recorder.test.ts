import { describe, expect, it } from 'vitest';
import { randomSong } from '@/dev/random-song';
import { settle } from '@/test/support/player';
import { fourBars, openRecorder } from '@/test/support/recorder';
import { looping, songAt120, withTune } from '@/test/support/songs';
import { genreBand } from '@domain/accompaniment/patterns/pattern-library';
import { range } from '@domain/numbers';
import { MAX_NOTES } from '@domain/song/song';

describe('recording', () => {
	it('lands taps at -0.05 and 0.97 on 0 and 1, and ignores the rest of the count-in', async () => {
		const { recorder, tap, starts } = await openRecorder();
		recorder.record();
		[-2, -0.05, 0.97].forEach((beat) => tap(beat));
		recorder.stop();
		expect(starts()).toEqual([0, 1]);
	});

	it('lands a tap at 0.65 s on beat 1, at 120 BPM with a 150 ms delay', async () => {
		const { recorder, settings, tap, starts } = await openRecorder();
		settings.change({ recordingDelayMs: 150, quantize: 'off' });
		recorder.record();
		tap((0.65 * 120) / 60);
		recorder.stop();
		expect(starts()).toEqual([1]);
	});

	it('swings the grid with the drums', async () => {
		const { recorder, tap, starts } = await openRecorder(
			songAt120('C7', { band: genreBand('swing', '4/4') }),
		);
		recorder.setQuantize('1/8');
		recorder.record();
		tap(0.55);
		recorder.stop();
		expect(starts()).toEqual([2 / 3]);
	});

	it.each([-0.07, 0, 0.07])(
		'keeps eight even sixteenths over a shuffle, %d of a beat off',
		async (off) => {
			const { recorder, tap, starts } = await openRecorder(
				songAt120('C7', { band: genreBand('blues', '4/4') }),
			);
			recorder.record();
			range(0, 8).forEach((step) => tap(step / 4 + off, 60, 0.1));
			recorder.stop();
			expect(starts().map((beat) => Math.round(beat * 6))).toEqual([0, 2, 3, 4, 6, 8, 9, 10]);
		},
	);

	it('starts each song on the default grid', async () => {
		const { recorder, settings, editor } = await openRecorder();
		settings.change({ quantize: '1/8' });
		recorder.setQuantize('off');
		editor.open({ ...fourBars, id: 'another' });
		expect(recorder.store.getState().quantize).toBe('1/8');
	});

	it("starts from the playhead's bar, and shows each note as it lands", async () => {
		const { recorder, playback, liveKeys, reach } = await openRecorder();
		playback.seek(9);
		recorder.record();
		reach(1);
		liveKeys.press(64);
		expect(recorder.store.getState().take).toMatchObject([
			{ pitch: 64, startBeat: 9, held: true },
		]);
	});

	it('makes a take, its deletion and a cleared melody one undo step each', async () => {
		const { recorder, recordVisit, editor, tap, song } = await openRecorder(
			withTune(fourBars, [[0, 1, 72]]),
		);
		recorder.record();
		range(0, 8).forEach((beat) => tap(beat));
		const counts = [
			recorder.stop,
			recordVisit.deleteLastTake,
			recordVisit.clearMelody,
			editor.undo,
			editor.undo,
			editor.undo,
		].map((step) => {
			step();
			return song().notes.length;
		});
		expect(counts).toEqual([9, 1, 0, 1, 9, 1]);
	});

	it('keeps no empty take', async () => {
		const { recorder, reach, song } = await openRecorder();
		recorder.record();
		reach(40);
		recorder.stop();
		expect(song()).toBe(fourBars);
	});

	it('makes a 16-bar song of a 16-bar tune over four looped bars', async () => {
		const { recorder, engine, tap, song, notice } = await openRecorder(looping(fourBars, 0, 4));
		recorder.record();
		range(0, 16).forEach((bar) => tap(bar * 4));
		expect(engine.notesOn('bass').at(-1)!.beat).toBeGreaterThan(60);
		recorder.stop();
		expect(song()).toMatchObject({ bars: 16, loopEndBeat: 64, loopOn: true });
		expect(song().chords.map((chord) => chord.root)).toEqual(
			range(0, 4).flatMap(() => [0, 7, 9, 5]),
		);
		expect(notice()?.message).toMatch('grew to 16 bars');
	});

	it('wraps in a loop over part of the song, and plays each pass under the next', async () => {
		const { recorder, engine, tap, song, starts } = await openRecorder(looping(fourBars, 1, 2));
		recorder.record();
		tap(1, 60);
		tap(6, 64);
		recorder.stop();
		expect(starts()).toEqual([5, 6]);
		expect(song().bars).toBe(4);
		expect(engine.notesOn('melody').map((note) => note.pitch)).toEqual([60]);
	});

	it('stops with a notice at the end of bar 256', async () => {
		const { recorder, playback, tap, wait, song, notice } = await openRecorder(
			randomSong({ seed: 1, bars: 255, tempo: 120 }),
		);
		playback.seek(254 * 4);
		recorder.record();
		tap(4);
		tap(7.95, 62, 0.01);
		wait(1);
		expect(song()).toMatchObject({ bars: 256, notes: [{ startBeat: 1020 }] });
		expect(notice()?.message).toMatch('up to 256 bars');
	});

	it('stops with a notice at 5,000 notes', async () => {
		const { recorder, liveKeys, tap, song, notice } = await openRecorder(
			randomSong({ seed: 1, bars: 256, notes: MAX_NOTES - 1 }),
		);
		recorder.record();
		tap(0, 48);
		liveKeys.press(50);
		expect(song().notes).toHaveLength(MAX_NOTES);
		expect(notice()?.message).toMatch('up to 5,000 melody notes');
	});

	it.each(['a call', 'backgrounding'])(
		'stores the take at once, held key too, on %s',
		async (cause) => {
			const { recorder, engine, device, storage, liveKeys, reach, song } =
				await openRecorder();
			recorder.record();
			reach(1);
			liveKeys.press(67);
			reach(3);
			if (cause === 'a call') engine.interrupt();
			else device.goToBackground();
			await settle();
			expect(song().notes).toMatchObject([{ pitch: 67, startBeat: 1, lengthBeats: 2 }]);
			expect([...storage.items.values()].join()).toContain(song().takes[0].id);
		},
	);
});

describe('playing along', () => {
	it('counts in, loops a song whose loop is off, and records nothing', async () => {
		const { recorder, engine, transport, tap, song } = await openRecorder();
		recorder.playAlong();
		tap(17);
		expect(engine.notesOn('metronome')).toHaveLength(4);
		expect(transport.position()).toBeCloseTo(1.2);
		recorder.stop();
		expect(song()).toBe(fourBars);
	});

	it('mutes a song that plays on from the Editor, through an edit, until the screen is left', async () => {
		const { recorder, playback, editor, engine, wait } = await openRecorder(
			looping(withTune(fourBars, [[2, 1, 72]]), 0, 1),
		);
		playback.play();
		recorder.setMelodyMuted(true);
		wait(2);
		editor.apply((song) => ({ ...song, title: 'Renamed' }));
		wait(2);
		expect(engine.notesOn('melody')).toEqual([]);
		recorder.stop();
		wait(2);
		expect(engine.notesOn('melody')).toHaveLength(1);
	});

	it('mutes the melody and brings it back without stopping', async () => {
		const { recorder, engine, reach } = await openRecorder(withTune(fourBars, [[2, 1, 72]]));
		recorder.setMelodyMuted(true);
		recorder.playAlong();
		reach(16);
		recorder.setMelodyMuted(false);
		reach(32);
		expect(engine.notesOn('melody').map((note) => note.beat)).toEqual([4 + 16 + 2]);
	});
});
