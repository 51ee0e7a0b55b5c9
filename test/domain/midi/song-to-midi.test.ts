import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { randomSong } from '@/dev/random-song';
import { unrulySongs } from '@/test/support/band-rules';
import { createPlayer } from '@/test/support/player';
import { readMidi } from '@/test/support/read-midi';
import { formOf } from '@/test/support/song-form';
import { looping, songOf, withTune } from '@/test/support/songs';
import { ALL_KEYS, key } from '@/test/support/theory';
import { INSTRUMENTS } from '@domain/accompaniment/instrument';
import { genreBand } from '@domain/accompaniment/patterns/pattern-library';
import { EXPORT_TRACKS, TRACK_NAMES } from '@domain/midi/export-tracks';
import { songToMidi } from '@domain/midi/song-to-midi';
import { trackContents } from '@domain/export/track-contents';
import { setBand } from '@domain/song/band';
import { temporaryId } from '@domain/song/create-song';
import { setLoopOn } from '@domain/song/loop';
import { songBeats } from '@domain/song/song';
import { scaleNotes } from '@domain/theory/key';

const SONG = withTune(songOf('C | G7/B | N.C. | Bb F'), [[0, 1, 72]]);

const exported = (song, tracks?) => readMidi(songToMidi(song, tracks));
const hexOf = (song) =>
	[...songToMidi(song)]
		.map((byte) => byte.toString(16).padStart(2, '0'))
		.join(' ')
		.toUpperCase();
const conducted = (song, type) => exported(song).tracks[0].eventsOf(type);
const signatureOf = ({ root, scale }) =>
	conducted({ ...SONG, keyRoot: root, scaleType: scale }, 'keySignature')[0];

describe('the file', () => {
	it('is format 1 at 480 ticks, with a named track on its own channel for each part', () => {
		const { header, tracks } = exported(SONG, EXPORT_TRACKS);
		expect(header).toEqual({ format: 1, numTracks: 6, ticksPerBeat: 480 });
		expect(
			tracks.map(({ name, notes }) => [name, ...new Set(notes.map((note) => note.channel))]),
		).toEqual([
			['Test'],
			['Melody', 0],
			['Keys/guitar', 1],
			['Bass', 2],
			['Drums', 9],
			['Chords', 3],
		]);
	});

	it('holds only the chosen tracks, which sound as they did with the others', () => {
		const { tracks } = exported(SONG, ['harmony']);
		expect(tracks.map(({ name }) => name)).toEqual(['Test', 'Keys/guitar']);
		expect(tracks[1].notes).toEqual(exported(SONG).tracks[2].notes);
	});

	it('ends every track on the last bar line', () => {
		const ends = exported(SONG).tracks.map((track) => track.eventsOf('endOfTrack')[0].tick);
		expect(ends).toEqual(Array(5).fill(4 * 1920));
	});

	it('ignores the loop', () => {
		const song = songOf('C F G Am', { band: genreBand('bossa-nova', '4/4') });
		expect(hexOf(looping(song, 0, 2))).toBe(hexOf(song));
	});

	it('holds the largest song whole', () => {
		const { tracks } = exported(randomSong({ seed: 1, bars: 256, notes: 5000 }), EXPORT_TRACKS);
		expect(tracks[1].notes).toHaveLength(5000);
		expect(tracks[5].notes.at(-1).off).toBe(256 * 1920);
	});
});

describe('the first track', () => {
	it.each([
		['4/4', 'FF 58 04 04 02 18 08'],
		['3/4', 'FF 58 04 03 02 18 08'],
		['6/8', 'FF 58 04 06 03 24 08'],
	])('writes %s as %s', (timeSig, bytes) => {
		expect(hexOf(songOf('C', { timeSig }))).toContain(bytes);
	});

	it.each([
		[164, 365_853],
		[120, 500_000],
		[40, 1_500_000],
	])('writes %i BPM as %i microseconds', (tempo, microsecondsPerBeat) => {
		expect(conducted({ ...SONG, tempo }, 'setTempo')).toMatchObject([
			{ tick: 0, microsecondsPerBeat },
		]);
	});

	it.each([
		['C major', 0, 0],
		['F# major', 6, 0],
		['Db major', -5, 0],
		['Eb minor', -6, 1],
		['A dorian', 1, 0],
		['F locrian', -6, 0],
		['A harmonic minor', 0, 1],
		['Ab harmonic minor', -7, 1],
		['C# melodic minor', 4, 1],
	])('signs %s with %i sharps', (name, sharps, scale) => {
		expect(signatureOf(key(name))).toMatchObject({ key: sharps, scale });
	});

	it('signs every mode with the accidentals of its own notes', () => {
		for (const mode of ALL_KEYS.filter(({ scale }) => !scale.includes(' '))) {
			const count = (sign) => scaleNotes(mode).filter((note) => note.endsWith(sign)).length;
			expect(signatureOf(mode).key).toBe(count('#') - count('b'));
		}
	});

	it('never needs more than seven accidentals', () => {
		expect(ALL_KEYS.filter((each) => Math.abs(signatureOf(each).key) > 7)).toEqual([]);
	});

	it('marks each chord by its name', () => {
		const markers = conducted(SONG, 'marker').map(({ tick, text }) => `${text}@${tick}`);
		expect(markers).toEqual(['C@0', 'G7/B@1920', 'Bb@5760', 'F@6720']);
	});

	it('marks each section, ahead of its first chord', () => {
		const markers = conducted(formOf('Verse: C G', 'Chorus: F', 'Verse'), 'marker');
		expect(markers.map(({ tick, text }) => `${text}@${tick / 1920}`).join(' ')).toBe(
			'Verse@0 C@0 G@1 Chorus@2 F@2 Verse@3 C@3 G@4',
		);
	});

	it('keeps a long title in any script', () => {
		const title = '밤 버스 🎵'.repeat(10);
		expect(exported({ ...SONG, title }).tracks[0].name).toBe(title);
	});
});

