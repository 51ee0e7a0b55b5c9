import { Note } from 'tonal';

/** `typedTune('C4 D4:2 - E4')` gives `[start, length, pitch]` notes. Each lasts a beat unless it says. */
export function typedTune(text, startBeat = 0) {
	let beat = startBeat;
	return text.split(' ').flatMap((word) => {
		const [name, beats = 1] = word.split(':');
		beat += Number(beats);
		return name === '-' ? [] : [[beat - beats, Number(beats), Note.midi(name)]];
	});
}

const OPENING = 'B4 B4 C5 D5 D5 C5 B4 A4 G4 G4 A4 B4';

/** Beethoven's first eight bars, in G. */
export const ODE_TO_JOY = typedTune(`${OPENING} B4:1.5 A4:0.5 A4:2 ${OPENING} A4:1.5 G4:0.5 G4:2`);
