import type { Semitones } from '../../units';
import { TONE } from '../quality';

interface TensionTone {
	readonly label: string;
	readonly tone: Semitones;
	/** What adding it does to a chord. */
	readonly effect: string;
}

/** The notes that the chips add, in the order of their places: the mild ones, then the spicy ones. */
export const TENSION_TONES: readonly TensionTone[] = [
	{ label: '6', tone: TONE.sixth, effect: 'sweetens it' },
	{ label: '7', tone: TONE.minorSeventh, effect: 'gives it soul' },
	{ label: 'maj7', tone: TONE.majorSeventh, effect: 'adds a glow' },
	{ label: '9', tone: TONE.ninth, effect: 'opens it up' },
	{ label: '11', tone: TONE.eleventh, effect: 'widens it' },
	{ label: '13', tone: TONE.thirteenth, effect: 'makes it jazzy' },
	{ label: 'sus4', tone: TONE.fourth, effect: 'leaves it hanging' },
	{ label: 'sus2', tone: TONE.second, effect: 'makes it airy' },
	{ label: 'b5', tone: TONE.flatFifth, effect: 'unsettles it' },
	{ label: '#5', tone: TONE.sharpFifth, effect: 'makes it restless' },
	{ label: 'b9', tone: TONE.flatNinth, effect: 'darkens it' },
	{ label: '#9', tone: TONE.sharpNinth, effect: 'adds grit' },
	{ label: '#11', tone: TONE.sharpEleventh, effect: 'adds sparkle' },
	{ label: 'b13', tone: TONE.flatThirteenth, effect: 'weighs it down' },
];

/** A chord tone as its chip names it: 13 semitones is "b9". */
export function toneLabel(interval: Semitones): string | null {
	return TENSION_TONES.find(({ tone }) => tone === interval)?.label ?? null;
}

/** What a tap did, given the chip as it was before: "The 9 opens it up", or "The 9 is taken out". */
export function describeTap(chip: { readonly label: string; readonly on: boolean }): string {
	// On a diminished chord the 6 is called dim7, and is anything but sweet.
	const effect =
		TENSION_TONES.find(({ label }) => label === chip.label)?.effect ?? 'adds suspense';
	return `The ${chip.label} ${chip.on ? 'is taken out' : effect}`;
}