describe('the parts', () => {
	it('put swung eighths on ticks 0 and 320', () => {
		const { tracks } = exported(songOf('C F G C', { band: genreBand('swing', '4/4') }), [
			'drums',
		]);
		expect(new Set(tracks[1].notes.map((note) => note.on % 480))).toEqual(new Set([0, 320]));
	});

	it('change their program on the bar line where the instrument changes', () => {
		const song = setBand(
			songOf('C F G C'),
			{ fromBar: 1, toBar: 3 },
			{ harmony: 'bossa-nova-keys-nylon' },
			temporaryId,
		);
		const changes = exported(song, ['harmony']).tracks[1].eventsOf('programChange');
		expect(changes.map(({ tick, programNumber }) => [tick, programNumber])).toEqual([
			[0, 0],
			[1920, 24],
			[5760, 0],
		]);
	});

	it('carry their levels as channel volume, and one that is Off only when it is asked for', () => {
		const levels = { melody: 'loud', harmony: 'quiet', bass: 'off', drums: 'normal' };
		const volumes = (tracks?) =>
			exported({ ...SONG, levels }, tracks).tracks.flatMap(({ name, eventsOf }) =>
				eventsOf('controller').map((event) => [name, event.controllerType, event.value]),
			);
		expect(volumes()).toEqual([
			['Melody', 7, 119],
			['Keys/guitar', 7, 67],
			['Drums', 7, 100],
		]);
		expect(volumes(['bass'])).toEqual([['Bass', 7, 100]]);
		expect(exported({ ...SONG, levels }, ['bass']).tracks[1].notes).toEqual(
			exported(SONG, ['bass']).tracks[1].notes,
		);
	});

	it.each([
		['flute', 73],
		['piano', 0],
		['vibes', 11],
		['steel_guitar', 25],
	])('give a melody on the %s program %i', (melodyInstrument, programNumber) => {
		const [, melody] = exported({ ...SONG, melodyInstrument }).tracks;
		expect(melody.eventsOf('programChange')).toMatchObject([{ channel: 0, programNumber }]);
	});

	it('hold each chord plainly on the chords track', () => {
		const { notes } = exported(songOf('C | N.C. | G/B'), ['chords']).tracks[1];
		const heldFrom = (tick) =>
			notes
				.filter(({ on, off }) => on === tick && off === tick + 1920)
				.map(({ pitch }) => pitch)
				.sort();
		expect(notes).toHaveLength(8);
		expect([heldFrom(0), heldFrom(3840)]).toEqual([
			[36, 60, 64, 67],
			[47, 59, 62, 67],
		]);
	});

	it('are left out exactly when the Export screen calls them empty', () => {
		fc.assert(
			fc.property(unrulySongs, (song) => {
				const offered = EXPORT_TRACKS.filter(
					(track) => !trackContents(song, track).isEmpty,
				);
				const written = exported(song, EXPORT_TRACKS).tracks.slice(1);
				expect(written.map(({ name }) => name)).toEqual(
					offered.map((track) => TRACK_NAMES[track]),
				);
			}),
			{ seed: 4, numRuns: 150 },
		);
	});

	it('are exactly the notes that playback sends to the engine', async () => {
		const CHANNELS = { melody: 0, harmony: 1, bass: 2, drums: 9 };
		const tickAt = (beat) => Math.round(beat * 480);
		await fc.assert(
			fc.asyncProperty(unrulySongs, async (song) => {
				const player = createPlayer();
				await player.play({ song: setLoopOn(song, false), source: 'test' });
				player.wait((songBeats(song) * 60) / song.tempo + 1);
				const heard = player.engine.notes.map(
					({ channel, instrument, pitch, velocity, beat, offBeat }) =>
						[
							CHANNELS[channel],
							INSTRUMENTS[instrument].program,
							pitch,
							velocity,
							tickAt(beat),
							tickAt(offBeat),
						].join(),
				);
				const written = exported(song).tracks.flatMap(({ notes, eventsOf }) => {
					const changes = eventsOf('programChange');
					return notes.map(({ channel, pitch, velocity, on, off }) =>
						[
							channel,
							changes.findLast(({ tick }) => tick <= on).programNumber,
							pitch,
							velocity,
							on,
							off,
						].join(),
					);
				});
				expect(written.sort()).toEqual(heard.sort());
			}),
			{ seed: 6, numRuns: 100 },
		);
	});
});
