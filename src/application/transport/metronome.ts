import { range } from '@domain/numbers';
import { METERS, type TimeSig } from '@domain/theory/meter';
import type { Beats } from '@domain/units';
import { CLICK_PITCH, type NotePlayer } from '../ports/audio-engine';
import type { BeatClock } from './beat-clock';

const CLICK_VELOCITY = { downbeat: 120, pulse: 88 } as const;

/** Clicks each pulse of a half-open range, and accents the first of a bar. */
export function playClicks(
	engine: NotePlayer,
	clock: BeatClock,
	timeSig: TimeSig,
	fromBeat: Beats,
	toBeat: Beats,
): void {
	const { barBeats, pulseBeats } = METERS[timeSig];
	for (const pulse of range(Math.ceil(fromBeat / pulseBeats), Math.ceil(toBeat / pulseBeats))) {
		const beat = pulse * pulseBeats;
		const kind = beat % barBeats === 0 ? 'downbeat' : 'pulse';
		engine.noteOn('metronome', CLICK_PITCH[kind], CLICK_VELOCITY[kind], clock.timeOf(beat));
	}
}
