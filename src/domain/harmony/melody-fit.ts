import { modulo } from '../numbers';
import { endOf, type MelodyNote, type Song, type Span } from '../song/song';
import { notesIn, overlapOf } from '../song/spans';
import { chordPitchClasses, type Chord } from '../theory/chord';
import { isBuiltOn } from '../theory/chord-shape';
import type { Key } from '../theory/key';
import { METERS, type Meter } from '../theory/meter';
import { hasTones, isDominantSeventh, TONE } from '../theory/quality';
import { isDominant } from '../theory/role';
import type { Beats, PitchClass } from '../units';
import { alikeSpans } from './position';

const LONG_NOTE: Beats = 1;

/** A long note that only grazes a chord belongs to its neighbour. */
const LEAST_OVERLAP: Beats = 0.5;

/** An unquantized note this close to a strong beat is heard as on it. */
const LOOSE_TIMING: Beats = 0.1;

const DOMINANT_TENSIONS = [TONE.flatNinth % 12, TONE.flatThirteenth % 12];

/** The melody notes that a chord in this span must suit: the long and the accented. */
export function exposedNotes(song: Song, span: Span): PitchClass[] {
	const exposed = notesIn(song, span).filter(
		(note) => isLongOver(note, span) || isAccentedIn(note, span, METERS[song.timeSig]),
	);
	return [...new Set(exposed.map(({ pitch }) => pitch % 12))];
}

/** The same, every time that the span's section is played, since a chord goes to them all. */
export function exposedInRepeats(song: Song, span: Span): PitchClass[] {
	return [...new Set(alikeSpans(song, span).flatMap((each) => exposedNotes(song, each)))];
}

/** Those of the melody's notes that sound wrong over the chord. */
export function rubbingNotes(chord: Chord, melody: readonly PitchClass[], key: Key): PitchClass[] {
	const chordNotes = chordPitchClasses(chord);
	return melody.filter((note) => rubs(note, chord, chordNotes, key));
}

function isLongOver(note: MelodyNote, span: Span): boolean {
	return note.lengthBeats >= LONG_NOTE && overlapOf(note, span).lengthBeats >= LEAST_OVERLAP;
}

function isAccentedIn(note: MelodyNote, span: Span, meter: Meter): boolean {
	const pulse = Math.round(note.startBeat / meter.pulseBeats) * meter.pulseBeats;
	return (
		Math.abs(note.startBeat - pulse) <= LOOSE_TIMING &&
		meter.strongBeats.includes(pulse % meter.barBeats) &&
		pulse >= span.startBeat &&
		pulse < endOf(span)
	);
}

function rubs(note: PitchClass, chord: Chord, chordNotes: PitchClass[], key: Key): boolean {
	if (chordNotes.includes(note)) return false;

	const interval = modulo(note - chord.root, 12);
	if (isDominantSeventh(chord.quality) && DOMINANT_TENSIONS.includes(interval)) return false;
	if (chordNotes.includes(modulo(note - 1, 12))) return true;
	switch (interval) {
		case TONE.majorThird:
			return isBuiltOn(chord, 'sus4');
		case TONE.minorSeventh:
			return hasTones(chord.quality, TONE.majorSeventh);
		case TONE.minorThird:
			return hasTones(chord.quality, TONE.majorThird) && !isDominant(chord, key);
		default:
			return false;
	}
}
