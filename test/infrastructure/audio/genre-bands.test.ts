import { beforeAll, describe, expect, it } from 'vitest';
import { loudness } from '@/scripts/samples/loudness';
import { between, correlation, dot, spectrum } from '@/scripts/samples/signal';
import { difference, heardTriad, mono, onsetNear, peakDb } from '@/test/support/audio-measures';
import { recordingOf, renderSong, secondsAt, solo } from '@/test/support/render-audio';
import { DEFAULT_BANDS, songOf, withTune } from '@/test/support/songs';
import { pitchClassesOf } from '@/test/support/theory';
import { arrangeTrack } from '@domain/accompaniment/arrange';
import { memoise } from '@domain/memoise';
import { endOf, MELODY_INSTRUMENTS, PARTS, songBeats, TRACKS } from '@domain/song/song';
import { KNEE } from '@infrastructure/audio/master-bus';

/** Three equal parts each lie about 5 LU under their band. At 10, one is half as loud as the whole. */
const AUDIBLE_WITHIN_LU = 10;
/** The smallest step of 16-bit sound. */
const SILENCE_DB = -90;
/** Their overtones hide a triad, and a power chord has none, so their own notes are looked for. */
const ELECTRIC_GUITARS = ['clean_guitar', 'driven_guitar'];
const ALL_LOUD = Object.fromEntries(TRACKS.map((track) => [track, 'loud']));
const TUNE = [72, 76, 79, 76, 74, 71, 67, 62, 64, 69].map((pitch, beat) => [beat, 1, pitch]);

const SONGS = DEFAULT_BANDS.map((fields) => songOf('C | G | Am | F', fields));

const wholeBand = memoise((song) => renderSong(song));

describe.each(SONGS)('$title, on the real engine at full volume', (song) => {
	// The bands take turns with the melody's instruments.
	const melodyInstrument = MELODY_INSTRUMENTS[SONGS.indexOf(song) % MELODY_INSTRUMENTS.length];
	const withMelody = { ...withTune(song, TUNE), melodyInstrument };
	const stopAt = secondsAt(song, TUNE.length - 0.5);
	const twoBars = secondsAt(song, songBeats(song) / 2);
	const stop = [stopAt, (transport) => transport.stop()];
	const notesOf = (track, fromBeat, toBeat) => arrangeTrack(song, track, fromBeat, toBeat);
	let band, dry, loud, melody, parts;

	beforeAll(async () => {
		[band, dry, loud, melody, ...parts] = await Promise.all([
			wholeBand(song),
			renderSong(song, { dry: true, seconds: twoBars }),
			renderSong(withMelody, {
				levels: ALL_LOUD,
				metronome: true,
				during: [stop],
				seconds: stopAt + 0.6,
			}),
			renderSong(withMelody, { levels: solo('melody'), seconds: stopAt }),
			...PARTS.map((part) =>
				renderSong(song, {
					levels: solo(part),
					seconds: part === 'harmony' ? undefined : twoBars,
				}),
			),
		]);
		return () => (dry = loud = melody = parts = null);
	});

	it('is even between left and right, and wide, yet whole on one speaker', () => {
		const [left, right] = band;
		expect(Math.abs(10 * Math.log10(dot(left, left) / dot(right, right)))).toBeLessThan(2);
		expect(correlation(left, right)).toBeGreaterThan(0.5);
		expect(correlation(left, right)).toBeLessThan(0.95);
		expect(loudness(...band) - loudness(mono(band))).toBeLessThan(1.5);
	});

	it('has its room 10 to 20 dB under the direct sound', () => {
		const under = loudness(...dry) - loudness(...difference(dry, band));
		expect(under).toBeGreaterThan(10);
		expect(under).toBeLessThan(20);
	});

	it(`has every part audible, and the ${melodyInstrument} melody on top`, () => {
		const levels = parts.map((part) => loudness(...part));
		expect(loudness(...band) - Math.min(...levels)).toBeLessThan(AUDIBLE_WITHIN_LU);
		expect(loudness(...melody) - Math.max(...levels)).toBeGreaterThan(3);
	});

	it('peaks under -0.5 dBFS with everything Loud, and hardly needs the clipper for it', () => {
		expect(peakDb(...loud)).toBeLessThan(-0.5);
		for (const audio of loud) {
			const bent = audio.filter((value) => Math.abs(value) > KNEE);
			expect(bent.length / audio.length).toBeLessThan(0.002);
		}
	});

	it('is silent within 400 ms of Stop', () => {
		const peakIn = (from, to) => peakDb(...loud.map((audio) => between(audio, from, to)));
		expect(peakIn(stopAt - 0.2, stopAt)).toBeGreaterThan(-30);
		expect(peakIn(stopAt + 0.4, stopAt + 0.6)).toBeLessThan(SILENCE_DB);
	});

	it("sounds each bar's chord", () => {
		const during = (audio, span) =>
			between(audio, secondsAt(song, span.startBeat), secondsAt(song, endOf(span)));
		const [whole, harmony] = [band, parts[PARTS.indexOf('harmony')]].map(mono);
		for (const chord of song.chords) {
			const struck = notesOf('harmony', chord.startBeat, chord.startBeat + 2);
			if (ELECTRIC_GUITARS.includes(struck[0]?.instrument)) {
				const found = struck.filter(({ pitch, ...span }) => {
					const powerAt = spectrum(during(harmony, span));
					return powerAt(pitch) > Math.max(powerAt(pitch - 1), powerAt(pitch + 1));
				});
				expect(pitchClassesOf(found)).toEqual(pitchClassesOf(struck));
			} else {
				expect(chord).toMatchObject(heardTriad(during(whole, chord)));
			}
		}
	});

	it('strikes the drums within 2 ms of the grid', async () => {
		const audio = mono(parts[PARTS.indexOf('drums')]);
		const hits = notesOf('drums', 0, songBeats(song) / 2);
		expect(hits.length).toBeGreaterThan(3);
		for (const beat of new Set(hits.map((hit) => hit.startBeat))) {
			const samples = await Promise.all(
				hits.filter((hit) => hit.startBeat === beat).map(recordingOf),
			);
			const due = secondsAt(song, beat);
			expect(Math.abs(onsetNear(audio, due, samples) - due), `beat ${beat}`).toBeLessThan(
				0.002,
			);
		}
	});
});

it('the default bands lie within 3 LU of each other', async () => {
	const levels = await Promise.all(
		SONGS.map(async (song) => loudness(...(await wholeBand(song)))),
	);
	expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(3);
});
