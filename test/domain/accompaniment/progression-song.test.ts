import { describe, expect, it } from 'vitest';
import { progressionNamed } from '@/test/support/progression-named';
import { bandTitle } from '@domain/accompaniment/patterns/pattern-library';
import {
	previewSetup,
	progressionDraft,
	progressionPreview,
	setupOf,
} from '@domain/accompaniment/progression-song';
import { bandAt } from '@domain/song/band';
import { progressionBars } from '@domain/song/progressions/progression';
import { PROGRESSIONS } from '@domain/song/progressions/progression-library';
import { MAX_TEMPO, MIN_TEMPO, songBeats } from '@domain/song/song';

describe('a song from a progression', () => {
	it.each([
		['Four-chord anthem', 'Pop'],
		['Two-five-one', 'Jazz swing'],
		['Twelve-bar blues', 'Blues shuffle'],
		['Study beat', 'Hip-hop'],
		['Bossa nova opening', 'Bossa nova'],
	])('gives %s the %s band', (name, band) => {
		const draft = progressionDraft(setupOf(progressionNamed(name)), 'Mine');
		expect(bandTitle([draft.band])).toBe(band);
	});

	it('is ready to play, whichever progression it is', () => {
		for (const progression of PROGRESSIONS) {
			const setup = setupOf(progression, 2);
			const song = progressionPreview(setup);
			expect(song).toMatchObject({
				sourceProgressionId: progression.id,
				keyRoot: 2,
				scaleType: progression.defaultScaleType,
				timeSig: progression.timeSig,
				bars: progressionBars(progression),
				loopOn: true,
				loopStartBeat: 0,
				loopEndBeat: songBeats(song),
			});
			expect(bandTitle([bandAt(song, song.bars - 1)])).toBe(setup.genre.name);
			expect(song.tempo).toBeGreaterThanOrEqual(MIN_TEMPO);
			expect(song.tempo).toBeLessThanOrEqual(MAX_TEMPO);
		}
	});

	it('keeps its own tempo with its own genre, and takes the tempo of any other', () => {
		const rhythmChanges = progressionNamed('Rhythm changes');
		const asBallad = setupOf(rhythmChanges, 0, 'ballad');
		expect(setupOf(rhythmChanges).tempo).toBe(168);
		expect(asBallad.tempo).toBe(asBallad.genre.tempo);
		expect(bandTitle([progressionDraft(asBallad, 'Mine').band])).toBe('Ballad');
	});

	it('is previewed in C at 100 BPM', () => {
		const song = progressionPreview(previewSetup(progressionNamed('Rhythm changes')));
		expect(song).toMatchObject({ keyRoot: 0, tempo: 100 });
	});
});
