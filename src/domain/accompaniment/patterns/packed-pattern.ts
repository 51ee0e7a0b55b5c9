import type { Pattern, PatternStep } from './pattern';

/** Divides into triplets and swung sixteenths, so the bundle holds only whole numbers. */
export const GRID_TICKS_A_BEAT = 48;

type Untimed<T> = T extends PatternStep
	? Omit<T, 'beatOffset' | 'lengthBeats' | 'velocity'>
	: never;

/** What a step plays, apart from when and how hard. */
export type StepSound = Untimed<PatternStep>;

/** Steps as they are bundled: a quarter of their size written out. */
export interface PackedSteps {
	readonly sounds: readonly StepSound[];
	/** Each is its start and length in ticks, its velocity and its place in `sounds`. */
	readonly steps: readonly (readonly number[])[];
}

export type PackedPattern = PackedSteps & Omit<Pattern, 'steps'>;

/** One bar for the drums, empty until the fill begins. */
export type PackedFill = PackedSteps & Pick<Pattern, 'id' | 'genre' | 'timeSig' | 'swing'>;

export function unpackSteps({ sounds, steps }: PackedSteps): PatternStep[] {
	return steps.map(([start, length, velocity, sound]) => ({
		beatOffset: start / GRID_TICKS_A_BEAT,
		...sounds[sound],
		lengthBeats: length / GRID_TICKS_A_BEAT,
		velocity,
	}));
}

/** The steps are unpacked when they are first read, which keeps the launch quick. */
export function unpackPattern({ sounds, steps, ...details }: PackedPattern): Pattern {
	let unpacked: readonly PatternStep[] | undefined;
	return {
		...details,
		get steps(): readonly PatternStep[] {
			return (unpacked ??= unpackSteps({ sounds, steps }));
		},
	};
}
