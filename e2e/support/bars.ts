import type { Page } from '@playwright/test';
import { hearUntil, isBass, type StartedNote } from './sound';

const NAMES = 'C C# D Eb E F F# G Ab A Bb B'.split(' ');

/** The bass note on each downbeat, which is that bar's root. */
function downbeats(notes: StartedNote[], barSeconds: number) {
	const onBarLine = ({ time }: StartedNote) =>
		Math.abs((((time - notes[0].time) / barSeconds + 0.5) % 1) - 0.5) < 0.001;
	return notes.filter(isBass).filter(onBarLine);
}

/** Waits for that many bars since the first note, and names their roots: "D A B G". */
export async function hearRoots(page: Page, bars: number, tempo: number, barBeats = 4) {
	const barSeconds = (60 * barBeats) / tempo;
	const heard = await hearUntil(page, (notes) => downbeats(notes, barSeconds).length >= bars);
	return downbeats(heard, barSeconds)
		.slice(0, bars)
		.map(({ pitch }) => NAMES[pitch % 12])
		.join(' ');
}
