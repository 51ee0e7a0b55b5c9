import { describe, expect, it } from 'vitest';
import { between, dot } from '@/scripts/samples/signal';
import { difference, heardTriad, mono, peakDb } from '@/test/support/audio-measures';
import { createOfflineEngine, renderSong, secondsAt, solo } from '@/test/support/render-audio';
import { songOf } from '@/test/support/songs';
import { CLICK_PITCH } from '@application/ports/audio-engine';
import { DRUM_NOTES } from '@domain/accompaniment/instrument';
import { genreBand } from '@domain/accompaniment/patterns/pattern-library';
import { frames, peak } from '@domain/audio/waveform';
import { range } from '@domain/numbers';
import { endOf } from '@domain/song/song';
import { TIME_SIGS } from '@domain/theory/meter';

const SIXTEEN_TRIADS = 'D | A | Bm | G | Em | F# | Bb | Gm | Eb | Cm | Ab | Fm | Db | E | Am | C';

describe('a song on the real engine and samples', () => {
	it.each(TIME_SIGS)("sounds each bar's chord, without clipping, in %s", async (timeSig) => {
		const song = songOf(SIXTEEN_TRIADS, { timeSig, tempo: 120 });
		const channels = await renderSong(song);
		const audio = mono(channels);
		const heard = song.chords.map((chord) =>
			heardTriad(
				between(audio, secondsAt(song, chord.startBeat), secondsAt(song, endOf(chord))),
			),
		);
		expect(heard).toEqual(song.chords.map(({ root, quality }) => ({ root, quality })));
		expect(peakDb(...channels)).toBeLessThan(-1);
	});

	it.each(['pop', 'cinematic'])(
		'plays a changed chord over the old one for under 50 ms, anywhere in a %s bar',
		async (genre) => {
			const fields = { tempo: 100, loopOn: true, band: genreBand(genre, '4/4') };
			const [before, after] = ['C', 'Db'].map((text) => songOf(text, fields));
			const press = (transport) => {
				transport.topUp();
				transport.update(after);
			};
			const overlapAt = async (time) => {
				const options = {
					levels: solo('harmony'),
					dry: true,
					during: [[time, press]],
					seconds: time + 1.2,
				};
				const tones = async (...pitchClasses) =>
					mono(
						await renderSong(before, {
							...options,
							only: (pitch) => pitchClasses.includes(pitch % 12),
						}),
					);
				const [old, changed] = await Promise.all([tones(0, 4, 7), tones(1, 5, 8)]);
				return peak(changed) > 0
					? old.findLastIndex(Boolean) - changed.findIndex(Boolean)
					: 0;
			};
			const overlaps = await Promise.all(range(0, 24).map((step) => overlapAt(step / 10)));
			expect(Math.max(...overlaps)).toBeGreaterThan(0);
			expect(Math.max(...overlaps)).toBeLessThan(frames(0.05));
		},
	);
});

describe('a note', () => {
	it.each([
		['melody', 'piano', 72, 'centre', true],
		['live', 'flute', 72, 'centre', true],
		['harmony', 'piano', 60, 'left', true],
		['bass', 'electric_bass', 36, 'centre', false],
		['metronome', null, CLICK_PITCH.pulse, 'centre', false],
		['drums', 'standard_kit', DRUM_NOTES.kick, 'centre', true],
		['drums', 'standard_kit', DRUM_NOTES.snare, 'centre', true],
		['drums', 'standard_kit', DRUM_NOTES.ride, 'right', true],
		['drums', 'standard_kit', DRUM_NOTES.highConga, 'right', true],
	])(
		'on the %s channel (%s, %i) sounds from the %s',
		async (channel, sound, pitch, side, inRoom) => {
			const [heard, direct] = await Promise.all(
				[false, true].map(async (dry) => {
					const { engine, render } = await createOfflineEngine(
						0.3,
						sound ? [sound] : [],
						{ dry },
					);
					if (sound) engine.setInstrument(channel, sound);
					engine.noteOn(channel, pitch, 100, 0);
					return render();
				}),
			);
			const [left, right] = direct.map((audio) => 10 * Math.log10(dot(audio, audio)));
			expect(['left', 'centre', 'right'][1 + Math.sign(Math.trunc((right - left) / 3))]).toBe(
				side,
			);
			expect(peakDb(...difference(heard, direct)) > -60).toBe(inRoom);
		},
	);
});
