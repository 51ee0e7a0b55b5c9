import { randomUUID as newId } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { withTake } from '@/dev/with-take';
import { laneOf, tuneOf } from '@/test/support/song-text';
import { songOf } from '@/test/support/songs';
import { decodeSong, encodeSong } from '@application/storage/song-format';
import { bandsOf, setBand } from '@domain/song/band';
import { cycleTo, deleteBars, insertBars, repeatBars } from '@domain/song/edits/bar-edits';
import { setChordLength } from '@domain/song/edits/chord-edits';
import { setScale, transposeSong } from '@domain/song/edits/key-edits';
import { loopBars, moveLoopEdge, setLoop } from '@domain/song/loop';

const bars = (fromBar, toBar) => ({ fromBar, toBar });
const note = (startBeat, lengthBeats, pitch) => ({ startBeat, lengthBeats, pitch, velocity: 100 });
const drummed = (song) =>
	bandsOf(song)
		.map(({ drums }) => (drums ? 'x' : '.'))
		.join('');

// The drums rest in bar 2, whose note hangs over into bar 3.
const song = setBand(
	withTake(songOf('C G Am F'), [note(0, 1, 60), note(7, 2, 62), note(12, 1, 65)], newId),
	bars(1, 2),
	{ drums: null },
	newId,
);

describe('song form', () => {
	it('inserts empty bars that carry on with the band before them', () => {
		const { value } = insertBars(song, 2, 1, newId);
		expect(laneOf(value)).toBe('C G - Am F');
		expect(drummed(value)).toBe('x..xx');
		expect(tuneOf(value).join(' ')).toBe('0,1,60 7,1,62 12,1,62 16,1,65');
	});

	it('splits a long chord round the inserted bar', () => {
		const held = setChordLength(song, song.chords[0], 8, newId).value;
		expect(laneOf(insertBars(held, 1, 1, newId).value)).toBe('C - C Am F');
	});

	it.each([
		['repeated', (held) => repeatBars(held, bars(0, 2), 2, newId), '7,1,67 15,5,67'],
		['followed by an empty bar', (held) => insertBars(held, 2, 1, newId), '7,1,67 12,4,67'],
		['deleted', (held) => deleteBars(held, bars(0, 2), newId), '0,4,67'],
	])('keeps a note held through bar 3 when bars 1–2 are %s', (_, edit, heard) => {
		const held = withTake(songOf('C G Am F'), [note(7, 5, 67)], newId);
		expect(tuneOf(edit(held).value).join(' ')).toBe(heard);
	});

	it('joins what an inserted bar had cut once it is deleted, but not what was struck twice', () => {
		const held = setChordLength(songOf('C G Am Am'), songOf('C').chords[0], 8, newId).value;
		const tune = [
			note(3, 2, 60),
			note(3, 1, 64),
			note(4, 1, 64),
			note(7, 1, 67),
			note(8, 1, 67),
		];
		const whole = withTake(held, tune, newId);
		for (const bar of [1, 2]) {
			const parted = insertBars(whole, bar, 1, newId).value;
			const { value } = deleteBars(parted, bars(bar, bar + 1), newId);
			expect([laneOf(value), tuneOf(value)]).toEqual(['C:8 Am Am', tuneOf(whole)]);
		}
	});

	it('refuses to cut a note in two when the song holds all the notes that it can', () => {
		const crowd = Array.from({ length: 4997 }, (_, index) => note(0, 1, 30 + (index % 20)));
		expect(insertBars(withTake(song, crowd, newId), 2, 1, newId).message).toBe(
			'A song holds up to 5,000 melody notes.',
		);
	});

	it('deletes bars with their melody and band, but never the last bar', () => {
		const { value } = deleteBars(song, bars(1, 2), newId);
		expect([laneOf(value), drummed(value), value.takes[0].noteCount]).toEqual([
			'C Am F',
			'xxx',
			3,
		]);
		expect(tuneOf(value).join(' ')).toBe('0,1,60 4,1,62 8,1,65');
		expect(deleteBars(song, bars(0, 4), newId).message).toBe('A song needs at least one bar.');
	});

	it.each([
		[2, 'C G C G Am F', 'x.x.xx', '0,1,60 7,1,62 8,1,60 15,2,62 20,1,65'],
		[4, 'C G Am F C G', 'x.xxx.', '0,1,60 7,2,62 12,1,65 16,1,60 23,1,62'],
	])('repeats bars 1–2 after bar %d with their melody and band', (atBar, lane, drums, tune) => {
		const { value } = repeatBars(song, bars(0, 2), atBar, newId);
		expect([laneOf(value), drummed(value), tuneOf(value).join(' ')]).toEqual([
			lane,
			drums,
			tune,
		]);
	});

	it('refuses any number of bars past the limit without making them', () => {
		expect(insertBars(song, 0, 1e12, newId).message).toBe('A song holds up to 256 bars.');
	});

	it('refuses a repeat past either limit', () => {
		const long = cycleTo(song, 255, newId);
		expect(repeatBars(long, bars(0, 2), 2, newId).message).toBe('A song holds up to 256 bars.');
		const crowd = Array.from({ length: 2600 }, (_, index) =>
			note((index % 128) / 8, 0.125, 70 + (index >> 7)),
		);
		expect(repeatBars(withTake(song, crowd, newId), bars(0, 4), 4, newId).message).toBe(
			'A song holds up to 5,000 melody notes.',
		);
	});

	it('brings chords and band round again, without the melody', () => {
		const grown = cycleTo(song, 10, newId);
		expect([laneOf(grown), drummed(grown)]).toEqual(['C G Am F C G Am F C G', 'x.xxx.xxx.']);
		expect(grown.notes).toEqual(song.notes);
	});
});

