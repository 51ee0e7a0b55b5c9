import { memoise } from '@domain/memoise';

const EM_WIDTHS: readonly [RegExp, number][] = [
	[/[mM…]/, 0.92],
	[/[ijlI/°]/, 0.33],
	[/[A-Z#]/, 0.72],
];
const USUAL_EM_WIDTH = 0.6;

/** The width of a chord symbol in the app's font, at a font size of 1. */
export const emWidth = memoise((text: string): number =>
	[...text].reduce(
		(sum, letter) =>
			sum + (EM_WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? USUAL_EM_WIDTH),
		0,
	),
);

/** The largest font size, up to `wanted`, at which a chord symbol fits a width. */
export function fittingSize(text: string, width: number, wanted: number): number {
	return Math.min(wanted, Math.floor(width / emWidth(text)));
}
