// What is counted in real songs. The corpus script and the ranking both name a count through these.
import { modulo } from '../../numbers';
import { bassOf, rootInterval, type Chord } from '../../theory/chord';
import { triadOf } from '../../theory/chord-shape';
import { isMinorKey, type Key } from '../../theory/key';
import { hasTones, isDiminished, isDominantSeventh, TONE } from '../../theory/quality';
import type { Semitones } from '../../units';
import type { Position } from '../position';
import type { Fact, Share } from './counts';

/** A chord as it stands in its key, named from coarse to fine, as if the tonic were C. */
export interface Placed {
	readonly mode: 'M' | 'm';
	readonly offset: Semitones;
	readonly triad: string;
	/** The root and triad: "Dm". */
	readonly degree: string;
	/** The triad and whether it has a minor seventh, which decides where a chord wants to go. */
	readonly kind: string;
	/** The quality, with any slash bass. */
	readonly form: string;
	/** The root and form: "Dm9". */
	readonly exact: string;
	readonly bass: string;
}

/** One letter for each number of semitones keeps the table small. A small letter is a flat. */
const LETTERS = 'CdDeEFgGaAbB';

/** An altered dominant moves like any other. No hit is in locrian, so its home counts as minor's. */
function countedTriad({ root, quality }: Chord, key: Key): string {
	if (isDominantSeventh(quality)) return 'maj';
	return key.scale === 'locrian' && root === key.root && isDiminished(quality)
		? 'm'
		: triadOf(quality);
}

function suffix(quality: string): string {
	return quality === 'maj' ? '' : quality;
}

export function placed(chord: Chord, key: Key): Placed {
	const offset = rootInterval(key, chord);
	const triad = suffix(countedTriad(chord, key));
	const slash = chord.bass === null ? '' : `/${LETTERS[modulo(chord.bass - chord.root, 12)]}`;
	const form = suffix(chord.quality) + slash;
	return {
		mode: isMinorKey(key) ? 'm' : 'M',
		offset,
		triad,
		degree: LETTERS[offset] + triad,
		kind: hasTones(chord.quality, TONE.minorSeventh) ? `${triad}7` : triad,
		form,
		exact: LETTERS[offset] + form,
		bass: LETTERS[modulo(bassOf(chord) - key.root, 12)],
	};
}

function leap(from: Placed, to: Placed): string {
	return LETTERS[modulo(to.offset - from.offset, 12)];
}

/**
 * The first letter of a context tells the facts apart. Those without a mode hold in any key, so
 * they carry over to chords that no counted song has used.
 */
export const FACTS = {
	degree: (a: Placed): Fact => [`a${a.mode}`, a.degree],
	degreeAt: (a: Placed, position: Position): Fact => [`b${a.mode}${position}`, a.degree],
	form: (a: Placed): Fact => [`c${a.triad}`, a.form],
	formOnDegree: (a: Placed): Fact => [`d${a.mode}${a.degree}`, a.form],
	formAt: (a: Placed, position: Position): Fact => [`e${a.mode}${a.degree} ${position}`, a.form],
	formBefore: (a: Placed, b: Placed): Fact => [`f${a.triad} ${leap(a, b)}${b.kind}`, a.form],
	formAfter: (a: Placed, b: Placed): Fact => [`g${a.form} ${leap(a, b)}${b.triad}`, b.form],
	leap: (a: Placed, b: Placed): Fact => [`h${a.kind}`, leap(a, b) + b.triad],
	secondLeap: (a: Placed, b: Placed, c: Placed): Fact => [
		`i${a.kind} ${leap(a, b)}${b.kind}`,
		leap(b, c) + c.triad,
	],
	thirdLeap: (before: readonly Placed[], b: Placed): Fact => {
		const last = before.at(-1) ?? b;
		return [`t${before.slice(-3).map((a) => leap(a, last) + a.kind)}`, leap(last, b) + b.triad];
	},
	move: (a: Placed, b: Placed): Fact => [`j${a.mode}${a.degree}`, b.degree],
	exactMove: (a: Placed, b: Placed): Fact => [`k${a.mode}${a.exact}`, b.degree],
	secondMove: (a: Placed, b: Placed, c: Placed): Fact => [
		`l${a.mode}${a.degree} ${b.degree}`,
		c.degree,
	],
	thirdMove: (before: readonly Placed[], b: Placed): Fact => [
		`p${b.mode}${before.slice(-3).map(({ degree }) => degree)}`,
		b.degree,
	],
	moveAfterNext: (a: Placed, c: Placed): Fact => [`q${a.mode}${a.exact}`, c.degree],
	formInto: (a: Placed, b: Placed): Fact => [`r${a.mode}${a.degree} ${b.degree}`, a.form],
	formLeap: (a: Placed, b: Placed): Fact => [`s${a.form}`, leap(a, b) + b.triad],
	formSwap: (a: Placed, b: Placed): Fact => [`m${a.form}`, leap(a, b) + b.form],
	degreeSwap: (a: Placed, b: Placed): Fact => [`n${a.mode}${a.degree}`, b.degree],
	exactSwap: (a: Placed, b: Placed): Fact => [`o${a.mode}${a.exact}`, b.exact],
};

/** How often a triad on this degree is played in this form. */
export function formShare(share: Share, chord: Placed): number {
	return share(FACTS.formOnDegree(chord), share(FACTS.form(chord)));
}

/** How often `chord` comes after the one or two chords given, in this key's mode. */
export function moveShare(share: Share, chord: Placed, last?: Placed, earlier?: Placed): number {
	const anywhere = share(FACTS.degree(chord));
	if (!last) return anywhere;
	const afterLast = share(FACTS.move(last, chord), anywhere);
	return earlier ? share(FACTS.secondMove(earlier, last, chord), afterLast) : afterLast;
}

/** The same, by the leaps between the roots alone, whatever the key. */
export function leapShare(share: Share, chord: Placed, last?: Placed, earlier?: Placed): number {
	if (!last) return 1;
	const afterLast = share(FACTS.leap(last, chord));
	return earlier ? share(FACTS.secondLeap(earlier, last, chord), afterLast) : afterLast;
}

/** How much likelier a degree is at this position than anywhere, in log odds. */
export function positionOdds(share: Share, chord: Placed, position: Position): number {
	const anywhere = moveShare(share, chord);
	return Math.log(share(FACTS.degreeAt(chord, position), anywhere) / anywhere);
}
