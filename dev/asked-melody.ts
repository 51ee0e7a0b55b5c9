import { z } from 'zod/v3';
import { MELODY_VELOCITY } from '@domain/song/edits/melody-edits';
import { MAX_NOTES } from '@domain/song/song';
import type { Beats } from '@domain/units';
import type { PlainNote } from './with-take';

const MELODY = z.array(
	z.object({
		startBeat: z.number().finite(),
		lengthBeats: z.number().finite().positive(),
		pitch: z.number().int().min(0).max(127),
		velocity: z.number().int().min(1).max(127).default(MELODY_VELOCITY),
	}),
);

/** A probe question's `melody`. Like the other fields, it throws what is wrong with it. */
export function askedMelody(field: unknown, earliestBeat: Beats = 0): PlainNote[] {
	const melody = MELODY.safeParse(field ?? []);
	if (!melody.success) {
		throw new Error(
			'Each melody note needs a startBeat, a lengthBeats above 0 and a pitch from 0 to 127.',
		);
	}
	if (melody.data.length > MAX_NOTES) throw new Error(`A song holds up to ${MAX_NOTES} notes.`);
	if (melody.data.some(({ startBeat }) => startBeat < earliestBeat)) {
		throw new Error(`Each melody note needs a startBeat from ${earliestBeat}.`);
	}
	return melody.data;
}
