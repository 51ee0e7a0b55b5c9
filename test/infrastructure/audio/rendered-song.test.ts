import { describe, expect, it } from 'vitest';
import { seededRandom } from '@/dev/seeded-random';
import { withTake } from '@/dev/with-take';
import { loudness } from '@/scripts/samples/loudness';
import { between, peak } from '@/scripts/samples/signal';
import { heardTriad, onsetNear, peakDb } from '@/test/support/audio-measures';
import { renderSong, secondsAt } from '@/test/support/render-audio';
import { songOf } from '@/test/support/songs';
import { arrange } from '@domain/accompaniment/arrange';
import { genreBand, genresFor } from '@domain/accompaniment/patterns/pattern-library';
import { endOf, PARTS, songBeats } from '@domain/song/song';
import { TIME_SIGS } from '@domain/theory/meter';

const SIXTEEN_TRIADS = 'D | A | Bm | G | Em | F# | Bb | Gm | Eb | Cm | Ab | Fm | Db | E | Am | C';
const TUNE = [72, 76, 79, 76, 74, 71, 67, 62].map((pitch, startBeat) => ({
	pitch,
	startBeat,
	lengthBeats: 1,
	velocity: 100,
}));

describe('a song on the real engine and samples', () => {
	it.each(TIME_SIGS)("sounds each bar's chord, without clipping, in %s", async (timeSig) => {
		const song = songOf(SIXTEEN_TRIADS, { timeSig, tempo: 120 });
		const audio = await renderSong(song);
		const heard = song.chords.map((chord) =>
			heardTriad(
				between(audio, secondsAt(song, chord.startBeat), secondsAt(song, endOf(chord))),
			),
		);
		expect(heard).toEqual(song.chords.map(({ root, quality }) => ({ root, quality })));
		expect(peakDb(audio)).toBeLessThan(-1);
	});

	it.each(['pop', 'hip-hop', 'country'])(
		'strikes the %s drums within 2 ms of the grid',
		async (genre) => {
			const song = songOf('C | G', { tempo: 77, band: genreBand(genre, '4/4') });
			const audio = await renderSong(song, { solo: 'drums' });
			const errors = arrange(song, 0, songBeats(song))
				.filter((note) => note.track === 'drums')
				.map((note) => secondsAt(song, note.startBeat))
				.map((due) => Math.abs(onsetNear(audio, due) - due));
			expect(errors.length).toBeGreaterThan(8);
			expect(Math.max(...errors)).toBeLessThan(0.002);
		},
	);

	it.each(['pop', 'rock', 'swing', 'cinematic'])(
		'silences %s within 200 ms of Stop',
		async (genre) => {
			const song = songOf('C | G', { band: genreBand(genre, '4/4'), loopOn: true });
			const audio = await renderSong(song, { stopAt: 2.35 });
			expect(peakDb(between(audio, 2.15, 2.35))).toBeGreaterThan(-30);
			expect(peak(between(audio, 2.55, Infinity))).toBe(0);
		},
	);

	it.each(genresFor('4/4'))(
		'lifts the melody over $name, and still does not clip',
		async ({ id, tempo }) => {
			const chords = songOf('Cmaj7 | G9', { tempo, band: genreBand(id, '4/4') });
			const song = withTake(chords, TUNE, seededRandom(2).newId);
			const melody = loudness(await renderSong(song, { solo: 'melody' }));
			for (const part of PARTS) {
				const lead = melody - loudness(await renderSong(song, { solo: part }));
				expect(lead, part).toBeGreaterThan(3);
			}
			expect(peakDb(await renderSong(song, { metronome: true }))).toBeLessThan(-0.5);
		},
	);
});
