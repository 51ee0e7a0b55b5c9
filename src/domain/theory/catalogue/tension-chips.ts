import { memoise } from '../../memoise';
import type { Semitones } from '../../units';
import type { Chord } from '../chord';
import { triadOf, type Triad } from '../chord-shape';
import { thirdOf } from '../diatonic';
import { inScale, keyId, type Key } from '../key';
import { nearestQuality, notesNotIn } from '../nearest-quality';
import { QUALITIES, qualityOf, TONE, type Quality } from '../quality';
import { TENSION_TONES } from './tension-tones';

export interface TensionChip {
	readonly tone: Semitones;
	readonly label: string;
	readonly on: boolean;
	/** False for a "colour" chip, which brings in a note from outside the scale. */
	readonly inScale: boolean;
	/** The quality that a tap gives. Null where the chip means nothing on this chord. */
	readonly toggled: string | null;
}

/** The triad under a chord's chips. Only the sus chips and b5 move it from one to another. */
type Foundation = Exclude<Triad, 'aug' | '5'>;

/**
 * Every chip, always in the same order. A tap lands on the nearest bundled quality with or without
 * the chip's note, which is how a chip drops what it conflicts with and brings what it needs.
 * `third` is the one that a sus chord goes back to.
 */
export function tensionChips(
	chord: Chord,
	key: Key,
	third: Semitones = thirdOf(chord, key),
): readonly TensionChip[] {
	return rememberedChips([chord, key, third]);
}

const rememberedChips = memoise(
	(input: Parameters<typeof chipsOn>) => chipsOn(...input),
	([{ root, quality }, key, third]) => `${root} ${quality} ${keyId(key)} ${third}`,
);

function chipsOn(chord: Chord, key: Key, third: Semitones): TensionChip[] {
	const quality = qualityOf(chord.quality);
	const plain = third === TONE.minorThird ? 'm' : 'maj';
	const foundation = foundationOf(quality) ?? plain;
	const outsideNotes = (intervals: readonly Semitones[]): number =>
		intervals.filter((interval) => !inScale(chord.root + interval, key)).length;
	// On a tie the scale decides: 13 brings a major seventh to C, and a minor one to G.
	const byFit = QUALITIES.map((other, rank) => ({
		other,
		rank,
		outside: outsideNotes(other.intervals),
	}))
		.sort((a, b) => a.outside - b.outside || a.rank - b.rank)
		.map(({ other }) => ({ other, builtOn: foundationOf(other) }));

	return TENSION_TONES.map(({ label: name, tone }) => {
		const label = tone === TONE.sixth && foundation === 'dim' ? 'dim7' : name;
		const on = quality.intervals.includes(tone);
		const target = foundationAfter(foundation, label, on, plain);
		const candidates = byFit
			.filter(({ other, builtOn }) => builtOn === target && answersTap(other, tone, on))
			.map(({ other }) => other);
		if (candidates.length === 0) return { tone, label, on, inScale: true, toggled: null };

		const kept = quality.intervals.filter(
			(interval) => interval !== tone && !(isSus(tone) && isSus(interval)),
		);
		const landed = nearestQuality(on ? kept : [...kept, tone], candidates);
		const brought = on ? [] : notesNotIn(landed.intervals, quality.intervals);
		return {
			tone,
			label,
			on,
			inScale: outsideNotes([tone, ...brought]) === 0,
			toggled: landed.name,
		};
	});
}

function isSus(tone: Semitones): boolean {
	return tone === TONE.second || tone === TONE.fourth;
}

function answersTap({ intervals }: Quality, tone: Semitones, wasOn: boolean): boolean {
	return wasOn ? notesNotIn([tone], intervals).length > 0 : intervals.includes(tone);
}

/** Null for a power chord, which has no third and nothing in its place. */
function foundationOf({ name }: Quality): Foundation | null {
	const triad = triadOf(name);
	if (triad === '5') return null;
	return triad === 'aug' ? 'maj' : triad;
}

function foundationAfter(
	foundation: Foundation,
	label: string,
	wasOn: boolean,
	plain: Foundation,
): Foundation {
	if (foundation === 'dim') return label === 'b5' ? 'm' : foundation;
	if (label === 'sus2' || label === 'sus4') return wasOn ? plain : label;
	return label === 'b5' && foundation === 'm' ? 'dim' : foundation;
}
