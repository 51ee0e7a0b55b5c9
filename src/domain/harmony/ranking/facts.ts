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
export interface ChordInKey {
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

export function chordInKey(chord: Chord, key: Key): ChordInKey {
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

function leap(from: ChordInKey, to: ChordInKey): string {
	return LETTERS[modulo(to.offset - from.offset, 12)];
}

/**
 * The first letter of a context tells the facts apart. Those without a mode hold in any key, so
 * they carry over to chords that no counted song has used.
 */
export const FACTS = {
	degree: (a: ChordInKey): Fact => [`a${a.mode}`, a.degree],
	degreeAt: (a: ChordInKey, position: Position): Fact => [`b${a.mode}${position}`, a.degree],
	form: (a: ChordInKey): Fact => [`c${a.triad}`, a.form],
	formOnDegree: (a: ChordInKey): Fact => [`d${a.mode}${a.degree}`, a.form],
	formAt: (a: ChordInKey, position: Position): Fact => [
		`e${a.mode}${a.degree} ${position}`,
		a.form,
	],
	formBefore: (a: ChordInKey, b: ChordInKey): Fact => [
		`f${a.triad} ${leap(a, b)}${b.kind}`,
		a.form,
	],
	formAfter: (a: ChordInKey, b: ChordInKey): Fact => [
		`g${a.form} ${leap(a, b)}${b.triad}`,
		b.form,
	],
	leap: (a: ChordInKey, b: ChordInKey): Fact => [`h${a.kind}`, leap(a, b) + b.triad],
	secondLeap: (a: ChordInKey, b: ChordInKey, c: ChordInKey): Fact => [
		`i${a.kind} ${leap(a, b)}${b.kind}`,
		leap(b, c) + c.triad,
	],
	thirdLeap: (before: readonly ChordInKey[], b: ChordInKey): Fact => {
		const last = before.at(-1) ?? b;
		return [`t${before.slice(-3).map((a) => leap(a, last) + a.kind)}`, leap(last, b) + b.triad];
	},
	move: (a: ChordInKey, b: ChordInKey): Fact => [`j${a.mode}${a.degree}`, b.degree],
	exactMove: (a: ChordInKey, b: ChordInKey): Fact => [`k${a.mode}${a.exact}`, b.degree],
	secondMove: (a: ChordInKey, b: ChordInKey, c: ChordInKey): Fact => [
		`l${a.mode}${a.degree} ${b.degree}`,
		c.degree,
	],
	thirdMove: (before: readonly ChordInKey[], b: ChordInKey): Fact => [
		`p${b.mode}${before.slice(-3).map(({ degree }) => degree)}`,
		b.degree,
	],
	moveAfterNext: (a: ChordInKey, c: ChordInKey): Fact => [`q${a.mode}${a.exact}`, c.degree],
	formInto: (a: ChordInKey, b: ChordInKey): Fact => [`r${a.mode}${a.degree} ${b.degree}`, a.form],
	formLeap: (a: ChordInKey, b: ChordInKey): Fact => [`s${a.form}`, leap(a, b) + b.triad],
	formSwap: (a: ChordInKey, b: ChordInKey): Fact => [`m${a.form}`, leap(a, b) + b.form],
	degreeSwap: (a: ChordInKey, b: ChordInKey): Fact => [`n${a.mode}${a.degree}`, b.degree],
	exactSwap: (a: ChordInKey, b: ChordInKey): Fact => [`o${a.mode}${a.exact}`, b.exact],
};

/** How often a triad on this degree is played in this form. */
export function formShare(share: Share, chord: ChordInKey): number {
	return share(FACTS.formOnDegree(chord), share(FACTS.form(chord)));
}

/** How often `chord` comes after the one or two chords given, in this key's mode. */
export function moveShare(
	share: Share,
	chord: ChordInKey,
	last?: ChordInKey,
	earlier?: ChordInKey,
): number {
	const anywhere = share(FACTS.degree(chord));
	if (!last) return anywhere;
	const afterLast = share(FACTS.move(last, chord), anywhere);
	return earlier ? share(FACTS.secondMove(earlier, last, chord), afterLast) : afterLast;
}

/** The same, by the leaps between the roots alone, whatever the key. */
export function leapShare(
	share: Share,
	chord: ChordInKey,
	last?: ChordInKey,
	earlier?: ChordInKey,
): number {
	if (!last) return 1;
	const afterLast = share(FACTS.leap(last, chord));
	return earlier ? share(FACTS.secondLeap(earlier, last, chord), afterLast) : afterLast;
}

/** How much likelier a degree is at this position than anywhere, in log odds. */
export function positionOdds(share: Share, chord: ChordInKey, position: Position): number {
	const anywhere = moveShare(share, chord);
	return Math.log(share(FACTS.degreeAt(chord, position), anywhere) / anywhere);
}
