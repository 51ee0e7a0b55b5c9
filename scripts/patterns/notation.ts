import type { StepSound } from '@domain/accompaniment/patterns/packed-pattern';

export type PitchedSound = Exclude<StepSound, { kind: 'drum' }>;

/** Accent, normal, soft and ghost, as velocities. */
export const TOUCHES: Readonly<Record<string, number>> = { X: 110, x: 94, o: 76, g: 50 };
export const NORMAL_TOUCH = 'x';
export const PUSH = '>';

/** The labels of rows of notes, and how many octaves each shifts by. */
export const REGISTERS: Readonly<Record<string, number>> = { high: 1, play: 0, low: -1 };

const DEGREES: Readonly<Record<string, PitchedSound>> = {
	1: { kind: 'root' },
	5: { kind: 'fifth' },
	8: { kind: 'root', octave: 1 },
};

export const BASS_SYMBOLS: Readonly<Record<string, PitchedSound>> = {
	...DEGREES,
	3: { kind: 'chordTone', n: 1 },
	6: { kind: 'sixth' },
	7: { kind: 'seventh' },
	v: { kind: 'fifth', octave: -1 },
	'/': { kind: 'approach' },
};

export const HARMONY_SYMBOLS: Readonly<Record<string, PitchedSound>> = {
	...DEGREES,
	C: { kind: 'chord' },
	D: { kind: 'chord', strum: 'down' },
	U: { kind: 'chord', strum: 'up' },
	...Object.fromEntries([...'abcdef'].map((letter, n) => [letter, { kind: 'chordTone', n }])),
};

/** Looks a word up, and names the choices where it is none of them. */
export function meaningOf<T>(word: string, meanings: Readonly<Record<string, T>>): T {
	return meanings[oneOf(word, Object.keys(meanings))];
}

export function oneOf<T extends string>(word: string, choices: readonly T[]): T {
	const choice = choices.find((each) => each === word);
	if (choice === undefined) throw new Error(`"${word}" is not one of: ${choices.join(' ')}`);
	return choice;
}
