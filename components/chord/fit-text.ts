const EM_WIDTHS: readonly [RegExp, number][] = [
	[/[mM]/, 0.92],
	[/[ijlI/°]/, 0.33],
	[/[A-Z#]/, 0.72],
];
const USUAL_EM_WIDTH = 0.6;

function emWidth(text: string): number {
	return [...text].reduce(
		(sum, letter) =>
			sum + (EM_WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? USUAL_EM_WIDTH),
		0,
	);
}

/** The largest font size, up to `wanted`, at which a chord symbol fits a width in the app's font. */
export function fittingSize(text: string, width: number, wanted: number): number {
	return Math.min(wanted, Math.floor(width / emWidth(text)));
}
