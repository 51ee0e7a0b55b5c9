import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { randomSong } from '@/dev/random-song';
import { createPlayer } from '@/test/support/player';
import { looping, songAt120, songOf, withTune } from '@/test/support/songs';
import { pitchClassesOf } from '@/test/support/theory';
import { CLICK_PITCH } from '@application/ports/audio-engine';
import { arrange } from '@domain/accompaniment/arrange';
import { heldChords } from '@domain/accompaniment/auditions/audition';
import { PATTERNS } from '@domain/accompaniment/patterns/pattern-library';
import { range } from '@domain/numbers';
import { NO_BAND } from '@domain/song/band';
import { endOf, songBeats } from '@domain/song/song';

const source = 'song';
const round = (beat: number) => Math.round(beat * 1e6) / 1e6;
/** One melody note on each beat, whose pitch names the beat. */
const countingSong = (chart: string, tempo: number) => {
	const song = songOf(chart, { tempo, band: NO_BAND });
	return withTune(
		song,
		range(0, songBeats(song)).map((beat) => [beat, 1, beat]),
	);
};

describe('the scheduler', () => {
	it('plays exactly the arranged notes of any song, on time, however it is topped up', async () => {
		const timeSigs = fc.constantFrom('4/4', '3/4', '6/8');
		const property = fc.asyncProperty(fc.nat(9999), timeSigs, async (seed, timeSig) => {
			const song = randomSong({ seed, bars: 4, notes: 12, timeSig });
			const { engine, transport, play, wait } = createPlayer();
			await play({ song, source });
			while (transport.position() !== null) {
				wait(0.3);
				transport.topUp();
				wait(0.1);
				transport.update({ ...song });
			}
			const heard = engine.notes.map((note) => [
				note.channel,
				note.pitch,
				note.beat,
				note.offBeat,
			]);
			const written = arrange(song, 0, songBeats(song)).map((note) => [
				note.track,
				note.pitch,
				round(note.startBeat),
				round(Math.min(endOf(note), songBeats(song))),
			]);
			expect(heard).toEqual(written);
			expect(engine.notes.filter((note) => note.sentAt > note.time)).toEqual([]);
			expect(engine.strayOffs).toBe(0);
		});
		await fc.assert(property, { seed: 1, numRuns: 60 });
	});

	it('looks about 100 ms ahead', async () => {
		const { engine, play, wait } = createPlayer();
		await play({ song: songAt120('C G Am F'), source });
		wait(6);
		const furthest = Math.max(...engine.notes.map((note) => note.time - note.sentAt));
		expect(furthest).toBeGreaterThan(0.09);
		expect(furthest).toBeLessThan(0.125);
	});

	it('misses nothing in the several stalls that follow one press, then looks less far again', async () => {
		const { engine, transport, play, wait } = createPlayer();
		await play({ song: countingSong('C G Am F C G', 240), source });
		transport.topUp();
		for (const stall of [0.5, 0.4, 0.6]) {
			engine.advance(stall);
			wait(0.05);
		}
		wait(5);
		expect(engine.notes.map((note) => note.pitch)).toEqual(range(0, 24));
		expect(engine.notes.filter((note) => note.sentAt > note.time)).toEqual([]);
		expect(engine.notes.at(-1).time - engine.notes.at(-1).sentAt).toBeLessThan(0.125);
	});

	it('sounds a held chord when it starts in its middle', async () => {
		const { engine, play } = createPlayer();
		await play({ song: heldChords(songAt120('C G')), source, fromBeat: 6 });
		expect(pitchClassesOf(engine.notes)).toEqual([2, 7, 11]);
	});

	it('stops at toBeat even inside a loop, and lets the last notes ring out', async () => {
		const { engine, transport, play, wait } = createPlayer();
		await play({
			song: looping(countingSong('C G', 120), 0, 2),
			source,
			fromBeat: 2,
			toBeat: 5,
		});
		wait(3);
		expect(engine.notes.map((note) => note.pitch)).toEqual([2, 3, 4]);
		expect(transport.position()).toBeNull();
		expect(engine.stopAlls).toBe(0);
	});
});

