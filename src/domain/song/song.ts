import type { Chord } from '../theory/chord';
import type { Key, ScaleType } from '../theory/key';
import { METERS, type TimeSig } from '../theory/meter';
import type { Beats, Bpm, Pitch, PitchClass, Semitones, Timestamp } from '../units';

export const MAX_TITLE_LENGTH = 60;
export const MIN_TEMPO = 40;
export const MAX_TEMPO = 240;
export const DEFAULT_TEMPO = 100;
export const MAX_BARS = 256;
export const MAX_NOTES = 5000;
export const MAX_SECTION_NAME_LENGTH = 30;
export const MAX_WORDS_LENGTH = 2000;
export const MAX_CAPO = 11;
export const PHRASE_BARS = 4;
export const MIN_CHORD_BEATS = 0.5;
export const VOICING_OCTAVES = [3, 4, 5] as const;
export const DEFAULT_VOICING_OCTAVE = 4;

export const PARTS = ['drums', 'bass', 'harmony'] as const;
export type Part = (typeof PARTS)[number];

export const TRACKS = ['melody', ...PARTS] as const;
export type Track = (typeof TRACKS)[number];

export const LEVELS = ['off', 'quiet', 'normal', 'loud'] as const;
export type Level = (typeof LEVELS)[number];
export type Levels = Readonly<Record<Track, Level>>;

export const NORMAL_LEVELS: Levels = {
	melody: 'normal',
	drums: 'normal',
	bass: 'normal',
	harmony: 'normal',
};

/** The default comes first. */
export const MELODY_INSTRUMENTS = [
	'flute',
	'piano',
	'electric_piano',
	'vibes',
	'steel_guitar',
	'clean_guitar',
] as const;
export type MelodyInstrument = (typeof MELODY_INSTRUMENTS)[number];

/** How the band plays a section. */
export const ENERGIES = ['soft', 'steady', 'big'] as const;
export type Energy = (typeof ENERGIES)[number];

/** A pattern id for each part; null turns the part off. */
export type Band = Readonly<Record<Part, string | null>>;

/** Edits stay pure by taking their source of ids as an argument. */
export type NewId = () => string;

export interface Span {
	readonly startBeat: Beats;
	readonly lengthBeats: Beats;
}

/** Counted from 0, with `toBar` left out: the screen's "bars 3–4" is 2 to 4. */
export interface BarRange {
	readonly fromBar: number;
	readonly toBar: number;
}

interface SongEntity {
	readonly id: string;
	readonly songId: string;
}

interface Tieable {
	/** It is the rest of one that a bar edit cut in two, and joins it if they meet again. */
	readonly tied?: true;
}

export interface ChordEvent extends SongEntity, Span, Tieable, Chord {
	readonly voicingOctave: number;
}

export interface MelodyNote extends SongEntity, Span, Tieable {
	readonly pitch: Pitch;
	readonly velocity: number;
	readonly takeId: string;
}

/** The bars that a take added, and what they held then, to tell whether they were edited since. */
export interface AddedBars extends BarRange {
	readonly contents: string;
	readonly band: string;
}

export interface Take extends SongEntity {
	readonly createdAt: Timestamp;
	readonly noteCount: number;
	/** How far changes of key have moved it since it was made. */
	readonly transposedBy: Semitones;
	readonly addedBars: AddedBars | null;
}

export interface PatternAssignment extends SongEntity, BarRange {
	readonly part: Part;
	readonly patternId: string;
}

export interface Section extends SongEntity, BarRange {
	readonly name: string;
	readonly energy: Energy;
	readonly words: string;
	/** Sections that share it are alike: one length, the same chords and the same band. */
	readonly alikeId: string;
}

export interface Song {
	readonly id: string;
	readonly title: string;
	readonly keyRoot: PitchClass;
	readonly scaleType: ScaleType;
	readonly tempo: Bpm;
	readonly timeSig: TimeSig;
	readonly bars: number;
	readonly loopStartBeat: Beats;
	readonly loopEndBeat: Beats;
	readonly loopOn: boolean;
	readonly levels: Levels;
	readonly melodyInstrument: MelodyInstrument;
	/** The fret where the user puts a capo, or 0. It changes the shapes shown, never the sound. */
	readonly capo: number;
	/** The user has turned down the offer of a key that fits better. */
	readonly keyHintDismissed: boolean;
	readonly sourceProgressionId: string | null;
	readonly createdAt: Timestamp;
	readonly updatedAt: Timestamp;
	/** In time order and never overlapping; a gap is a rest. */
	readonly chords: readonly ChordEvent[];
	/** In time order, then oldest first, each at its own length. `heardNotes` gives what sounds. */
	readonly notes: readonly MelodyNote[];
	/** Oldest first; none is empty. */
	readonly takes: readonly Take[];
	/** Those of one part never overlap; where none covers a bar, the part is off. */
	readonly assignments: readonly PatternAssignment[];
	/** None in a plain loop. Otherwise they are in order, and every bar is in exactly one. */
	readonly sections: readonly Section[];
}

export function keyOf(song: Pick<Song, 'keyRoot' | 'scaleType'>): Key {
	return { root: song.keyRoot, scale: song.scaleType };
}

export function barBeats(song: Pick<Song, 'timeSig'>): Beats {
	return METERS[song.timeSig].barBeats;
}

export function songBeats(song: Pick<Song, 'timeSig' | 'bars'>): Beats {
	return song.bars * barBeats(song);
}

/** The bar that holds a beat, counted from 0. */
export function barAt(song: Pick<Song, 'timeSig'>, beat: Beats): number {
	return Math.floor(beat / barBeats(song));
}

export function endOf(span: Span): Beats {
	return span.startBeat + span.lengthBeats;
}

export function spanOfBars(song: Pick<Song, 'timeSig'>, { fromBar, toBar }: BarRange): Span {
	return { startBeat: fromBar * barBeats(song), lengthBeats: (toBar - fromBar) * barBeats(song) };
}

export function spanOfBar(song: Pick<Song, 'timeSig'>, bar: number): Span {
	return spanOfBars(song, oneBar(bar));
}

export function oneBar(bar: number): BarRange {
	return { fromBar: bar, toBar: bar + 1 };
}

export function allBars(song: Pick<Song, 'bars'>): BarRange {
	return { fromBar: 0, toBar: song.bars };
}

export function songSpan(song: Pick<Song, 'timeSig' | 'bars'>): Span {
	return spanOfBars(song, allBars(song));
}
