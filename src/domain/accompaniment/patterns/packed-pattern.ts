import type { Pattern, Step } from './pattern';

/** Divides into triplets and swung sixteenths, so the bundle holds only whole numbers. */
export const GRID_TICKS_A_BEAT = 48;

type Untimed<T> = T extends Step ? Omit<T, 'beatOffset' | 'lengthBeats' | 'velocity'> : never;

/** What a step plays, apart from when and how hard. */
export type StepSound = Untimed<Step>;

/** A pattern as it is bundled: a quarter of the size of its steps written out. */
export interface PackedPattern extends Omit<Pattern, 'steps'> {
	readonly sounds: readonly StepSound[];
	/** Each is its start and length in ticks, its velocity and its place in `sounds`. */
	readonly steps: readonly (readonly number[])[];
}

/** The steps are unpacked when they are first read, which keeps the launch quick. */
export function unpackPattern({ sounds, steps, ...details }: PackedPattern): Pattern {
	let unpacked: readonly Step[] | undefined;
	return {
		...details,
		get steps(): readonly Step[] {
			unpacked ??= steps.map(([start, length, velocity, sound]) => ({
				beatOffset: start / GRID_TICKS_A_BEAT,
				...sounds[sound],
				lengthBeats: length / GRID_TICKS_A_BEAT,
				velocity,
			}));
			return unpacked;
		},
	};
}
