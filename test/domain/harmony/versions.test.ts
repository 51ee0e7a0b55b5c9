import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { randomSong } from '@/dev/random-song';
import { unrulySongs } from '@/test/support/band-rules';
import { laneOf, symbolsOf } from '@/test/support/song-text';
import { looping, songIn, withTune } from '@/test/support/songs';
import { exposedNotes, rubbingNotes } from '@domain/harmony/melody-fit';
import { versionSpan } from '@domain/harmony/trial';
import { songVersions } from '@domain/harmony/versions/versions';
import { replaceChords } from '@domain/song/edits/chord-edits';
import { keyOf } from '@domain/song/song';
import { chordPitchClasses, sameChord } from '@domain/theory/chord';
import { inScale, keyName } from '@domain/theory/key';

const restyled = (song, scope = 'song') =>
	songVersions(song, versionSpan(song, scope)).map(({ name, changes }) => ({
		name,
		changes,
		song: replaceChords(song, changes),
	}));

const lanes = (song, scope = 'song') =>
	Object.fromEntries(
		restyled(song, scope).map((version) => [version.name, laneOf(version.song)]),
	);

describe('whole-song versions', () => {
	it('restyles C G Am F three ways, and shows no Simpler', () => {
		expect(lanes(songIn('C', 'C G Am F'))).toEqual({
			Richer: 'Cadd9 Gadd9 Am7 Fadd9',
			Jazzier: 'Cmaj7 E7 Am7 Fmaj7',
			Darker: 'C Gm Ab Fm',
		});
	});

	it('makes rich chords into triads', () => {
		expect(lanes(songIn('C', 'Cmaj9 G13 Am7 Fmaj7')).Simpler).toBe('C G Am F');
		expect(lanes(songIn('C', 'C/E Dm11 G7sus4 G7#5')).Simpler).toBe('C Dm G G');
	});

	it('keeps Richer inside D dorian', () => {
		expect(lanes(songIn('D dorian', 'Dm G Em Am C')).Richer).toBe('Dm7 Gadd9 Em7 Am7 Cadd9');
	});

	it('takes a tritone sub only where it falls a semitone', () => {
		expect(lanes(songIn('C', 'C G C')).Jazzier).toBe('Cmaj7 Db7 Cmaj7');
		expect(lanes(songIn('C', 'C G F')).Jazzier).toBe('Cmaj7 G7 Fmaj7');
	});

	it("leaves the song's own secondary dominant its target", () => {
		expect(lanes(withTune(songIn('C', 'C E7 Am F'), [[4, 4, 71]])).Darker).toBe('C E7 Am Fm');
	});

	it('has nothing darker for a minor key', () => {
		expect(lanes(songIn('A minor', 'Am F C G'))).not.toHaveProperty('Darker');
	});

	it('changes only the loop when asked', () => {
		expect(lanes(looping(songIn('C', 'C G Am F'), 1, 3), 'loop').Richer).toBe('C Gadd9 Am7 F');
	});

	it('keeps a chord in every repeat when the melody needs it in one', () => {
		const song = withTune(songIn('C', 'C G Am F C G Am F'), [[20, 4, 71]]);
		expect(lanes(song).Darker).toBe('C G Ab Fm C G Ab Fm');
	});
});

describe('every version', () => {
	const tonalSongs = fc
		.noBias(fc.nat())
		.map((seed) => randomSong({ seed, bars: 4 + (seed % 5), notes: seed % 12 }));

	it('keeps the rhythm and the close, resolves its new dominants and adds no clash', () => {
		fc.assert(
			fc.property(fc.oneof(tonalSongs, unrulySongs), (song) => {
				const key = keyOf(song);
				for (const {
					name,
					changes,
					song: { chords },
				} of restyled(song)) {
					expect(changes.size).toBeGreaterThan(0);
					expect(chords.at(-1).root).toBe(song.chords.at(-1).root);
					song.chords.forEach((old, index) => {
						const chord = chords[index];
						const rubs = (one) => rubbingNotes(one, exposedNotes(song, old), key);
						const outside = (one) =>
							chordPitchClasses(one).filter((note) => !inScale(note, key));
						expect(chord).toMatchObject({
							startBeat: old.startBeat,
							lengthBeats: old.lengthBeats,
						});
						expect(changes.has(old.id)).toBe(!sameChord(chord, old));
						expect(rubs(old)).toEqual(expect.arrayContaining(rubs(chord)));
						if (name === 'Richer')
							expect(outside(old)).toEqual(expect.arrayContaining(outside(chord)));
						if (name === 'Jazzier' && chord.root !== old.root) {
							const isTritoneSub = Math.abs(chord.root - old.root) === 6;
							expect(isTritoneSub ? [1, 7] : [7]).toContain(
								(chord.root - chords[index + 1].root + 12) % 12,
							);
						}
					});
				}
			}),
			{ seed: 4, numRuns: 200 },
		);
	});

	it('treats a repeated passage alike, whatever follows it', () => {
		fc.assert(
			fc.property(tonalSongs, (source) => {
				const symbols = symbolsOf(source, source.chords);
				const [verse, bridge] = [symbols.slice(0, 4), symbols.slice(4)];
				const song = songIn(
					keyName(keyOf(source)),
					[...verse, ...verse, ...bridge, ...verse].join(' '),
				);
				for (const version of restyled(song)) {
					const lane = laneOf(version.song).split(' ');
					expect(lane.slice(4, 8)).toEqual(lane.slice(0, 4));
					expect(lane.slice(-4)).toEqual(lane.slice(0, 4));
				}
			}),
			{ seed: 4, numRuns: 60 },
		);
	});
});
