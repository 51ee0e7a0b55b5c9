import { endOf, type Part, type Span } from '../song/song';
import type { Pitch } from '../units';
import type { InstrumentId } from './instrument';

export type Track = Part | 'melody';

export interface PlayedNote extends Span {
	readonly track: Track;
	readonly instrument: InstrumentId;
	readonly pitch: Pitch;
	readonly velocity: number;
}

export function byStart(a: Span, b: Span): number {
	return a.startBeat - b.startBeat;
}

/** One part's notes in time order, each ending where its pitch is struck again. */
export function withoutOverlaps(notes: readonly PlayedNote[]): PlayedNote[] {
	const kept: PlayedNote[] = [];
	const lastOfPitch = new Map<Pitch, number>();
	for (const note of [...notes].sort(byStart)) {
		const index = lastOfPitch.get(note.pitch);
		if (index !== undefined && endOf(kept[index]) > note.startBeat) {
			const lengthBeats = note.startBeat - kept[index].startBeat;
			if (lengthBeats === 0) continue;
			kept[index] = { ...kept[index], lengthBeats };
		}
		lastOfPitch.set(note.pitch, kept.length);
		kept.push(note);
	}
	return kept;
}
