// What one real song teaches: the order of its chords, where they stand, and its swaps.
import type { Position } from '@domain/harmony/position';
import { modulo } from '@domain/numbers';
import { sameChord, withoutRepeats, type Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import type { Beats, PitchClass, Semitones } from '@domain/units';
import { askedKey } from '@/dev/probe-format';
import { bundledChord } from './bundled-chord';
import type { CorpusBar, CorpusSong } from './read-corpus';
import { swapsIn, type Swap } from './swaps';

export interface Lesson {
	readonly style: 'pop' | 'jazz';
	/** Every song is moved to C. */
	readonly key: Key;
	/** The song's chords in order, each held chord once. */
	readonly chords: readonly Chord[];
	readonly positions: readonly Position[];
	readonly swaps: readonly Swap[];
}

/** A line of the jazz file. A rest has no root. */
export interface JazzChart {
	readonly key: string;
	readonly chords: readonly [Beats, PitchClass | null, Semitones[], PitchClass | null][];
}

/** The jazz charts mark no sections, but a standard's are nearly always eight bars long. */
const STANDARD_SECTION: Beats = 32;

/** `last` is the position of the song's last chord. */
function lessonFrom(
	{ style, key }: Pick<Lesson, 'style' | 'key'>,
	sections: readonly Chord[][],
	phrases: readonly Chord[][],
	last: Position,
): Lesson {
	const chords: Chord[] = [];
	const positions: Position[] = [];
	for (const section of sections) {
		section.forEach((chord, index) => {
			if (chords.length > 0 && sameChord(chord, chords[chords.length - 1])) return;
			chords.push(chord);
			if (index === 0) positions.push('opening');
			else positions.push(index === section.length - 1 ? 'closing' : 'middle');
		});
	}
	positions.splice(-1, 1, last);
	return { style, key, chords, positions, swaps: swapsIn(chords, phrases) };
}

function chordsOf(bars: readonly CorpusBar[]): Chord[] {
	const played = bars.flatMap((bar) => bar.chords);
	return withoutRepeats(played.flatMap((chord) => (chord && bundledChord(chord)) ?? []));
}

export function popLesson({ mode, sections, fades }: CorpusSong): Lesson {
	return lessonFrom(
		{ style: 'pop', key: { root: 0, scale: mode } },
		sections.map(({ phrases }) => chordsOf(phrases.flat())),
		sections.flatMap(({ phrases }) => phrases.map(chordsOf)),
		fades ? 'middle' : 'ending',
	);
}

export function jazzLesson(chart: JazzChart): Lesson {
	const { root: tonic, scale } = askedKey(chart.key);
	const sections: Chord[][] = [];
	let beat = 0;
	for (const [beats, root, tones, bass] of chart.chords) {
		const chord =
			root !== null &&
			bundledChord({
				root: modulo(root - tonic, 12),
				intervals: tones.map((tone) => tone % 12),
				bass: bass === null || bass === root ? null : modulo(bass - tonic, 12),
			});
		if (chord) (sections[Math.floor(Math.round(beat) / STANDARD_SECTION)] ??= []).push(chord);
		beat += beats;
	}
	// A chart whose last chord is short ends in a turnaround, which leads back to the top.
	const comesToRest = chart.chords[chart.chords.length - 1][0] > 4;
	return lessonFrom(
		{ style: 'jazz', key: { root: 0, scale } },
		sections.filter(Boolean).map(withoutRepeats),
		[],
		comesToRest ? 'ending' : 'closing',
	);
}