describe('the loop', () => {
	it('never sounds bar 12 while looping bar 11 at 110 BPM', async () => {
		const song = looping(countingSong('C '.repeat(12), 110), 10, 11);
		const { engine, play, wait } = createPlayer();
		await play({ song, source, fromBeat: 40 });
		wait(120);
		expect(engine.notes.length).toBeGreaterThan(200);
		expect(engine.notes.map((note) => note.pitch)).toEqual(
			engine.notes.map((_, index) => 40 + (index % 4)),
		);
	});

	it('gives a note that ends at its end one note-off a pass', async () => {
		const song = withTune(songAt120('C G', { band: NO_BAND }), [[3, 1, 60]]);
		const { engine, play, wait } = createPlayer();
		await play({ song: looping(song, 0, 1), source });
		wait(6.5);
		expect(engine.notes.map((note) => note.offBeat)).toEqual([4, 8, 12]);
		expect(engine.strayOffs).toBe(0);
	});

	it('cuts a melody note that overhangs it', async () => {
		const song = withTune(songAt120('C G', { band: NO_BAND }), [[3, 4, 60]]);
		const { engine, play, wait } = createPlayer();
		await play({ song: looping(song, 0, 1), source });
		wait(2.5);
		expect(engine.notes.map((note) => note.offBeat)).toEqual([4]);
	});

	it('ties every pushed pattern over the wrap, in the rhythm of the same bars written out', async () => {
		const pushing = PATTERNS.filter(({ steps }) =>
			steps.some((step) => 'push' in step && step.push),
		);
		expect(pushing.length).toBeGreaterThan(5);
		for (const { id, part, timeSig } of pushing) {
			const options = { timeSig, band: { ...NO_BAND, [part]: id } };
			const songs = [
				looping(songAt120('C Am F G', options), 0, 4),
				songAt120('C Am F G C Am F G', options),
			];
			const wrap = songBeats(songs[0]);
			const [looped, writtenOut] = await Promise.all(
				songs.map(async (song) => {
					const { engine, play, wait } = createPlayer();
					await play({ song, source });
					wait(12);
					const nearWrap = engine.notes.filter((note) => Math.abs(note.beat - wrap) <= 1);
					const tied = nearWrap.filter(
						(note) => note.beat < wrap && note.offBeat! > wrap,
					);
					const struck = nearWrap.filter((note) => note.beat === wrap);
					return { id, tied: tied.length > 0, struck: struck.length > 0 };
				}),
			);
			expect(looped).toEqual(writtenOut);
		}
	});

	it('drifts under 1 ms in 1,000 passes', async () => {
		const song = withTune(songOf('C', { tempo: 233, band: NO_BAND }), [[0, 1, 60]]);
		const { engine, play, wait } = createPlayer();
		await play({ song: looping(song, 0, 1), source });
		const passes = (1000 * 4 * 60) / 233;
		wait(passes + 0.1);
		expect(Math.abs(engine.notes[1000].time - engine.notes[0].time - passes)).toBeLessThan(
			0.001,
		);
	});

	it('is still in a 1 s loop after a 1.5 s stall, in time and with no burst', async () => {
		const { engine, transport, play, wait } = createPlayer();
		await play({ song: looping(countingSong('C G Am', 240), 1, 2), source, fromBeat: 4 });
		wait(0.3);
		engine.advance(1.5);
		wait(1);
		expect(engine.notes.map((note) => [note.beat, note.pitch])).toEqual([
			[0, 4],
			[1, 5],
			[8, 4],
			[9, 5],
			[10, 6],
			[11, 7],
		]);
		expect(Math.floor(transport.position()!)).toBe(7);
	});

	it('finishes the bar, then goes to a loop that was moved behind the playhead', async () => {
		const song = countingSong('C G Am F', 120);
		const { engine, transport, play, wait } = createPlayer();
		await play({ song, source, fromBeat: 8 });
		wait(0.75);
		transport.update(looping(song, 0, 1));
		wait(3.5);
		expect(engine.notes.map((note) => note.pitch)).toEqual([8, 9, 10, 11, 0, 1, 2, 3, 0]);
	});

	it('plays on when it is switched off, though the wrap was already scheduled', async () => {
		const song = countingSong('C G', 120);
		const { engine, transport, play, wait } = createPlayer();
		await play({ song: looping(song, 0, 1), source });
		wait(1.6);
		transport.topUp();
		transport.update(song);
		wait(3);
		expect(engine.notes.map((note) => note.pitch)).toEqual(range(0, 8));
	});
});

