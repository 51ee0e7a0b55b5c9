import { memoise } from '../../memoise';
import { mean } from '../../numbers';
import type { ChordEvent } from '../../song/song';
import { inOctave } from '../../theory/octave';
import type { Pitch, Semitones } from '../../units';
import { shapesOf, type VoicingShape } from './voicing-shapes';

/** The notes that the harmony part plays for a chord, from the bottom up. */
export type Voicing = readonly Pitch[];

interface Candidate {
	readonly voicing: Voicing;
	/** What counts against it whatever came before, weighed in semitones of movement. */
	readonly cost: number;
}

/** Voicings are pulled toward the E and F of their octave, which leaves room above for a tune. */
const HOME: Semitones = 4.5;
const MUDDY_BELOW: Pitch = 48;
const COST = { pull: 0.25, open: 3, semitone: 1, minorNinth: 8, mud: 2 };

/** The middle of every voicing lies in the chord's own octave, so none can drift. */
function place(shape: VoicingShape, { root, voicingOctave }: ChordEvent): Voicing {
	const octave = voicingOctave - Math.floor((root + mean(shape)) / 12);
	return shape.map((note) => inOctave(root, octave) + note);
}

function costOf(voicing: Voicing, octave: number): number {
	const pairsApart = (gap: Semitones): number =>
		voicing.filter((pitch) => voicing.includes(pitch + gap)).length;
	const isOpen = voicing[voicing.length - 1] - voicing[0] > 12;
	return (
		COST.pull * (mean(voicing) - inOctave(HOME, octave)) ** 2 +
		(isOpen ? COST.open : 0) +
		COST.semitone * pairsApart(1) +
		COST.minorNinth * pairsApart(13) +
		COST.mud * Math.max(0, MUDDY_BELOW - voicing[0])
	);
}

function candidatesFor(chord: ChordEvent): Candidate[] {
	return shapesOf(chord.quality, chord.bass !== null)
		.map((shape) => place(shape, chord))
		.map((voicing) => ({ voicing, cost: costOf(voicing, chord.voicingOctave) }))
		.sort((a, b) => a.cost - b.cost);
}

/** How far the notes of one voicing lie from their nearest neighbours in another. */
function reach(from: Voicing, to: Voicing): Semitones {
	let total = 0;
	for (const pitch of from) {
		let nearest = Infinity;
		for (const other of to) nearest = Math.min(nearest, Math.abs(pitch - other));
		total += nearest;
	}
	return total;
}

function nearestVoicing(candidates: readonly Candidate[], last: Voicing | undefined): Voicing {
	let best: Candidate = { voicing: [], cost: Infinity };
	for (const { voicing, cost: ownCost } of candidates) {
		if (voicing === last) return last;
		if (ownCost >= best.cost) continue;
		const cost = last ? ownCost + reach(last, voicing) + reach(voicing, last) : ownCost;
		if (cost < best.cost) best = { voicing, cost };
	}
	return best.voicing;
}

/** Songs make the same few changes over and over, so each is worked out once. */
const voicersOf = memoise((_quality: ChordEvent['quality']) =>
	memoise(
		(chord: ChordEvent) => {
			const candidates = candidatesFor(chord);
			return memoise((last: Voicing | undefined) => nearestVoicing(candidates, last));
		},
		// One number for the root's pitch and whether there is a bass: cheaper to make than a string.
		({ root, voicingOctave, bass }) =>
			2 * inOctave(root, voicingOctave) + Number(bass !== null),
	),
);

/** A voicing for each chord, led from the song's first, so that playback can start anywhere. */
export function voiceChords(chords: readonly ChordEvent[]): Voicing[] {
	let last: Voicing | undefined;
	return chords.map((chord) => (last = voicersOf(chord.quality)(chord)(last)));
}
