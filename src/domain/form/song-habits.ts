import { jazzInBand } from '../harmony/style';
import { mean } from '../numbers';
import { allBars, keyOf, type Song } from '../song/song';
import { chordOn, isDiatonic, rootInterval, withBass, type Chord } from '../theory/chord';
import { hasSeventh, isBuiltOn, plainTriad, withSeventh } from '../theory/chord-shape';
import { thirdOf, triadOn } from '../theory/diatonic';
import { isMinorKey, type Key } from '../theory/key';
import { isDiminished, isDominantSeventh, TONE } from '../theory/quality';
import type { Semitones } from '../units';
import { halfBarsIn, paceOf } from './half-bars';

/** How a song's own chords go, which a new section should carry on. */
export interface SongHabits {
	readonly key: Key;
	/** Each of its chords once, without its bass note, the most heard first. */
	readonly chords: readonly Chord[];
	readonly pace: number;
	/** The share of its time on minor chords. */
	readonly darkness: number;
	readonly manner: 'triads' | 'sevenths' | 'jazz' | 'blues' | 'power';
}

function mannerOf(song: Song, heard: readonly Chord[]): SongHabits['manner'] {
	const share = (test: (chord: Chord) => boolean): number =>
		mean(heard.map((chord) => Number(test(chord))));
	const hasJazzBand = jazzInBand(song, 0) > 0.5;
	const onTonic = heard.filter(({ root }) => root === song.keyRoot);
	if (heard.length === 0) return hasJazzBand ? 'jazz' : 'triads';
	if (share(({ quality }) => quality === '5') > 0.5) return 'power';
	if (mean(onTonic.map(({ quality }) => Number(isDominantSeventh(quality)))) > 0.5)
		return 'blues';
	if (hasJazzBand && share(hasSeventh) >= 0.25) return 'jazz';
	return share(hasSeventh) > 0.6 ? 'sevenths' : 'triads';
}

export function darknessOf(chords: readonly Chord[], key: Key): number {
	return mean(chords.map((chord) => Number(thirdOf(chord, key) === TONE.minorThird)));
}

export function habitsOf(song: Song): SongHabits {
	const key = keyOf(song);
	const heard = halfBarsIn(song, allBars(song));
	const tally = new Map<string, { chord: Chord; count: number }>();
	for (const chord of heard) {
		const id = `${chord.root} ${chord.quality}`;
		tally.set(id, { chord: withBass(chord, null), count: (tally.get(id)?.count ?? 0) + 1 });
	}
	return {
		key,
		chords: [...tally.values()].sort((a, b) => b.count - a.count).map(({ chord }) => chord),
		pace: heard.length > 0 ? paceOf(heard) : 1,
		darkness: darknessOf(heard, key),
		manner: mannerOf(song, heard),
	};
}

/** The song's ways to play a chord: with its root, third and fifth, and a dominant's seventh. */
export function ownForms({ chords, key }: SongHabits, chord: Chord): Chord[] {
	return chords.filter(
		(own) =>
			own.root === chord.root &&
			thirdOf(own, key) === thirdOf(chord, key) &&
			isDiminished(own.quality) === isDiminished(chord.quality) &&
			(isDominantSeventh(own.quality) || !isDominantSeventh(chord.quality)),
	);
}

/** A song that always plays its tonic with another third, or in minor its IV or V, goes on doing so. */
export function withOwnThird(habits: SongHabits, chord: Chord): Chord {
	const { key, chords } = habits;
	const pillars: Semitones[] = isMinorKey(key)
		? [TONE.root, TONE.fourth, TONE.fifth]
		: [TONE.root];
	if (!pillars.includes(rootInterval(key, chord)) || ownForms(habits, chord).length > 0)
		return chord;
	const own = chords.find((other) => other.root === chord.root && isBuiltOn(other, 'maj', 'm'));
	return own ? plainTriad(own) : chord;
}

/** A chord as the song plays it, or else as it plays the others: with a seventh, or with no third. */
export function inManner(habits: SongHabits, chord: Chord): Chord {
	const { key, manner } = habits;
	if (manner === 'power') return chordOn(chord.root, '5');
	const onFifth = rootInterval(key, chord) === TONE.fifth;
	// An I7 or a minor chord's major seventh leads somewhere, and would not from a new place.
	const standsAnywhere = (own: Chord): boolean =>
		isDiatonic(own, key) ||
		(isDominantSeventh(own.quality) ? onFifth || manner === 'blues' : !hasSeventh(own));
	const own = ownForms(habits, chord).find(
		(form) =>
			plainTriad(form).quality === plainTriad(chord).quality &&
			(isDominantSeventh(chord.quality) || standsAnywhere(form)),
	);
	if (own) return own;
	if (manner === 'triads' || hasSeventh(chord)) return chord;
	const isBluesy = manner === 'blues' && triadOn(chord.root, key)?.quality === 'maj';
	if (chord.quality === 'maj' && (onFifth || isBluesy)) return chordOn(chord.root, '7');
	return chord.quality === 'm'
		? chordOn(chord.root, 'm7')
		: (withSeventh(chord, key)[0] ?? chord);
}
