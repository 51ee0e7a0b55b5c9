import { range } from '../../numbers';
import { endOf, type Span } from '../../song/song';
import { overlapOf } from '../../song/spans';
import { chordOn, chordPitchClasses, isDiatonic, sameChord, type Chord } from '../../theory/chord';
import { diatonicTriads } from '../../theory/diatonic';
import { inScale, type Key } from '../../theory/key';
import { METERS } from '../../theory/meter';
import type { PitchClass } from '../../units';
import { bestPath } from '../best-path';
import { rubbingNotes } from '../melody-fit';
import { isModal, modeLean } from '../mode';
import { arrivals, cadenceGain } from './cadences';
import { legatoNotes, signatureRoot, slotBeats, type Tune } from './tune-clues';
import { TRIAD_COUNT } from './tune-network';

/** In the units of a chord's chance. A rub costs this if it lasts the whole slot. */
const RUB_COST = 0.6;
const MID_BAR_COST = 0.08;
const HOLDING_COST = 0.04;
/** Between likely chords, the one that holds the tune's notes sounds right at first hearing. */
const SUPPORT_GAIN = 0.2;
/** A phrase that comes to rest with no change of chord has no cadence. */
const NO_CADENCE_COST = 0.3;

const OPTIONS = 6;

export interface SlotChord {
	readonly slot: number;
	readonly chord: Chord;
	readonly chance: number;
	/** The share of the slot's melody that lies on the chord's notes. */
	readonly support: number;
}

export interface Taste {
	gainOf(option: SlotChord): number;
	/** The cost of going from one chord to another, or of holding one over a bar line. */
	costOf(from: Chord, to: Chord): number;
}

export const LIKELIEST: Taste = {
	gainOf: ({ chance, support }) => chance + SUPPORT_GAIN * support,
	costOf: (from, to) => (from === to ? HOLDING_COST : 0),
};

/** The chords that the model's triads stand for. Locrian's diminished home counts as minor's. */
export function triadsOf(key: Key): Chord[] {
	const isLocrianHome = (chord: Chord): boolean =>
		key.scale === 'locrian' && sameChord(chord, chordOn(key.root, 'm'));
	return range(0, TRIAD_COUNT)
		.map((triad) => chordOn(signatureRoot(key) + triad, triad < 12 ? 'maj' : 'm'))
		.map((chord) => (isLocrianHome(chord) ? diatonicTriads(key)[0] : chord));
}

export function slotSpan({ timeSig }: Tune, slot: number, fromBar = 0): Span {
	const startBeat = fromBar * METERS[timeSig].barBeats + slot * slotBeats(timeSig);
	return { startBeat, lengthBeats: slotBeats(timeSig) };
}

/** Each note that sounds in a slot, with its share of the slot. */
function notesOf(notes: Tune['notes'], span: Span): { note: PitchClass; share: number }[] {
	const [start, end] = [span.startBeat, endOf(span)];
	return notes
		.filter((note) => note.startBeat < end && endOf(note) > start)
		.map((note) => ({
			note: note.pitch % 12,
			share: overlapOf(note, span).lengthBeats / span.lengthBeats,
		}));
}

/** A triad for each slot: what is most wanted, as far as phrases still cadence and chords keep still. */
export function harmonize(
	tune: Tune,
	chances: readonly Float64Array[],
	taste = LIKELIEST,
): Chord[] {
	const { key } = tune;
	const [cadence, held] = [cadenceGain(tune), legatoNotes(tune)];
	const triads = triadsOf(key).map((chord, index) => ({
		chord,
		index,
		lean: Math.exp(modeLean(chord, key)),
		tones: chordPitchClasses(chord),
		rubs: rubbingNotes(chord, range(0, 12), key),
		isOffered: !isModal(key) || isDiatonic(chord, key),
	}));

	const options = chances.map((row, slot) => {
		const notes = notesOf(held, slotSpan(tune, slot));
		const shareOn = (some?: readonly PitchClass[]): number =>
			notes.reduce(
				(sum, { note, share }) => (!some || some.includes(note) ? sum + share : sum),
				0,
			);
		const [sung, strays] = [shareOn(), notes.some(({ note }) => !inScale(note, key))];
		const offered = triads.filter(({ isOffered }) => isOffered || strays);
		const total = offered.reduce((sum, { index, lean }) => sum + row[index] * lean, 0);
		return offered
			.map(({ chord, index, lean, tones, rubs }) => {
				const support = sung > 0 ? shareOn(tones) / sung : 1;
				const wish = taste.gainOf({
					slot,
					chord,
					chance: (row[index] * lean) / total,
					support,
				});
				return {
					chord,
					slot,
					gain: wish + cadence(slot, chord) - RUB_COST * shareOn(rubs) ** 2,
				};
			})
			.sort((a, b) => b.gain - a.gain)
			.slice(0, OPTIONS);
	});

	const slotsInBar = METERS[tune.timeSig].strongBeats.length;
	const arrivalSlots = arrivals(tune).map(({ slot }) => slot);
	return bestPath(options, (from, { chord, slot, gain }) => {
		const isMidBar = slot % slotsInBar > 0;
		if (!from || (isMidBar && from.chord === chord)) return -gain;
		const stalls = from.chord === chord && arrivalSlots.includes(slot);
		return (
			taste.costOf(from.chord, chord) +
			(isMidBar ? MID_BAR_COST : 0) +
			(stalls ? NO_CADENCE_COST : 0) -
			gain
		);
	}).map(({ chord }) => chord);
}
