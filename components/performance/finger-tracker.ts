import type { Pitch, Semitones } from '@domain/units';
import { keyAt, type Size } from './keyboard-layout';

/** A finger that rests on the line between two keys must not trill. */
const WOBBLE = 4;
const WOBBLES = [
	[0, 0],
	[-WOBBLE, 0],
	[WOBBLE, 0],
	[0, -WOBBLE],
	[0, WOBBLE],
];

interface Touch {
	readonly id: number;
	readonly x: number;
	readonly y: number;
}

interface Keys {
	press(pitch: Pitch): void;
	release(pitch: Pitch): void;
}

/** Follows each finger over the keys. A key is held for as long as any finger is on it. */
interface FingerTracker {
	resize(size: Size): void;
	/** Fingers that are down keep their notes through an octave shift. */
	shiftTo(lowest: Pitch): void;
	place(touch: Touch): void;
	lift(touch: Pick<Touch, 'id'>): void;
	liftAll(): void;
}

export function createFingerTracker(keys: Keys): FingerTracker {
	const fingers = new Map<number, { readonly key: Semitones; readonly pitch: Pitch }>();
	let size: Size = { width: 0, height: 0 };
	let lowest: Pitch = 0;

	function lift({ id }: Pick<Touch, 'id'>): void {
		const finger = fingers.get(id);
		if (!finger) return;
		fingers.delete(id);
		if (![...fingers.values()].some(({ pitch }) => pitch === finger.pitch))
			keys.release(finger.pitch);
	}

	function place({ id, x, y }: Touch): void {
		const held = fingers.get(id);
		if (held && WOBBLES.some(([dx, dy]) => keyAt(size, x + dx, y + dy) === held.key)) return;
		lift({ id });
		const key = keyAt(size, x, y);
		if (key === null) return;
		fingers.set(id, { key, pitch: lowest + key });
		keys.press(lowest + key);
	}

	return {
		resize: (next) => void (size = next),
		shiftTo: (pitch) => void (lowest = pitch),
		place,
		lift,
		liftAll: () => [...fingers.keys()].forEach((id) => lift({ id })),
	};
}
