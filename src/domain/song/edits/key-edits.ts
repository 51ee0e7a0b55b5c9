import { modulo } from '../../numbers';
import { transposeChord } from '../../theory/chord';
import type { ScaleType } from '../../theory/key';
import type { Pitch, PitchClass, Semitones } from '../../units';
import { withNotes } from '../notes';
import type { Song } from '../song';

/** From a fourth down to a tritone up: 7 gives -5. */
function shorterWay(distance: Semitones): Semitones {
	return modulo(distance + 5, 12) - 5;
}

function foldIntoMidi(pitch: Pitch): Pitch {
	if (pitch < 0) return pitch + 12;
	return pitch > 127 ? pitch - 12 : pitch;
}

/**
 * Moves chords and melody together. The tune always lies the shorter way from the key that it was
 * written in, so it never drifts by an octave, whatever keys it passes through.
 */
export function transposeSong(song: Song, keyRoot: PitchClass): Song {
	if (keyRoot === song.keyRoot) return song;
	const soFar = song.takes[0]?.transposedBy ?? 0;
	const shift = shorterWay(soFar + keyRoot - song.keyRoot) - shorterWay(soFar);
	const takes = song.takes.map((take) => ({ ...take, transposedBy: take.transposedBy + shift }));
	const chords = song.chords.map((chord) => transposeChord(chord, shift));
	const notes = song.notes.map((note) => ({ ...note, pitch: foldIntoMidi(note.pitch + shift) }));
	return withNotes({ ...song, keyRoot, chords, takes }, notes);
}

/** Leaves chords and melody as they are. */
export function setScale(song: Song, scaleType: ScaleType): Song {
	return song.scaleType === scaleType ? song : { ...song, scaleType };
}
