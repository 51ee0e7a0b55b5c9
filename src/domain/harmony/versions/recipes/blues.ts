// What turns a plain blues into a jazz blues.
import { memoiseWeakly } from '../../../memoise';
import { chordAt } from '../../../song/blocks';
import { barBeats, endOf, keyOf, PHRASE_BARS } from '../../../song/song';
import { chordOn, rootInterval, withBass, type Chord } from '../../../theory/chord';
import { isBuiltOn } from '../../../theory/chord-shape';
import { isMinorKey } from '../../../theory/key';
import { isDominantSeventh, TONE } from '../../../theory/quality';
import type { Semitones } from '../../../units';
import { genresAt } from '../../style';
import type { Rewrite } from '../passes';
import { pieceAt } from '../piece';
import { pieceAfter, type Sketch } from '../sketch';
import { lastBar, type Spot } from '../spot';

/** The degrees that bars 1, 3, 5, 7, 9 and 11 of a twelve-bar blues start on. */
const TWELVE_BARS: readonly (readonly Semitones[])[] = [[0], [0], [5], [0], [7, 2], [0]];

/** By its band, its form, or a seventh on its opening tonic. */
export const isBlues = memoiseWeakly(({ song, bars }: Sketch): boolean => {
	const chordIn = (bar: number): Chord | null => chordAt(song, bar * barBeats(song));
	const startsBlues = (fromBar: number): boolean =>
		TWELVE_BARS.every((degrees, index) => {
			const chord = chordIn(fromBar + 2 * index);
			return chord && degrees.includes(rootInterval(keyOf(song), chord));
		});
	const first = chordIn(bars.fromBar);
	return (
		genresAt(song, bars.fromBar * barBeats(song)).includes('blues') ||
		(first?.root === song.keyRoot && isDominantSeventh(first.quality)) ||
		[bars, ...song.sections].some(
			({ fromBar, toBar }) => (toBar - fromBar) % 12 === 0 && startsBlues(fromBar),
		)
	);
});

function isOn(degree: Semitones, chord: Chord | null | undefined, { key }: Spot): chord is Chord {
	return !!chord && chord.bass === null && rootInterval(key, chord) === degree;
}

/** A phrase at home visits IV in its second bar. */
export const quickChange: Rewrite = (spot) => {
	const { chord, sketch, startBeat } = spot;
	if (spot.bars < PHRASE_BARS - 1 || !isOn(TONE.root, chord, spot) || !isBlues(sketch)) return [];
	const lengthBeats = barBeats(sketch.song);
	const four = chordOn(chord.root + TONE.fourth, isMinorKey(spot.key) ? 'm7' : '7');
	return [[pieceAt({ startBeat: startBeat + lengthBeats, lengthBeats }, four)]];
};

/** V IV I becomes ii V I. */
export const jazzCadence: Rewrite = (spot) => {
	const four = pieceAfter(spot.sketch, spot);
	const home = four && pieceAfter(spot.sketch, four)?.chord;
	const falls = isOn(TONE.fifth, spot.chord, spot) && isOn(TONE.fourth, four?.chord, spot);
	if (!four || !falls || !isOn(TONE.root, home, spot) || !isBlues(spot.sketch)) return [];
	const two = chordOn(home.root + TONE.second, isBuiltOn(home, 'm') ? 'm7b5' : 'm7');
	return [
		[
			pieceAt(spot, two, spot.chord.root),
			pieceAt(four, chordOn(spot.chord.root, '7'), home.root),
		],
	];
};

/** Two bars of IV climb home through #IV, to the tonic over its fifth. */
export const sharpFour: Rewrite = (spot) => {
	const { chord, key, sketch } = spot;
	const home = pieceAfter(sketch, spot);
	const climbs = spot.bars >= 2 && isOn(TONE.fourth, chord, spot) && isBuiltOn(chord, 'maj');
	if (!climbs || home?.startBeat !== endOf(spot) || !isOn(TONE.root, home.chord, spot)) return [];
	if (spot.closes || !pieceAfter(sketch, home)) return [];
	return [
		[
			pieceAt(lastBar(spot), chordOn(chord.root + 1, 'dim7'), key.root),
			{ ...home, chord: withBass(home.chord, (key.root + TONE.fifth) % 12) },
		],
	];
};