describe('the loop', () => {
	const looped = setLoop(song, bars(1, 3));

	it.each([
		['grows with the whole song', insertBars(song, 4, 2, newId), bars(0, 6)],
		['shrinks with the whole song', deleteBars(song, bars(0, 1), newId), bars(0, 3)],
		['moves with its bars', insertBars(looped, 1, 2, newId), bars(3, 5)],
		['takes in bars put inside it', insertBars(looped, 2, 1, newId), bars(1, 4)],
		['leaves out bars put after it', insertBars(looped, 3, 1, newId), bars(1, 3)],
		['keeps what is left of it', deleteBars(looped, bars(0, 2), newId), bars(0, 1)],
		[
			'holds the song once its bars are gone',
			deleteBars(looped, bars(1, 3), newId),
			bars(0, 2),
		],
	])('%s', (_name, edited, expected) => {
		expect(loopBars(edited.value)).toEqual(expected);
	});

	it('snaps to bar lines and keeps a bar when one end crosses the other', () => {
		expect(loopBars(moveLoopEdge(looped, 'toBar', 3.6))).toEqual(bars(1, 4));
		expect(loopBars(moveLoopEdge(looped, 'toBar', -2))).toEqual(bars(1, 2));
		expect(loopBars(moveLoopEdge(looped, 'fromBar', 9))).toEqual(bars(2, 3));
	});
});

describe('key and scale', () => {
	it('moves chords, slash basses and melody together, the shorter way', () => {
		const moved = transposeSong(withTake(songOf('C G/B Am F'), [note(0, 1, 60)], newId), 9);
		expect([laneOf(moved), moved.notes[0].pitch]).toEqual(['A E/G# F#m D', 57]);
	});

	it('ends on the same pitches through F, G and C, even if the song is stored between them', () => {
		const stored = (moved) => decodeSong(moved.id, encodeSong(moved)).song;
		const toured = [5, 7, 0].reduce((moved, root) => stored(transposeSong(moved, root)), song);
		expect(toured).toEqual(song);
	});

	it('moves a tune by a semitone to either neighbour of the key that it was written in', () => {
		for (let root = 0; root < 12; root++) {
			const written = withTake(transposeSong(songOf('C'), root), [note(0, 1, 70)], newId);
			const pitchIn = (key) => transposeSong(written, key % 12).notes[0].pitch;
			expect([pitchIn(root + 11), pitchIn(root + 1)]).toEqual([69, 71]);
		}
	});

	it('changes the scale and nothing else', () => {
		expect(setScale(song, 'dorian')).toEqual({ ...song, scaleType: 'dorian' });
	});
});
