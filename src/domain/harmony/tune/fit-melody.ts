// "Fit my melody": three harmonizations of a tune, from plain to colourful.
import { range } from '../../numbers';
import { renameKey } from '../../song/real-key';
import { melodyText } from '../../song/sections/likeness';
import { separateUnlike } from '../../song/sections/separate';
import { barAt, keyOf, spanOfBars, type BarRange, type Song } from '../../song/song';
import { notesIn } from '../../song/spans';
import type { Chord } from '../../theory/chord';
import type { Work } from '../../work';
import { addsRub } from '../versions/melody-guard';
import { oncePerPhrase } from '../versions/passes';
import { pieceAt } from '../versions/piece';
import { addedNotes } from '../versions/recipes/added-notes';
import { dominantInto } from '../versions/recipes/approaches';
import type { Stage } from '../versions/recipes/recipe';
import { SMOOTHER } from '../versions/recipes/smoother';
import { phrasesIn } from '../versions/repeats';
import { restyled } from '../versions/restyle';
import { sketchOf, type Sketch } from '../versions/sketch';
import { chordsOf, type Variant } from '../versions/variant';
import { harmonize, LIKELIEST, slotSpan, type SlotChord, type Taste } from './harmonize';
import { tasteAfter } from './other-tastes';
import { bundledChances, tuneIn, tuneKey } from './song-tune';
import type { Tune } from './tune-clues';

const FITS: readonly { readonly words: string; readonly stages: readonly Stage[] }[] = [
	{ words: 'Plain chords for your melody', stages: [] },
	{ words: 'Warmer, less obvious', stages: SMOOTHER.variants[0] },
	{ words: 'Full of colour', stages: [[oncePerPhrase(dominantInto)], [addedNotes(4)]] },
];

/** A section is harmonized this many bars at a time, so that no step of the work is long. */
const STRETCH_BARS = 16;

/** In the units of a chord's chance. */
const ADDED_RUB_COST = 5;

interface Stretch extends BarRange {
	readonly tune: Tune;
	readonly chances: readonly Float64Array[];
	/** The triads of the harmonizations so far. */
	readonly tried: Chord[][];
}

function tasteFor(song: Song, { fromBar, tune, tried }: Stretch): Taste {
	const { gainOf, costOf } = tried.length === 0 ? LIKELIEST : tasteAfter(tried, tune.key);
	const rubs = ({ slot, chord }: SlotChord): boolean =>
		song.chords.length > 0 && addsRub(song, slotSpan(tune, slot, fromBar), chord);
	return { gainOf: (option) => gainOf(option) - (rubs(option) ? ADDED_RUB_COST : 0), costOf };
}

/** A phrase with no melody keeps its chords, and phrases with the same melody get the same. */
function* fitted({ song, pieces: own }: Sketch, stretches: readonly Stretch[]): Work<Song> {
	const phrases = new Map<string, { places: BarRange[]; tune: Tune; triads: Chord[] }>();
	for (const stretch of stretches) {
		const { tune, chances, tried } = stretch;
		const triads = harmonize(tune, chances, tasteFor(song, stretch));
		tried.push(triads);
		yield;
		const slotAt = (bar: number): number =>
			((bar - stretch.fromBar) * triads.length) / tune.bars;
		for (const phrase of phrasesIn(song, stretch)) {
			const text = `${phrase.toBar - phrase.fromBar} ${melodyText(song, phrase)}`;
			if (notesIn(song, spanOfBars(song, phrase)).length === 0) continue;
			const places = [...(phrases.get(text)?.places ?? []), phrase];
			phrases.set(text, {
				places,
				tune,
				triads: triads.slice(slotAt(phrase.fromBar), slotAt(phrase.toBar)),
			});
		}
	}

	const pieces = [...own];
	for (const { places, tune, triads } of phrases.values()) {
		for (const { fromBar, toBar } of places) {
			const all = triads.map((triad, slot) => pieceAt(slotSpan(tune, slot, fromBar), triad));
			for (const bar of range(fromBar, toBar)) {
				const inBar = all.filter(({ startBeat }) => barAt(song, startBeat) === bar);
				if (!inBar.some((piece) => addsRub(song, piece, piece.chord))) pieces[bar] = inBar;
			}
		}
		yield;
	}
	return { ...song, chords: chordsOf(song, pieces.flat()) };
}

/** The works must be run in order, since each harmonization steers clear of those before it. */
export function melodyFits(sketch: Sketch): Work<Variant>[] {
	const { song, bars } = sketch;
	const stretches: Stretch[] = [];
	return FITS.map(function* ({ words, stages }, index) {
		const inKey = renameKey(song, tuneKey(song) ?? keyOf(song));
		for (const stretch of index === 0 ? phrasesIn(song, bars, STRETCH_BARS) : []) {
			const tune = tuneIn(inKey, stretch);
			if (tune.notes.length > 0)
				stretches.push({ ...stretch, tune, chances: bundledChances(tune), tried: [] });
			yield;
		}
		const { chords } = yield* fitted(sketch, stretches);
		if (stages.length === 0 || stretches.length === 0) return { words, chords };
		let alikeId = 0;
		const plain = separateUnlike({ ...inKey, chords }, () => String(alikeId++));
		const dressed = sketchOf(plain, bars);
		const phrases = dressed.phrases.filter(
			(phrase) => notesIn(song, spanOfBars(song, phrase)).length > 0,
		);
		return { words, chords: (yield* restyled({ ...dressed, phrases }, stages)).chords };
	});
}
