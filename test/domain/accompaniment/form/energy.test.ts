import { Note } from 'tonal';
import { describe, expect, it } from 'vitest';
import { songOf } from '@/test/support/songs';
import { arrange, arrangeTrack } from '@domain/accompaniment/arrange';
import { DRUM_NOTES } from '@domain/accompaniment/instrument';
import { defaultBand, PATTERNS } from '@domain/accompaniment/patterns/pattern-library';
import { ENERGIES, songBeats } from '@domain/song/song';

const playedAt = (energy, text, fields = {}) =>
	songOf(text, { ...fields, sections: [{ name: 'Verse', bars: 2, energy }] });

const drumsOf = (song) => {
	const struck = arrangeTrack(song, 'drums', 0, 8).map(({ pitch }) => pitch);
	return Object.keys(DRUM_NOTES).filter((drum) => struck.includes(DRUM_NOTES[drum]));
};

const firstChord = (energy, symbol) =>
	arrangeTrack(playedAt(energy, `${symbol} ${symbol}`), 'harmony', 0, 0.5)
		.map(({ pitch }) => pitch)
		.sort((a, b) => a - b)
		.map(Note.fromMidi)
		.join(' ');

describe("a section's energy", () => {
	it('leaves a steady band as it is written', () => {
		expect(arrange(playedAt('steady', 'C G7'), 0, 8)).toEqual(arrange(songOf('C G7'), 0, 8));
	});

	it('moves the pop drummer to the rim, or to the ride and tambourine', () => {
		expect(ENERGIES.map((energy) => drumsOf(playedAt(energy, 'C G')))).toEqual([
			['kick', 'rim', 'hat'],
			['kick', 'snare', 'hat', 'openHat'],
			['kick', 'snare', 'openHat', 'ride', 'tambourine'],
		]);
	});

	it("takes a ballad's rim to the snare, but leaves a bossa nova's clave on it", () => {
		const big = (drums) =>
			drumsOf(playedAt('big', 'C G', { band: { ...defaultBand('4/4'), drums } }));
		expect(big('ballad-drums-side-stick')).toContain('snare');
		expect(big('bossa-nova-drums-clave')).toEqual(['kick', 'rim', 'ride']);
	});

	it.each([
		['C', 'C3 E4 G4', 'C3 C4 E4 G4', 'C3 C4 E4 G4 C5'],
		['Cmaj7', 'C3 E4 G4 B4', 'C3 C4 E4 G4 B4', 'C3 C4 E4 G4 B4 E5'],
	])('thins %s out or fills it in', (symbol, ...voicings) => {
		expect(ENERGIES.map((energy) => firstChord(energy, symbol))).toEqual(voicings);
	});

	it('changes what every drum and harmony pattern plays, to less and to more', () => {
		const unmoved = PATTERNS.filter(({ id, part, timeSig }) => {
			if (part === 'bass') return false;
			const band = { ...defaultBand(timeSig), [part]: id };
			const [soft, steady, big] = ENERGIES.map((energy) => {
				const song = playedAt(energy, 'C G', { timeSig, band });
				const notes = arrangeTrack(song, part, 0, songBeats(song));
				return notes.map(({ pitch, startBeat }) => `${pitch}@${startBeat}`).sort();
			});
			const grows = soft.length <= steady.length && steady.length <= big.length;
			return !grows || [soft, big].some((notes) => notes.join() === steady.join());
		});
		expect(unmoved.map(({ id }) => id)).toEqual([]);
	});
});

it('starts a two-bar pattern afresh in a section that begins on an odd bar', () => {
	const sections = [
		{ name: 'Verse', bars: 3 },
		{ name: 'Verse', bars: 3, repeats: 0 },
	];
	const song = songOf('C F G C F G', { sections });
	const rhythmFrom = (beat) =>
		arrangeTrack(song, 'bass', beat, beat + 12).map(({ startBeat }) => startBeat - beat);
	expect(rhythmFrom(12)).toEqual(rhythmFrom(0));
});
