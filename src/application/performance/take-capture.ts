import { swingAt } from '@domain/accompaniment/swing';
import { failure, success, type Result } from '@domain/result';
import type { Quantize } from '@domain/settings';
import { placeTap, type CapturedNote, type TakeNote } from '@domain/song/recording/take';
import { MAX_NOTES, songBeats, type Song } from '@domain/song/song';
import type { Beats, Pitch } from '@domain/units';

/** Turns keys going down and up into the notes of one take. Beats count from the take's start. */
export interface TakeCapture {
	notes(): readonly CapturedNote[];
	keyDown(pitch: Pitch, elapsed: Beats, grid: Quantize): Result<null>;
	keyUp(pitch: Pitch, elapsed: Beats): void;
}

interface HeldKey {
	readonly note: CapturedNote;
	place(upAt: Beats): TakeNote | null;
}

export function createTakeCapture(backing: Song, fromBeat: Beats): TakeCapture {
	const heldKeys = new Map<Pitch, HeldKey>();
	let notes: readonly CapturedNote[] = [];

	return {
		notes: () => notes,
		keyDown: (pitch, elapsed, grid) => {
			const place = (upAt: Beats): TakeNote | null =>
				placeTap(
					backing,
					{ pitch, downBeat: fromBeat + elapsed, upBeat: fromBeat + upAt },
					{ fromBeat, grid, swingAt: (beat) => swingAt(backing, beat) },
				);
			const placed = place(elapsed);
			if (!placed || placed.startBeat >= songBeats(backing)) return success(null);
			if (backing.notes.length + notes.length >= MAX_NOTES) {
				const limit = MAX_NOTES.toLocaleString('en');
				return failure(
					`A song holds up to ${limit} melody notes, so recording has stopped.`,
				);
			}
			const note = { ...placed, held: true };
			heldKeys.set(pitch, { note, place });
			notes = [...notes, note];
			return success(null);
		},
		keyUp: (pitch, elapsed) => {
			const key = heldKeys.get(pitch);
			if (!key) return;
			heldKeys.delete(pitch);
			const ended = { ...key.note, ...key.place(elapsed), held: false };
			notes = notes.map((note) => (note === key.note ? ended : note));
		},
	};
}
