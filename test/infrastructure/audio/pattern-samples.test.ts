import { describe, expect, it } from 'vitest';
import { SAMPLE_BANK } from '@/assets/samples/sample-bank';
import { songOf } from '@/test/support/songs';
import { arrange } from '@domain/accompaniment/arrange';
import { defaultBand, PATTERNS } from '@domain/accompaniment/patterns/pattern-library';
import { songBeats } from '@domain/song/song';
import { chooseSample } from '@infrastructure/audio/sample';

/** Every root, two bars each, under chords from the smallest to the widest. */
const CHART = ['5', '', 'm7b5', 'aug', '13']
	.flatMap((quality) => 'C F Bb Eb Ab Db F# B E A D G'.split(' ').map((root) => root + quality))
	.flatMap((chord) => [chord, chord])
	.join(' | ');

/** How many semitones from its sample the pattern's worst-served note lies. */
function widestStretch({ id, part, timeSig, instrument }) {
	const song = songOf(CHART, { timeSig, band: { ...defaultBand(timeSig), [part]: id } });
	const notes = arrange(song, 0, songBeats(song)).filter((note) => note.track === part);
	const pitches = [...new Set(notes.map((note) => note.pitch))];
	expect(pitches.length).toBeGreaterThan(0);
	const stretch = (pitch) => pitch - chooseSample(SAMPLE_BANK[instrument], pitch).sample.pitch;
	return Math.max(...pitches.map(stretch).map(Math.abs));
}

const stretchedPast = (semitones, isWanted) =>
	PATTERNS.filter(isWanted)
		.map((pattern) => [pattern.id, widestStretch(pattern)])
		.filter(([, stretch]) => stretch > semitones);

describe('every note of every pattern', () => {
	it('on the drums has a sample of its own', () => {
		expect(stretchedPast(0, ({ part }) => part === 'drums')).toEqual([]);
	});

	it('on another instrument has a sample near enough to keep its tone', () => {
		expect(stretchedPast(5, ({ part }) => part !== 'drums')).toEqual([]);
	});
});
