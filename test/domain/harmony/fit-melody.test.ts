import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { randomSong } from '@/dev/random-song';
import { formOf, lettersOf, linesOf } from '@/test/support/song-form';
import { songIn, songOf, withTune } from '@/test/support/songs';
import { ODE_TO_JOY, typedTune } from '@/test/support/tunes';
import { lanesOf, restylings } from '@/test/support/versions';
import { exposedNotes, rubbingNotes } from '@domain/harmony/melody-fit';
import { firstTrial, triedSong } from '@domain/harmony/trial';
import { tuneKey } from '@domain/harmony/tune/song-tune';
import { FIT_MY_MELODY, songVersions } from '@domain/harmony/versions/versions';
import { range } from '@domain/numbers';
import { keepAlike } from '@domain/song/sections/keep-alike';
import { allBars, keyOf, spanOfBar } from '@domain/song/song';
import { chordsIn } from '@domain/song/spans';
import { TIME_SIGS } from '@domain/theory/meter';

const rests = (bars) => 'N.C. '.repeat(bars);
const fitsOf = (song) => restylings(song).filter(({ name }) => name === FIT_MY_MELODY);

describe('"Ode to Joy"', () => {
	const inC = withTune(songOf(rests(8)), ODE_TO_JOY);
	const lanes = lanesOf({ ...inC, keyRoot: 7 }, FIT_MY_MELODY);

	it('gets three harmonizations, from triads to sevenths, that all cadence', () => {
		expect(new Set(lanes).size).toBe(3);
		expect(lanes[0]).toMatch(/^G.* D(:2)? G.* D:2 G:2$/);
		expect(lanes[0]).not.toMatch(/7/);
		expect(lanes[2]).toMatch(/7/);
		for (const lane of lanes) expect(lane).toMatch(/ D\S*:2 G\S*:2$/);
	});

	it('is heard to lie in G, and harmonized there, in a song that is still in C', () => {
		expect(tuneKey(inC)).toEqual({ root: 7, scale: 'major' });
		expect(lanesOf(inC, FIT_MY_MELODY)[0]).toBe(lanes[0]);
	});
});

it("gives a mode's tune the mode's own chords", () => {
	const tune = typedTune('D4:2 F4 A4 B4:2 G4 B4 C5:2 G4 E4 D4:4');
	expect(lanesOf(withTune(songIn('D dorian', rests(4)), tune), FIT_MY_MELODY)[0]).toBe(
		'Dm G C Dm',
	);
});

it('leaves the chords of a phrase that has no melody', () => {
	const song = withTune(songOf(`Am Bb Dm E7 ${rests(4)}`), typedTune('E4:4 F4:4 D4:4 C4:4', 16));
	for (const lane of lanesOf(song, FIT_MY_MELODY)) expect(lane).toMatch(/^Am Bb Dm E7 [^-]+$/);
});

describe('alike sections', () => {
	const form = formOf('Chorus: Dm7 Dm7', 'Chorus', 'Chorus', 'Chorus');
	const song = withTune(form, typedTune('D4:4 C4:4 D4:4 C4:4 E4:4 B4:4'));
	const fitted = (bars) => {
		const [{ name, variants }] = songVersions(song, bars);
		const trial = { ...firstTrial(song, 0), version: { name, variant: variants[0] } };
		return keepAlike(song, triedSong(trial, randomUUID), randomUUID).song;
	};

	it('are separated only where their melodies differ', () => {
		expect(lettersOf(fitted(allBars(song)))).toBe('AABA');
	});

	it('take a fit to one of them only if they have its melody, or none', () => {
		expect(linesOf(fitted(song.sections[0]))).toEqual(
			['G C', 'G C', 'Dm7 Dm7', 'G C'].map((lane) => `Chorus: ${lane}`),
		);
	});
});

it('changes chord at most twice a bar, and adds no rub to a song that has chords', () => {
	fc.assert(
		fc.property(fc.noBias(fc.nat()), fc.constantFrom(...TIME_SIGS), (seed, timeSig) => {
			const bars = 1 + (seed % 9);
			const song = randomSong({ seed, timeSig, bars, notes: 3 * bars });
			const rubs = (chord) => rubbingNotes(chord, exposedNotes(song, chord), keyOf(song));
			for (const fit of fitsOf({ ...song, chords: [] })) {
				for (const bar of range(0, bars))
					expect([1, 2]).toContain(chordsIn(fit, spanOfBar(fit, bar)).length);
			}
			for (const chord of fitsOf(song).flatMap(({ chords }) => chords))
				expect(chordsIn(song, chord).flatMap(rubs)).toEqual(
					expect.arrayContaining(rubs(chord)),
				);
		}),
		{ seed: 4, numRuns: 60 },
	);
});
