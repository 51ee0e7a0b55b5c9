import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { randomSong } from '@/dev/random-song';
import { formOf, lettersOf, linesOf } from '@/test/support/song-form';
import { symbolsOf } from '@/test/support/song-text';
import { songIn, songOf, withTune } from '@/test/support/songs';
import { ODE_TO_JOY, typedTune } from '@/test/support/tunes';
import { lanesOf, restylings } from '@/test/support/versions';
import { exposedNotes, rubbingNotes } from '@domain/harmony/melody-fit';
import { firstTrial, triedSong } from '@domain/harmony/trial';
import { tuneIn, tuneKey } from '@domain/harmony/tune/song-tune';
import { FIT_MY_MELODY, songVersions } from '@domain/harmony/versions/versions';
import { range } from '@domain/numbers';
import { keepAlike } from '@domain/song/sections/keep-alike';
import { sectionChords } from '@domain/song/sections/likeness';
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
		for (const lane of lanes) expect(lane).toMatch(/ D\S* G\S*$/);
	});

	it('is heard to lie in G, and harmonized there, in a song that is still in C', () => {
		expect(tuneKey(inC)).toEqual({ root: 7, scale: 'major' });
		expect(lanesOf(inC, FIT_MY_MELODY)[0]).toBe(lanes[0]);
	});

	it('has the same chords where its opening comes again', () => {
		const [fit] = fitsOf(inC);
		const pairAt = (fromBar) =>
			symbolsOf(fit, sectionChords(fit, { fromBar, toBar: fromBar + 2 }));
		expect(pairAt(4)).toEqual(pairAt(0));
	});

	it('has the same plain chords when it is tapped short', () => {
		const tapped = ODE_TO_JOY.map(([start, , pitch]) => [start, 0.25, pitch]);
		expect(lanesOf(withTune(songIn('G', rests(8)), tapped), FIT_MY_MELODY)[0]).toBe(lanes[0]);
	});
});

describe('"Amazing Grace", which starts with a pickup', () => {
	const line = 'G4:2 B4:0.5 G4:0.5 B4:2 A4 G4:2 E4 D4:2 D4 G4:2 B4:0.5 G4:0.5 B4:2 A4';
	const tune = typedTune(`D4 ${line} D5:5 B4 ${line} G4:6`, 2);
	const song = withTune(songIn('G', rests(17), { timeSig: '3/4' }), tune);

	it('opens at home, and changes chord where each phrase comes to rest', () => {
		const bars = lanesOf(song, FIT_MY_MELODY)[0].split(' ');
		expect(bars[0]).toBe('G');
		for (const bar of [4, 7, 12, 15]) expect(bars[bar]).not.toBe(bars[bar - 1]);
	});

	it('has its phrases counted from the pickup, also further on', () => {
		expect(tuneIn(song, { fromBar: 12, toBar: 17 }).firstBar).toBe(1);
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
