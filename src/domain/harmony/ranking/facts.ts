// What is counted in real songs. The corpus script and the ranking both name a count through these.
import { modulo } from '../../numbers';
import { rootInterval, type Chord } from '../../theory/chord';
import { triadOf } from '../../theory/chord-shape';
import { isMinorKey, type Key } from '../../theory/key';
import { hasTones, isDiminished, isDominantSeventh, TONE } from '../../theory/quality';
import type { Semitones } from '../../units';
import type { Counts } from './model';

/** A chord as it stands in its key, named from coarse to fine: in C, G9 is degree "7:maj", exactly "7:9". */
export interface Placed {
	readonly mode: 'M' | 'm';
	readonly offset: Semitones;
	readonly triad: string;
	readonly degree: string;
	/** The triad and whether it has a minor seventh, which decides where a chord wants to go. */
	readonly kind: string;
	/** The quality, with any slash bass. */
	readonly form: string;
	readonly exact: string;
}

export type Fact = readonly [context: string, outcome: string];

/** How many songs it takes before a context's own counts outweigh the coarser estimate. */
const SMOOTHING = 16;

/** The share of an outcome about which nothing is known. */
const UNSEEN = 0.005;

/** An altered dominant moves like any other. No hit is in locrian, so its home counts as minor's. */
function countedTriad({ root, quality }: Chord, key: Key): string {
	if (isDominantSeventh(quality)) return 'maj';
	return key.scale === 'locrian' && root === key.root && isDiminished(quality)
		? 'm'
		: triadOf(quality);
}

export function placed(chord: Chord, key: Key): Placed {
	const offset = rootInterval(key, chord);
	const triad = countedTriad(chord, key);
	const form =
		chord.bass === null
			? chord.quality
			: `${chord.quality}/${modulo(chord.bass - chord.root, 12)}`;
	return {
		mode: isMinorKey(key) ? 'm' : 'M',
		offset,
		triad,
		degree: `${offset}:${triad}`,
		kind: hasTones(chord.quality, TONE.minorSeventh) ? `${triad}+7` : triad,
		form,
		exact: `${offset}:${form}`,
	};
}

function leap(from: Placed, to: Placed): Semitones {
	return modulo(to.offset - from.offset, 12);
}

/** Those without a mode hold in any key, so they carry over to chords that no hit has used. */
export const FACTS = {
	degree: (a: Placed): Fact => [`degree ${a.mode}`, a.degree],
	opening: (a: Placed): Fact => [`opening ${a.mode}`, a.degree],
	form: (a: Placed): Fact => [`form ${a.triad}`, a.form],
	formOnDegree: (a: Placed): Fact => [`form ${a.mode} ${a.degree}`, a.form],
	formBefore: (a: Placed, b: Placed): Fact => [`form ${a.mode} ${a.degree} ${b.degree}`, a.form],
	leap: (a: Placed, b: Placed): Fact => [`leap ${a.kind}`, `${leap(a, b)}:${b.triad}`],
	secondLeap: (a: Placed, b: Placed, c: Placed): Fact => [
		`leap ${a.triad} ${leap(a, b)}:${b.kind}`,
		`${leap(b, c)}:${c.triad}`,
	],
	move: (a: Placed, b: Placed): Fact => [`move ${a.mode} ${a.degree}`, b.degree],
	secondMove: (a: Placed, b: Placed, c: Placed): Fact => [
		`move ${a.mode} ${a.degree} ${b.degree}`,
		c.degree,
	],
	formSwap: (a: Placed, b: Placed): Fact => [`swap ${a.form}`, `${leap(a, b)}:${b.form}`],
	degreeSwap: (a: Placed, b: Placed): Fact => [`swap ${a.mode} ${a.degree}`, b.degree],
	exactSwap: (a: Placed, b: Placed): Fact => [`trade ${a.mode} ${a.exact}`, b.exact],
};

/** The outcome's share of its context. Where songs are few it backs off to a coarser share. */
export function share(counts: Counts, [context, outcome]: Fact, coarser = UNSEEN): number {
	const tally = counts[context];
	if (!tally) return coarser;
	return ((tally.of[outcome] ?? 0) + SMOOTHING * coarser) / (tally.n + SMOOTHING);
}

/** How often `chord` comes after the one or two chords given, in this key's mode. */
export function moveShare(counts: Counts, before: readonly Placed[], chord: Placed): number {
	const [last, earlier] = [before.at(-1), before.at(-2)];
	const anywhere = share(counts, FACTS.degree(chord));
	if (!last) return anywhere;
	const afterLast = share(counts, FACTS.move(last, chord), anywhere);
	return earlier ? share(counts, FACTS.secondMove(earlier, last, chord), afterLast) : afterLast;
}

/** The same, by the leaps between the roots alone, whatever the key. */
export function leapShare(counts: Counts, before: readonly Placed[], chord: Placed): number {
	const [last, earlier] = [before.at(-1), before.at(-2)];
	if (!last) return 1;
	const afterLast = share(counts, FACTS.leap(last, chord));
	return earlier ? share(counts, FACTS.secondLeap(earlier, last, chord), afterLast) : afterLast;
}
