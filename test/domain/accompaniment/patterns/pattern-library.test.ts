import { describe, expect, it } from 'vitest';
import { answer } from '@/dev/questions/patterns';
import {
	bandTitle,
	defaultBand,
	genreBand,
	GENRES,
	genresFor,
	isPatternId,
	patternById,
	PATTERNS,
} from '@domain/accompaniment/patterns/pattern-library';
import { NO_BAND } from '@domain/song/band';

describe('finding patterns', () => {
	it('knows only its own ids', () => {
		expect(patternById('punk-drums-skate').name).toBe('Skate beat');
		expect(['', 'constructor', 'Punk-Drums-Skate'].filter(isPatternId)).toEqual([]);
		expect(() => patternById('polka')).toThrow('There is no pattern "polka".');
	});

	it('lists the genres with a whole band in each time signature', () => {
		const ids = (timeSig) =>
			genresFor(timeSig)
				.map(({ id }) => id)
				.join(' ');
		expect(genresFor('4/4')).toEqual(GENRES);
		expect(ids('3/4')).toBe('pop ballad folk country swing cinematic');
		expect(ids('6/8')).toBe('pop ballad rock folk blues gospel cinematic');
	});

	it("takes a genre's first pattern of each part as its band", () => {
		expect(genreBand('folk', '6/8')).toEqual({
			drums: 'folk-drums-jig',
			bass: 'folk-bass-jig',
			harmony: 'folk-keys-jig',
		});
	});

	it('gives the pop band for a genre that does not play in the time signature', () => {
		expect(defaultBand('3/4')).toEqual(genreBand('pop', '3/4'));
		expect(genreBand('punk', '3/4')).toEqual(defaultBand('3/4'));
	});

	it('answers the probe with every pattern and its steps', () => {
		const { patterns } = JSON.parse(JSON.stringify(answer().value));
		expect(patterns).toHaveLength(PATTERNS.length);
		expect(patterns.find(({ id }) => id === 'ballad-bass-long')).toMatchObject({
			name: 'Long notes',
			genre: 'ballad',
			part: 'bass',
			timeSig: '4/4',
			steps: [{ beatOffset: 0, kind: 'root', lengthBeats: 4 }],
		});
	});
});

describe('bandTitle', () => {
	const bossa = genreBand('bossa-nova', '4/4');

	it('names the genre, also with a part off', () => {
		expect(bandTitle([bossa])).toBe('Bossa nova');
		expect(bandTitle([{ ...bossa, drums: null }])).toBe('Bossa nova');
	});

	it('tells a mixed band and a silent one', () => {
		expect(bandTitle([{ ...bossa, drums: 'punk-drums-skate' }])).toBe('Mixed band');
		expect(bandTitle([NO_BAND])).toBe('No band');
	});
});
