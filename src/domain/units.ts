/** Quarter notes, in every time signature. */
export type Beats = number;

/** Seconds on the audio clock. */
export type Seconds = number;

/** Quarter notes a minute. */
export type Bpm = number;

/** A MIDI note number; C4 is 60. */
export type Pitch = number;

/** A note without its octave: 0 is C, 11 is B. */
export type PitchClass = number;

export type Semitones = number;

/** Milliseconds since 1970. */
export type Timestamp = number;
