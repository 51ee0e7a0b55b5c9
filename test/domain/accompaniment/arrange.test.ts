import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { unrulySongs } from '@/test/support/band-rules';
import { songOf, withTune } from '@/test/support/songs';
import { pitchClassesOf } from '@/test/support/theory';
import { arrange, instrumentsOf } from '@domain/accompaniment/arrange';
import { genreBand, GENRES, PATTERNS } from '@domain/accompaniment/patterns/pattern-library';
import { NO_BAND } from '@domain/song/band';
import { endOf, songBeats } from '@domain/song/song';
import { snapToTick } from '@domain/song/ticks';

const [Db, D, F, Ab, Bb] = [1, 2, 5, 8, 10];

const soundingIn = (song, fromBeat, toBeat) =>
	arrange(song, 0, toBeat).filter((note) => snapToTick(endOf(note)) > fromBeat);
const pitched = (notes) => notes.filter((note) => note.track !== 'drums');

describe('chords come out right', () => {
	it('plays bVII in C as Bb', () => {
		const notes = pitched(arrange(songOf('bVII'), 0, 4));
		expect(pitchClassesOf(notes)).toEqual([D, F, Bb]);
		expect(notes.find((note) => note.track === 'bass').pitch).toBe(36 + Bb);
	});

	it('puts Db in a root-and-fifth bass when it follows C on beat 3', () => {
		const song = songOf('C Db |', { band: { ...NO_BAND, bass: 'bossa-nova-bass-root-fifth' } });
		expect(pitchClassesOf(soundingIn(song, 2, 3))).toEqual([Db]);
		expect(pitchClassesOf(soundingIn(song, 3.5, 4))).toEqual([Ab]);
	});

	it('sounds no Bb once Gm7 has moved to Cmaj7, in any pattern', () => {
		const patterns = PATTERNS.filter(
			({ part, timeSig }) => part !== 'drums' && timeSig === '4/4',
		);
		const lingering = patterns.filter(({ id, part }) =>
			['Gm7 | Cmaj7 | Cmaj7', 'Gm7 Cmaj7 | Cmaj7'].some((text) => {
				const song = songOf(text, { band: { ...NO_BAND, [part]: id } });
				return pitchClassesOf(
					soundingIn(song, song.chords[1].startBeat, songBeats(song)),
				).includes(Bb);
			}),
		);
		expect(patterns.length).toBeGreaterThan(80);
		expect(lingering.map(({ id }) => id)).toEqual([]);
	});

	it.each(GENRES)('leaves the drums of $name alone in a rest', ({ id }) => {
		const song = songOf('C | F | N.C. | N.C. | G', { band: genreBand(id, '4/4') });
		expect([...new Set(soundingIn(song, 8, 16).map((note) => note.track))]).toEqual(['drums']);
	});
});

describe('arrange', () => {
	it('gives the same notes for any split into windows as for the whole', () => {
		const cuts = fc.array(
			fc.oneof(
				fc.double({ min: 0, max: 60, noNaN: true }),
				fc.nat(720).map((twelfths) => twelfths / 12),
			),
			{ maxLength: 60, size: 'max' },
		);
		fc.assert(
			fc.property(unrulySongs, cuts, fc.boolean(), (song, beats, afterWrap) => {
				const edges = [
					0,
					...beats.filter((beat) => beat < songBeats(song)),
					songBeats(song),
				].sort((a, b) => a - b);
				// Each window has a copy of its own, as when playback starts there.
				const windows = edges
					.slice(1)
					.flatMap((toBeat, index) =>
						arrange({ ...song }, edges[index], toBeat, afterWrap),
					);
				expect(windows).toEqual(
					arrange(structuredClone(song), 0, songBeats(song), afterWrap),
				);
			}),
			{ seed: 2, numRuns: 100 },
		);
	});

	it('has nothing before the song or after it', () => {
		const song = songOf('C G', { loopOn: true, band: genreBand('bossa-nova', '4/4') });
		expect(arrange(song, -4, 0)).toEqual([]);
		expect(arrange(song, 8, 16)).toEqual([]);
	});

	it('plays the melody as it was recorded', () => {
		const song = withTune(songOf('C', { band: NO_BAND }), [[1.25, 0.5, 72]]);
		expect(arrange(song, 0, 4)).toEqual([
			{
				track: 'melody',
				instrument: 'flute',
				pitch: 72,
				velocity: 100,
				startBeat: 1.25,
				lengthBeats: 0.5,
			},
		]);
	});

	it('plays only the instruments that instrumentsOf names', () => {
		fc.assert(
			fc.property(unrulySongs, (song) => {
				const played = new Set(
					arrange(song, 0, songBeats(song)).map((note) => note.instrument),
				);
				expect(instrumentsOf(song)).toEqual(expect.arrayContaining([...played]));
			}),
			{ seed: 3, numRuns: 50 },
		);
	});
});
