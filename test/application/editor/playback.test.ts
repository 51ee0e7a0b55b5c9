import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { randomSong } from '@/dev/random-song';
import type { StandInEngine } from '@/test/stand-ins/audio-engine';
import { openPlayer } from '@/test/support/player';
import { formOf } from '@/test/support/song-form';
import { looping, songAt120 } from '@/test/support/songs';
import { pitchClassesOf } from '@/test/support/theory';
import { instrumentsOf } from '@domain/accompaniment/arrange';
import { blockAt } from '@domain/song/blocks';
import { temporaryId } from '@domain/song/create-song';
import { deleteBars } from '@domain/song/edits/bar-edits';
import { setChord } from '@domain/song/edits/chord-edits';
import { setLoopOn } from '@domain/song/loop';
import { setTempo } from '@domain/song/tempo';
import { chordOn } from '@domain/theory/chord';

const song = songAt120('C G Am F');
const secondBar = { startBeat: 4, lengthBeats: 4 };
const eMinor = chordOn(4, 'm');
const bassAt = (engine: StandInEngine, beat: number) =>
	engine.notesOn('bass').findLast((note) => note.beat <= beat)!.pitch % 12;

describe('playback', () => {
	it('loads the band when a song opens', async () => {
		const { engine } = await openPlayer(song);
		expect(engine.loaded).toEqual(expect.arrayContaining(instrumentsOf(song)));
	});

	it('plays a changed chord without restarting', async () => {
		const { engine, editor, playback, wait } = await openPlayer(song);
		playback.play();
		wait(1);
		editor.apply((open, newId) => setChord(open, secondBar, eMinor, newId));
		wait(2);
		expect(bassAt(engine, 4)).toBe(4);
		expect(engine.stopAlls).toBe(0);
	});

	it('plays a tried chord until it is dropped, and never stores it', async () => {
		const looped = looping(song, 0, 2);
		const { engine, editor, playback, wait } = await openPlayer(looped);
		playback.play();
		playback.tryOut(setChord(looped, secondBar, eMinor, temporaryId));
		wait(4);
		playback.tryOut(null);
		wait(4);
		expect([bassAt(engine, 4), bassAt(engine, 12)]).toEqual([4, 7]);
		expect(editor.store.getState().song).toBe(looped);
	});

	it('plays a tried chord in the alike sections too', async () => {
		const twice = formOf('Chorus: C G', 'Chorus');
		const { engine, playback, wait } = await openPlayer(twice);
		playback.play();
		playback.tryOut(setChord(twice, secondBar, eMinor, temporaryId));
		wait(8);
		expect([bassAt(engine, 4), bassAt(engine, 12)]).toEqual([4, 4]);
	});

	it('drops a tried song at the next edit, so the band never plays a stale one', async () => {
		const { engine, editor, playback, wait } = await openPlayer(song);
		playback.play();
		playback.tryOut(setChord(song, secondBar, eMinor, temporaryId));
		editor.apply((open, newId) => setChord(open, secondBar, chordOn(2, 'm'), newId));
		wait(3);
		expect(bassAt(engine, 4)).toBe(2);
	});

	it('auditions a chord on the piano without the metronome, and cuts the last audition', async () => {
		const { engine, playback, settings, wait } = await openPlayer(song);
		settings.change({ metronome: true });
		playback.audition(secondBar, chordOn(5, 'maj'));
		wait(0.5);
		playback.audition(secondBar, eMinor);
		expect(pitchClassesOf(engine.heldNotes())).toEqual([4, 7, 11]);
		expect(engine.notes.every((note) => note.instrument === 'piano')).toBe(true);
	});

	it('leaves the band alone when asked for an audition', async () => {
		const { transport, playback } = await openPlayer(song);
		playback.play();
		playback.audition(secondBar, eMinor);
		expect(transport.store.getState().source).toBe('song');
	});

	it('starts clicking as soon as the metronome is switched on', async () => {
		const { engine, playback, settings, wait } = await openPlayer(song);
		playback.play();
		wait(1.25);
		settings.change({ metronome: true });
		wait(1);
		expect(engine.notesOn('metronome').map((note) => note.beat)).toEqual([3, 4]);
	});

	it('starts in the loop when the playhead is outside it', async () => {
		const { playback } = await openPlayer(looping(song, 2, 4));
		playback.play();
		expect(playback.playhead()).toBe(8);
	});

	it('plays from a given beat past the loop to the end, and then joins the loop', async () => {
		const { playback, wait } = await openPlayer(looping(song, 1, 2));
		playback.play(11);
		wait(2.25);
		expect(Math.floor(playback.playhead())).toBe(15);
		wait(2.5);
		expect(Math.floor(playback.playhead())).toBe(4);
		playback.stop();
		expect(playback.playhead()).toBe(0);
	});

	it('plays on from a seek, and returns there on Stop', async () => {
		const { playback, wait } = await openPlayer(song);
		playback.play();
		playback.seek(8);
		wait(1);
		expect(playback.playhead()).toBeCloseTo(10, 0);
		playback.toggle();
		expect(playback.playhead()).toBe(8);
	});

	it('keeps the playhead inside a song that gets shorter', async () => {
		const { engine, editor, playback, wait } = await openPlayer(song);
		playback.seek(12);
		playback.play();
		wait(0.25);
		editor.apply((open, newId) => deleteBars(open, { fromBar: 2, toBar: 4 }, newId));
		wait(0.25);
		expect(playback.playhead()).toBe(4);
		expect(engine.heldNotes()).toEqual([]);
	});

	it.each(['a call', 'backgrounding'])('pauses in silence on %s', async (cause) => {
		const { engine, device, playback, wait } = await openPlayer(song);
		playback.play();
		wait(2.75);
		if (cause === 'a call') engine.interrupt();
		else device.goToBackground();
		wait(2);
		expect(engine).toMatchObject({ stopAlls: 1, active: false });
		expect(playback.playhead()).toBe(5);
	});

	it('leaves no note hanging, doubled or late through random edits, top-ups and stalls', async () => {
		const steps = fc.array(fc.tuple(fc.nat(7), fc.nat(3), fc.nat(20)), {
			minLength: 20,
			maxLength: 40,
		});
		const property = fc.asyncProperty(fc.nat(9999), steps, async (seed, chosen) => {
			const start = looping(randomSong({ seed, bars: 6, notes: 16 }), 0, 2);
			const { engine, editor, transport, playback, wait } = await openPlayer(start);
			playback.play();
			for (const [action, bar, amount] of chosen) {
				const bars = { fromBar: bar, toBar: bar + 1 };
				const actions = [
					() =>
						editor.apply((open, newId) =>
							setChord(open, blockAt(open, bar * 4), chordOn(amount, '7'), newId),
						),
					() => editor.apply((open) => setTempo(open, 40 + amount * 10)),
					() => editor.apply((open) => looping(open, bar, bar + 1)),
					() =>
						editor.apply((open, newId) =>
							bar < open.bars ? deleteBars(open, bars, newId) : open,
						),
					() => engine.advance(amount / 10),
					editor.undo,
					transport.topUp,
					transport.topUp,
				];
				actions[action]();
				wait(amount / 40);
			}
			editor.apply((open) => setLoopOn(open, false));
			wait(40);

			expect(transport.position()).toBeNull();
			expect(engine.heldNotes()).toEqual([]);
			expect(engine.strayOffs).toBe(0);
			const onsets = engine.notes.map(({ channel, pitch, time }) =>
				[channel, pitch, time.toFixed(4)].join(),
			);
			expect(new Set(onsets).size).toBe(onsets.length);
			expect(
				engine.notes.filter(
					(note) => note.sentAt - note.time > 0.04 || note.offTime! < note.time,
				),
			).toEqual([]);
		});
		await fc.assert(property, { seed: 1, numRuns: 100 });
	});

	it('stops when the song is closed', async () => {
		const { editor, transport, playback } = await openPlayer(song);
		playback.play();
		editor.close();
		expect(transport.position()).toBeNull();
	});
});
