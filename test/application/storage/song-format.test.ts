import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { demoSongs } from '@/dev/demo-songs';
import { randomSong } from '@/dev/random-song';
import { seededRandom } from '@/dev/seeded-random';
import { decodeSong, encodeSong } from '@application/storage/song-format';
import { arrange } from '@domain/accompaniment/arrange';
import { PATTERNS } from '@domain/accompaniment/patterns/pattern-library';
import { range } from '@domain/numbers';
import { MAX_BARS, MAX_NOTES, PARTS, songBeats, type Song } from '@domain/song/song';
import { QUALITIES } from '@domain/theory/quality';

const song = randomSong({ seed: 1, bars: 4, notes: 8, title: 'Night Bus' });
const json = encodeSong(song)!;

function readWith(path: string, value: unknown) {
	const stored = JSON.parse(json);
	const steps = path.split('.');
	const last = steps.pop()!;
	steps.reduce((place, step) => place[step], stored)[last] = value;
	return decodeSong(song.id, JSON.stringify(stored));
}

function pathsIn(value: unknown): string[] {
	if (typeof value !== 'object' || value === null) return [];
	return Object.entries(value).flatMap(([key, inner]) => [
		key,
		...pathsIn(inner).map((path) => `${key}.${path}`),
	]);
}

function largestSong(): Song {
	const { newId } = seededRandom(7);
	const longest = (names: string[]) => names.sort((a, b) => b.length - a.length)[0];
	const quality = longest(QUALITIES.map(({ name }) => name));
	const patternOf = (part) =>
		longest(PATTERNS.filter((each) => each.part === part).map(({ id }) => id));
	const entity = () => ({ id: newId(), songId: song.id });
	const takes = range(0, MAX_NOTES).map(() => ({
		...entity(),
		createdAt: 9e12,
		noteCount: 1,
		transposedBy: 0,
		addedBars: null,
	}));
	return {
		...song,
		title: '🎸'.repeat(60),
		bars: MAX_BARS,
		chords: range(0, 2048).map((index) => ({
			...entity(),
			startBeat: index / 2,
			lengthBeats: 0.5,
			root: 10,
			quality,
			bass: null,
			voicingOctave: 4,
		})),
		takes,
		notes: takes.map((take, index) => ({
			...entity(),
			startBeat: index / 5 + 1 / 7,
			lengthBeats: 1 / 7000,
			pitch: 127,
			velocity: 127,
			takeId: take.id,
		})),
		assignments: PARTS.flatMap((part) =>
			range(0, MAX_BARS).map((bar) => ({
				...entity(),
				part,
				patternId: patternOf(part),
				fromBar: bar,
				toBar: bar + 1,
			})),
		),
	};
}

describe('a stored song', () => {
	it.each(demoSongs(1e12))('reads back as it was: $title', (demo) => {
		expect(decodeSong(demo.id, encodeSong(demo))).toEqual({ problem: null, song: demo });
	});

	it('fits in half of Android’s 2 MB row at its largest', () => {
		const largest = largestSong();
		const stored = encodeSong(largest)!;
		expect(Buffer.byteLength(stored)).toBeLessThan(1_000_000);
		expect(decodeSong(largest.id, stored)).toEqual({ problem: null, song: largest });
	});

	it.each([null, '', 'null', '[]', '42', '{}', json.slice(0, -1)])(
		'is damaged when it is not a whole song (%#)',
		(text) => {
			expect(decodeSong(song.id, text).problem).toBe('damaged');
		},
	);

	it.each([
		['format', 0],
		['format', '1'],
		['keyRoot', 12],
		['scaleType', 'blue'],
		['tempo', 0],
		['tempo', 96.5],
		['timeSig', '5/4'],
		['bars', 257],
		['bars', 3],
		['loopStartBeat', 1],
		['loopStartBeat', 16],
		['loopEndBeat', 20],
		['updatedAt', 1e300],
		['chords', undefined],
		['chords.0', null],
		['chords.0.2', 0],
		['chords.0.2', 5],
		['chords.0.5', -1],
		['chords.0.6', 9],
		['notes.0.1', 9],
		['notes.0.2', 0],
		['notes.7.1', 16],
		['notes.0.3', 128],
		['notes.0.4', 0],
		['notes.0.5', 1],
		['takes', []],
		['assignments.0.1', 'vocals'],
		['assignments.0.1', 'harmony'],
		['assignments.0.3', 4],
		['assignments.0.4', 5],
	])('is damaged, but keeps its title, when %s is %j', (path, value) => {
		expect(readWith(path, value)).toEqual({ problem: 'damaged', salvagedTitle: 'Night Bus' });
	});

	it.each([
		['format', 3],
		['chords.0.4', 'maj15'],
		['assignments.0.2', 'polka-drums-oompah'],
	])('comes from a newer release when %s is %j', (path, value) => {
		expect(readWith(path, value)).toEqual({ problem: 'newer', salvagedTitle: 'Night Bus' });
	});

	it('opens with an invisible title, which the first release let through', () => {
		expect(readWith('title', '\u200b').problem).toBeNull();
	});

	it('takes its id from its key', () => {
		expect(decodeSong('other', json)).toMatchObject({ song: { id: 'other' } });
	});

	it('is refused or plays, whatever one value is changed to', () => {
		const values = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.integer({ min: -1, max: 20 }));
		const paths = fc.constantFrom(...pathsIn(JSON.parse(json)));
		fc.assert(
			fc.property(paths, values, (path, value) => {
				const reading = readWith(path, value);
				if (reading.problem !== null) return;
				const notes = arrange(reading.song, 0, songBeats(reading.song));
				expect(notes.every(({ pitch }) => pitch >= 0 && pitch <= 127)).toBe(true);
			}),
			{ seed: 7, numRuns: 2000 },
		);
	});

	it('is not written when it would not open again', () => {
		expect(encodeSong({ ...song, tempo: NaN })).toBeNull();
		expect(encodeSong({ ...song, takes: [] })).toBeNull();
		expect(encodeSong({ ...song, chords: [...song.chords].reverse() })).toBeNull();
	});
});