describe('a change of tempo', () => {
	it('takes effect at the next beat, even one inside the look-ahead', async () => {
		const song = countingSong('C G', 60);
		const { engine, transport, play, wait } = createPlayer();
		await play({ song, source });
		wait(1.975);
		transport.update({ ...song, tempo: 120 });
		wait(1.2);
		expect(engine.notes.map((note) => round(note.time - engine.notes[0].time))).toEqual([
			0, 1, 2, 2.5, 3,
		]);
		expect(engine.tempos.map(({ tempo, beat }) => [tempo, round(beat)])).toEqual([
			[60, 0],
			[120, 2],
		]);
	});

	it('plays each step exactly once through a sweep from 40 to 240', async () => {
		const song = songOf('C G Am F C G Am F', { tempo: 40 });
		const { engine, transport, play, wait } = createPlayer();
		await play({ song, source });
		for (const tempo of range(41, 241)) {
			wait(0.05);
			transport.update({ ...song, tempo });
		}
		wait(8);
		expect(engine.notes.map((note) => [note.channel, note.pitch, note.beat])).toEqual(
			arrange(song, 0, 32).map((note) => [note.track, note.pitch, round(note.startBeat)]),
		);
		expect(engine.heldNotes()).toEqual([]);
	});
});

describe('an edit', () => {
	it('replaces a held chord within the look-ahead', async () => {
		const { engine, transport, play, wait } = createPlayer();
		await play({ song: heldChords(songAt120('C G')), source });
		wait(0.5);
		transport.update(heldChords(songAt120('Dm G')));
		expect(pitchClassesOf(engine.heldNotes())).toEqual([2, 5, 9]);
		expect(engine.heldNotes()[0].time).toBeLessThan(0.65);
		expect(engine.stopAlls).toBe(0);
	});

	it('withdraws what a top-up had scheduled, and schedules as far again', async () => {
		const { engine, transport, play, wait } = createPlayer();
		await play({ song: heldChords(songAt120('C G')), source });
		wait(1.5);
		transport.topUp();
		const secondBar = () => pitchClassesOf(engine.notes.filter((note) => note.beat === 4));
		expect(secondBar()).toEqual([2, 7, 11]);
		transport.update(heldChords(songAt120('C F')));
		expect(secondBar()).toEqual([0, 5, 9]);
	});
});

describe('the metronome', () => {
	const { downbeat, pulse } = CLICK_PITCH;

	it('counts in one bar while the playhead waits, though it is switched off', async () => {
		const { engine, transport, play, wait } = createPlayer();
		await play({ song: songAt120('C G'), source, fromBeat: 4, countIn: true, metronome: true });
		wait(1.8);
		expect(transport.position()).toBe(4);
		expect(engine.notes).toEqual(engine.notesOn('metronome'));
		wait(2);
		expect(engine.notesOn('metronome').map((note) => note.pitch)).toEqual([
			downbeat,
			pulse,
			pulse,
			pulse,
		]);
		expect(engine.notesOn('bass')[0]).toMatchObject({ beat: 4, pitch: 43 });
	});

	it('marks the two pulses of 6/8', async () => {
		const { engine, settings, play, wait } = createPlayer();
		settings.change({ metronome: true });
		await play({
			song: songAt120('C', { timeSig: '6/8' }),
			source,
			countIn: true,
			metronome: true,
		});
		wait(4);
		expect(engine.notesOn('metronome').map((note) => [note.beat, note.pitch])).toEqual([
			[0, downbeat],
			[1.5, pulse],
			[3, downbeat],
			[4.5, pulse],
		]);
	});
});
