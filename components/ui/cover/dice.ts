/** Numbers that look random, but are the same for the same text on every device and in every release. */
export interface Dice {
	/** A whole number, with both ends included. */
	roll(least: number, most: number): number;
	pick<T>(choices: readonly T[]): T;
}

function scramble(value: number): number {
	const mixed = Math.imul(value ^ (value >>> 16), 0x45d9f3b);
	return (mixed ^ (mixed >>> 16)) >>> 0;
}

export function diceFor(text: string): Dice {
	let state = [...text].reduce((hash, letter) => scramble(hash + letter.charCodeAt(0)), 0);

	function roll(least: number, most: number): number {
		state = scramble(state + 0x9e3779b9);
		return least + (state % (most - least + 1));
	}

	return { roll, pick: (choices) => choices[roll(0, choices.length - 1)] };
}
