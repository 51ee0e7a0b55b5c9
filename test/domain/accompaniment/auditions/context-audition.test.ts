import fc from 'fast-check';
import { expect, it } from 'vitest';
import { unrulySongs } from '@/test/support/band-rules';
import { symbolsOf, tuneOf } from '@/test/support/song-text';
import { songOf, withTune } from '@/test/support/songs';
import { contextAudition } from '@domain/accompaniment/auditions/context-audition';
import { chordAt } from '@domain/song/blocks';
import { endOf, songBeats } from '@domain/song/song';

const Db7 = { root: 1, quality: '7', bass: null };

function heard(song, index) {
	const { chords } = contextAudition(song, song.chords[index], Db7).song;
	return symbolsOf(song, chords)
		.map((symbol, at) => `${symbol}:${chords[at].lengthBeats}`)
		.join(' ');
}

it.each([
	['C G Am F', 100, 1, 'C:2 Db7:4 Am:3'],
	['C G Am F', 40, 1, 'C:0.5 Db7:4 Am:1'],
	['C G Am F', 240, 1, 'C:4 Db7:4 Am:4'],
	['C G Am F', 100, 0, 'Db7:4 G:3'],
	['C G Am F', 100, 3, 'Am:2 Db7:4'],
	['C | N.C. | G | N.C. | Am', 100, 1, 'C:2 Db7:4 Am:3'],
	['C', 100, 0, 'Db7:4'],
])('%s at %d BPM, chord %d, plays %s', (text, tempo, index, expected) => {
	expect(heard(songOf(text, { tempo }), index)).toBe(expected);
});

it("joins a loop's last chord to its first, both ways", () => {
	const song = songOf('C G Am F', { loopOn: true });
	expect([heard(song, 0), heard(song, 3)]).toEqual(['F:2 Db7:4 G:3', 'Am:2 Db7:4 C:3']);
});

it("brings each chord's own melody, also round the loop's end", () => {
	const song = withTune(songOf('C G', { loopOn: true }), [
		[0, 1, 60],
		[1, 3, 64],
		[4, 2, 71],
	]);
	expect(tuneOf(contextAudition(song, song.chords[1], Db7).song)).toEqual([
		[2, 2, 64],
		[4, 2, 71],
		[8, 1, 60],
		[9, 2, 64],
	]);
});

it('reaches the tried chord within 1.5 s and leaves no gap, in any song', () => {
	fc.assert(
		fc.property(unrulySongs, (original) => {
			for (const chord of original.chords) {
				const { song, fromBeat, chordBeat, toBeat } = contextAudition(original, chord, Db7);
				const seconds = (beat) => ((beat - fromBeat) * 60) / song.tempo;
				expect(seconds(chordBeat)).toBeLessThan(1.4);
				expect(seconds(toBeat)).toBeLessThan(10);
				expect(chordAt(song, chordBeat)).toMatchObject(Db7);
				expect([fromBeat, ...song.chords.map(endOf)]).toEqual([
					...song.chords.map(({ startBeat }) => startBeat),
					toBeat,
				]);
				expect(toBeat).toBeLessThanOrEqual(songBeats(song));
			}
		}),
		{ seed: 4, numRuns: 80 },
	);
});
