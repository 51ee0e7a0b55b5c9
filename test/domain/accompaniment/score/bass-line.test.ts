import fc from 'fast-check';
import { Note } from 'tonal';
import { describe, expect, it } from 'vitest';
import { unrulySongs } from '@/test/support/band-rules';
import { looping, songOf } from '@/test/support/songs';
import { arrangeTrack } from '@domain/accompaniment/arrange';
import { bassLine } from '@domain/accompaniment/score/bass-line';
import { range } from '@domain/numbers';
import { NO_BAND } from '@domain/song/band';
import { songBeats } from '@domain/song/song';
import { bassOf } from '@domain/theory/chord';

const band = { ...NO_BAND, bass: 'ballad-bass-long' };
const pitchesOf = (song) =>
	arrangeTrack(song, 'bass', 0, songBeats(song)).map((note) => note.pitch);
const lineOf = (song) => pitchesOf(song).map(Note.fromMidi).join(' ');
const movesOf = (pitches) => pitches.slice(1).map((pitch, index) => pitch - pitches[index]);

const transposed = (song, by) => ({
	...song,
	chords: song.chords.map((chord) => ({
		...chord,
		root: (chord.root + by) % 12,
		bass: chord.bass === null ? null : (chord.bass + by) % 12,
	})),
});

describe('the bass line', () => {
	it.each([
		['C G Am F', 'C2 G2 A2 F2'],
		['C G/B Am Am F', 'C2 B1 A1 A1 F2'],
		['F7 C7 Bb7 F7', 'F2 C2 Bb1 F2'],
		['Am G/B C', 'A2 B2 C3'],
		['C G/B Am Em/G F C/E Dm G', 'C3 B2 A2 G2 F2 E2 D2 G2'],
	])('of %s is %s', (text, line) => {
		expect(lineOf(songOf(text, { band }))).toBe(line);
	});

	it.each([
		['C G/B Am', [-1, -2]],
		['G7 F7', [-2]],
		['Am G F E', [-2, -2, -1]],
		['C Dm Em F G Am', [2, 2, 1, 2, 2]],
		['C G/B Am Em/G F C/E Dm', [-1, -2, -2, -2, -1, -2]],
	])('keeps the steps of %s in all 12 keys', (text, moves) => {
		const song = songOf(text, { band });
		for (const by of range(0, 12)) {
			expect(movesOf(pitchesOf(transposed(song, by)))).toEqual(moves);
		}
	});

	it.each(['C Am F G/B', 'C F G Am Bdim', 'C Ab Bb'])(
		'steps round the loop of %s in all 12 keys',
		(text) => {
			const song = songOf(text, { band });
			for (const by of range(0, 12)) {
				const pitches = pitchesOf(transposed(looping(song, 0, song.bars), by));
				expect(Math.abs(pitches.at(-1) - pitches[0])).toBeLessThanOrEqual(2);
			}
		},
	);

	it('turns round only once in a scale of two octaves', () => {
		const scale = 'C Bdim Am G F Em Dm ';
		const moves = movesOf(pitchesOf(songOf(`${scale}${scale}C`, { band })));
		expect(moves.filter((move) => Math.abs(move) > 2)).toHaveLength(1);
	});

	it("carries a pattern's other notes with it", () => {
		const song = songOf('C Bb Ab', { band: { ...NO_BAND, bass: 'swing-bass-walking' } });
		expect(lineOf(song)).toBe('C2 E2 G2 A1 Bb1 Bb2 Bb2 F2 G1 Ab1 C2 Eb2 Eb2');
	});

	it("stays on each chord's bass note, between G1 and E3", () => {
		fc.assert(
			fc.property(unrulySongs, (song) => {
				const line = bassLine(song);
				expect(line.map((pitch) => pitch % 12)).toEqual(song.chords.map(bassOf));
				expect(line.filter((pitch) => pitch < 31 || pitch > 52)).toEqual([]);
			}),
			{ seed: 7, numRuns: 100 },
		);
	});
});
