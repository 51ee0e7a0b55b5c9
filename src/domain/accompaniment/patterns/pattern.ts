import type { Part } from '../../song/song';
import type { TimeSig } from '../../theory/meter';
import type { Beats, Pitch } from '../../units';
import type { InstrumentId } from '../instrument';

interface StepTiming {
	/** Swing and triplets are written in, so the MIDI file keeps them. */
	readonly beatOffset: Beats;
	readonly lengthBeats: Beats;
	readonly velocity: number;
}

interface PitchedTiming extends StepTiming {
	/** Octaves up or down. */
	readonly octave?: number;
	/** Within a beat of a change, play the coming chord and tie over. */
	readonly push?: boolean;
}

export interface DrumStep extends StepTiming {
	readonly kind: 'drum';
	readonly note: Pitch;
}

export interface DegreeStep extends PitchedTiming {
	/** The last three are for the bass. */
	readonly kind: 'root' | 'fifth' | 'sixth' | 'seventh' | 'approach';
}

export interface ChordToneStep extends PitchedTiming {
	readonly kind: 'chordTone';
	/** Counted from 0 at the bottom, wrapping up an octave. */
	readonly n: number;
}

export interface ChordStep extends PitchedTiming {
	readonly kind: 'chord';
	/** A down strum starts on the lowest note. Without one the notes are struck together. */
	readonly strum?: 'down' | 'up';
	/** Leaves a note out of the voicing, or doubles one. */
	readonly weight?: 'thin' | 'full';
}

export type PitchedStep = DegreeStep | ChordToneStep | ChordStep;
export type PatternStep = DrumStep | PitchedStep;

export interface Pattern {
	readonly id: string;
	readonly name: string;
	readonly genre: string;
	readonly part: Part;
	readonly timeSig: TimeSig;
	readonly instrument: InstrumentId;
	/** Which notes swing, if any: a swung pair falls two thirds and one third. */
	readonly swing: 'eighths' | 'sixteenths' | null;
	/** It plays bare roots and fifths, whatever the chord. */
	readonly power?: boolean;
	readonly lengthBeats: Beats;
	/** In time order. */
	readonly steps: readonly PatternStep[];
}
