import { describe, expect, it } from 'vitest';
import { createPlayer } from '@/test/support/player';
import { looping, songAt120, songOf, withTune } from '@/test/support/songs';
import { heldChords } from '@domain/accompaniment/auditions/audition';
import { genreBand, genresFor } from '@domain/accompaniment/patterns/pattern-library';
import { range } from '@domain/numbers';
import { NO_BAND } from '@domain/song/band';

const C = [0, 4, 7];
const D_FLAT = [1, 5, 8];

/** Plays one song, and changes to the other with a press, which tops the band up first. */
async function edited(before, after, seconds) {
	const { engine, transport, play, wait } = createPlayer();
	await play({ song: before, source: 'song' });
	wait(seconds);
	transport.topUp();
	transport.update(after);
	transport.topUp();
	wait(3);
	return engine;
}

function overlap(engine, first, second) {
	const chord = (tones) => engine.notesOn('harmony').filter((n) => tones.includes(n.pitch % 12));
	const lastOff = Math.max(...chord(first).map((note) => note.offTime));
	return lastOff - Math.min(...chord(second).map((note) => note.time));
}

describe('an edit to what is sounding', () => {
	it.each(genresFor('4/4'))('never leaves C under Db in $name, round a loop', async ({ id }) => {
		const loopOf = (text) =>
			looping(songOf(text, { tempo: 100, band: genreBand(id, '4/4') }), 0, 1);
		const overlaps = [];
		for (const step of range(0, 28)) {
			const engine = await edited(loopOf('C'), loopOf('Db'), step / 10);
			overlaps.push(overlap(engine, C, D_FLAT));
		}
		expect(Math.max(...overlaps)).toBeGreaterThan(-1);
		expect(Math.max(...overlaps)).toBeLessThan(0.001);
	});

	it('ends a held chord where a new one now cuts in', async () => {
		const [whole, split] = ['C | C', 'C Db | Db'].map((text) => heldChords(songAt120(text)));
		expect(overlap(await edited(whole, split, 0.25), C, D_FLAT)).toBeCloseTo(0);
	});

	const tune = (lengthBeats, tempo = 120) =>
		withTune(songOf('C', { tempo, band: NO_BAND }), [[0, lengthBeats, 72]]);

	it.each([
		{ change: 'a longer note', after: tune(3), end: 3 },
		{ change: 'a shorter note', after: tune(1.5), end: 1.5 },
		{ change: 'a faster tempo', after: tune(2, 240), end: 2 },
		{ change: 'a slower tempo', after: tune(2, 60), end: 2 },
	])('moves a note-off that was already sent, for $change', async ({ after, end }) => {
		const engine = await edited(tune(2), after, 0.4);
		expect(engine.notes.map((note) => [note.beat, note.offBeat])).toEqual([[0, end]]);
	});
});
