// A version while it is being made.
import { range } from '../../numbers';
import { loopBars } from '../../song/loop';
import {
	barAt,
	barBeats,
	endOf,
	keyOf,
	MIN_CHORD_BEATS,
	type BarRange,
	type Song,
} from '../../song/song';
import { chordId, sameChord, withBass, type Chord } from '../../theory/chord';
import type { Key } from '../../theory/key';
import type { Beats, PitchClass } from '../../units';
import { isInEnding } from '../position';
import { inBars, pieceAt, resolves, type Piece } from './piece';
import { phrasesIn, twinBars } from './repeats';

export interface Sketch {
	readonly song: Song;
	/** The bars that were asked for. */
	readonly bars: BarRange;
	/** Its phrases, but for those that only repeat earlier bars. */
	readonly phrases: readonly BarRange[];
	readonly twins: readonly (readonly number[])[];
	/** The chords of each bar of the song. */
	readonly pieces: (readonly Piece[])[];
}

function targetOf(chord: Chord, next: Chord | undefined, key: Key): PitchClass | null {
	return next && resolves(chord, next, key) ? next.root : null;
}

/** A chord may resolve by way of another on its root, as D7 does in D7 Dm G. Both then lead there. */
function targetsOf(chords: readonly Chord[], key: Key): (PitchClass | null)[] {
	const delayed = (index: number): PitchClass | null => {
		const [chord, next] = [chords[index], chords[index + 1]];
		if (!chord || next?.root !== chord.root) return null;
		// A repeated seventh may make room for its own ii. A diminished chord cannot stand alone.
		const leads = !sameChord(chord, next) || chord.quality === 'dim7';
		return leads ? targetOf(chord, chords[index + 2], key) : null;
	};
	return chords.map(
		(chord, index) =>
			targetOf(chord, chords[index + 1], key) ?? delayed(index) ?? delayed(index - 1),
	);
}

export function sketchOf(song: Song, bars: BarRange): Sketch {
	const pieces = range(0, song.bars).map((): Piece[] => []);
	const targets = targetsOf(song.chords, keyOf(song));
	song.chords.forEach((chord, index) => {
		const whole = pieceAt(chord, withBass(chord, chord.bass), targets[index]);
		for (const piece of inBars(song, whole)) pieces[barAt(song, piece.startBeat)].push(piece);
	});

	const loop = song.loopOn ? chosenPieces({ pieces, bars: loopBars(song) }) : [];
	const last = loop.at(-1);
	if (last?.target === null)
		pieces[barAt(song, last.startBeat)].splice(-1, 1, {
			...last,
			target: targetOf(last.chord, loop[0].chord, keyOf(song)),
		});

	const twins = twinBars(
		song,
		bars,
		pieces.map((bar) => barText(song, bar)),
	);
	const phrases = phrasesIn(song, bars).filter(({ fromBar, toBar }) =>
		range(fromBar, toBar).some(
			(bar) => twins[bar].find((twin) => twin >= bars.fromBar) === bar,
		),
	);
	return { song, bars, phrases, twins, pieces };
}

export function copyOf(sketch: Sketch): Sketch {
	return { ...sketch, pieces: [...sketch.pieces] };
}

export function chosenPieces({ pieces, bars }: Pick<Sketch, 'pieces' | 'bars'>): Piece[] {
	return pieces.slice(bars.fromBar, bars.toBar).flat();
}

function barText(song: Song, pieces: readonly Piece[]): string {
	return pieces
		.map(
			({ startBeat, lengthBeats, chord }) =>
				`${startBeat % barBeats(song)} ${lengthBeats} ${chordId(chord)}`,
		)
		.join();
}

/** An Ending is meant to stop, even while the loop is on. */
export function goesRoundAt(song: Song, beat: Beats): boolean {
	return song.loopOn && beat === song.loopEndBeat && !isInEnding(song, beat - MIN_CHORD_BEATS);
}

export function soundingAt({ song, pieces }: Sketch, beat: Beats): Piece | null {
	return (
		pieces[barAt(song, beat)]?.find(
			(piece) => piece.startBeat <= beat && beat < endOf(piece),
		) ?? null
	);
}

/** What follows with no rest between: in the song, or else round the loop. */
export function pieceAfter(sketch: Sketch, piece: Piece): Piece | null {
	const { song } = sketch;
	const round = goesRoundAt(song, endOf(piece)) ? soundingAt(sketch, song.loopStartBeat) : null;
	return soundingAt(sketch, endOf(piece)) ?? round;
}

/** What sounds just before a beat. */
export function soundingBefore(sketch: Sketch, beat: Beats): Piece | null {
	return soundingAt(sketch, beat - MIN_CHORD_BEATS / 2);
}
