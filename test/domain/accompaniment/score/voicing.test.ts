import { describe, expect, it } from 'vitest';
import { seededRandom } from '@/dev/seeded-random';
import { randomChord } from '@/test/support/band-rules';
import { songOf } from '@/test/support/songs';
import { voiceChords } from '@domain/accompaniment/score/voicing';
import { mean, modulo, range } from '@domain/numbers';
import { temporaryId } from '@domain/song/create-song';
import { setChord } from '@domain/song/edits/chord-edits';
import { VOICING_OCTAVES } from '@domain/song/song';
import { chordOn } from '@domain/theory/chord';
import { QUALITIES } from '@domain/theory/quality';
import { Note } from 'tonal';
import { plainSong } from '@/dev/plain-song';

const spelled = (text) =>
	voiceChords(songOf(text).chords).map((voicing) =>
		voicing.map((pitch) => Note.fromMidi(pitch)).join(' '),
	);
const notesOf = (symbol) => spelled(symbol)[0].replace(/\d/g, '').split(' ').sort().join(' ');

const eventsOf = (chords) => plainSong(chords.map((chord) => ({ chord, beats: 0.5 }))).chords;

describe('voice leading', () => {
	it('moves each chord to the nearest notes', () => {
		expect(spelled('C G Am F')).toEqual(['C4 E4 G4', 'B3 D4 G4', 'C4 E4 A4', 'C4 F4 A4']);
		expect(spelled('Dm9 G13')).toEqual(['C4 E4 F4 A4', 'B3 E4 F4 A4']);
	});

	it('plays a repeated chord the same way', () => {
		const random = seededRandom(1);
		const chords = range(0, 200).flatMap(() => Array(2).fill(randomChord(random)));
		const voicings = voiceChords(eventsOf(chords));
		expect(voicings.filter((_, index) => index % 2 === 1)).toEqual(
			voicings.filter((_, index) => index % 2 === 0),
		);
	});

	it.each(VOICING_OCTAVES)(
		'never drifts from octave %i over 256 random chords',
		(voicingOctave) => {
			for (const seed of range(0, 10)) {
				const random = seededRandom(seed);
				const chords = range(0, 256).map(() => ({ ...randomChord(random), voicingOctave }));
				const octaves = voiceChords(eventsOf(chords)).map(
					(voicing) => Math.floor(mean(voicing) / 12) - 1,
				);
				expect(octaves).toEqual(Array(256).fill(voicingOctave));
			}
		},
	);

	it.each([1, 2, 5, -1, -2])('never drifts when the roots keep moving by %i', (step) => {
		const middles = voiceChords(
			eventsOf(range(0, 256).map((index) => chordOn(index * step, '7'))),
		).map(mean);
		expect(Math.min(...middles)).toBeGreaterThanOrEqual(60);
		expect(Math.max(...middles)).toBeLessThan(72);
	});

	it('voices an edited song as it would a fresh copy', () => {
		const random = seededRandom(3);
		let song = plainSong(range(0, 32).map(() => ({ chord: randomChord(random), beats: 4 })));
		for (let edit = 0; edit < 50; edit++) {
			song = setChord(song, random.pick(song.chords), randomChord(random), temporaryId);
			expect(voiceChords(song.chords)).toEqual(voiceChords(structuredClone(song.chords)));
		}
	});
});

describe('the notes of a voicing', () => {
	it.each([
		['C7', 'Bb C E G', 'all four'],
		['C9', 'Bb D E G', 'no root'],
		['C13', 'A Bb D E', 'no root or fifth'],
		['C13#11', 'A Bb E Gb', 'no root, fifth or implied 9'],
		['C9#5', 'Ab Bb D E', 'its altered fifth'],
		['C11', 'Bb D F G', 'no third'],
		['C7b13', 'Ab Bb E', 'no fifth under the b13'],
		['Cmaj9/E', 'B C D E G', 'the root that the bass leaves out'],
	])('%s is %s: %s', (symbol, notes) => {
		expect(notesOf(symbol)).toBe(notes);
	});

	it('has no semitone at the bottom or the top, and a #9 above the third', () => {
		const random = seededRandom(2);
		const faults = QUALITIES.flatMap(({ name, intervals }) => {
			const chords = eventsOf(
				range(0, 72).flatMap((index) => [
					randomChord(random),
					{
						root: index % 12,
						quality: name,
						bass: index < 36 ? null : (index + 7) % 12,
						voicingOctave: random.pick(VOICING_OCTAVES),
					},
				]),
			);
			return voiceChords(chords).filter((voicing, index) => {
				const placeOf = (interval) =>
					voicing.findIndex(
						(pitch) => modulo(pitch - chords[index].root, 12) === interval,
					);
				const hasSharpNinth = index % 2 === 1 && intervals.includes(15);
				return (
					voicing[1] - voicing[0] < 2 ||
					voicing.at(-1) - voicing.at(-2) < 2 ||
					(hasSharpNinth && placeOf(3) < placeOf(4))
				);
			});
		});
		expect(faults).toEqual([]);
	});
});
