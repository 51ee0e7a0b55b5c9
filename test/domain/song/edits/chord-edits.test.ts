import { randomUUID as newId } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { laneOf } from '@/test/support/song-text';
import { songOf } from '@/test/support/songs';
import { blockAt, neighbours, nextBlock } from '@domain/song/blocks';
import { describeLength } from '@domain/song/chord-lengths';
import {
	appendChord,
	deleteChord,
	setChord,
	setChordLength,
	splitChord,
	writeChart,
} from '@domain/song/edits/chord-edits';
import { setLoop } from '@domain/song/loop';
import { chordOn } from '@domain/theory/chord';

const song = songOf('C G Am F');
const [c, g, am, f] = song.chords;
const dm = chordOn(2, 'm');

describe('chord edits', () => {
	it('replaces a chord in place, and takes the same chord for no edit', () => {
		expect(laneOf(setChord(song, g, dm, newId))).toBe('C Dm Am F');
		expect(setChord(song, g, chordOn(7, 'maj'), newId)).toBe(song);
	});

	it('leaves a rest where a chord is deleted or shortened', () => {
		expect(laneOf(deleteChord(song, g))).toBe('C - Am F');
		expect(laneOf(setChordLength(song, g, 1.5, newId).value)).toBe('C G:1.5 -:2.5 Am F');
	});

	it('lengthens a chord into what follows, and past the end into new bars', () => {
		expect(laneOf(setChordLength(song, c, 10, newId).value)).toBe('C:10 Am:2 F');
		expect(laneOf(setChordLength(song, f, 6, newId).value)).toBe('C G Am F:6 -:2');
	});

	it.each([
		['4/4', 4, 'C:2 C:2'],
		['4/4', 12, 'C:8 C'],
		['4/4', 1, 'C:0.5 C:0.5 -:3'],
		['4/4', 0.5, 'C:0.5 -:3.5'],
		['3/4', 3, 'C:2 C:1'],
		['6/8', 3, 'C:1.5 C:1.5'],
	])('in %s splits %d beats into %s', (timeSig, beats, lane) => {
		const bar = songOf('C', { timeSig });
		const whole = setChordLength(bar, bar.chords[0], beats, newId).value;
		expect(laneOf(splitChord(whole, whole.chords[0], newId))).toBe(lane);
	});

	it('appends into the first empty bar before it adds one', () => {
		expect(laneOf(appendChord(songOf('C | N.C. | N.C.'), dm, newId).value)).toBe('C Dm -');
		expect(laneOf(appendChord(song, dm, newId).value)).toBe('C G Am F Dm');
	});

	it('refuses a chart that runs past bar 256', () => {
		const chart = (bars) => Array(bars).fill({ chord: dm, beats: 4 });
		expect(writeChart(song, 4, chart(255), newId).value.bars).toBe(256);
		expect(writeChart(song, 4, chart(256), newId).message).toBe('A song holds up to 256 bars.');
	});

	it.each([
		[4, '4/4', '1 bar'],
		[0.5, '4/4', '½ beat'],
		[10.5, '4/4', '2 bars, 2½ beats'],
		[4, '3/4', '1 bar, 1 beat'],
		[4.5, '6/8', '1 bar, 3 eighths'],
	])('reads %d beats of %s as %s', (beats, timeSig, words) => {
		expect(describeLength(beats, timeSig)).toBe(words);
	});
});

describe('blocks', () => {
	it('cuts rests at bar lines and ends after the last block', () => {
		const gapped = songOf('C N.C. | N.C.');
		expect(blockAt(gapped, 3)).toEqual({ startBeat: 2, lengthBeats: 2, chord: null });
		expect(nextBlock(gapped, blockAt(gapped, 3))).toEqual({
			startBeat: 4,
			lengthBeats: 4,
			chord: null,
		});
		expect(nextBlock(gapped, blockAt(gapped, 99))).toBeNull();
	});

	it('joins the last chord to the first only in a loop that is on', () => {
		const looped = setLoop({ ...song, loopOn: true }, { fromBar: 1, toBar: 3 });
		expect(neighbours(song, f)).toEqual({ previous: am, next: null });
		expect(neighbours({ ...song, loopOn: true }, c)).toEqual({ previous: f, next: g });
		expect(neighbours(looped, am)).toEqual({ previous: g, next: g });
		expect(neighbours({ ...looped, loopOn: false }, am).next).toBe(f);
	});

	it('gives a lone chord no neighbours', () => {
		const lone = songOf('C');
		expect(neighbours(lone, lone.chords[0])).toEqual({ previous: null, next: null });
	});
});
