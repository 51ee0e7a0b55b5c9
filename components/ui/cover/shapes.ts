/** An SVG path on a square of 100 by 100. */
export type CoverShape = string;

export function disc(x: number, y: number, radius: number): CoverShape {
	return `${bowl(x, y, radius)}a1 1 0 0 0 ${-2 * radius} 0`;
}

/** The lower half of a disc. */
export function bowl(x: number, y: number, radius: number): CoverShape {
	return `M${x - radius} ${y}a1 1 0 0 0 ${2 * radius} 0`;
}

/** Takes each corner's x and y in turn. */
export function polygon(...corners: number[]): CoverShape {
	return `M${corners.join(' ')}`;
}

/** A mountain that stands on the bottom edge. */
export function mountain(x: number, y: number): CoverShape {
	return polygon(x, y, x + 80, y + 100, x - 80, y + 100);
}

/** A gabled house that stands on the bottom edge. */
export function house(x: number, top: number, halfWidth: number): CoverShape {
	const [left, right, eaves] = [x - halfWidth, x + halfWidth, top + halfWidth];
	return polygon(left, 100, left, eaves, x, top, right, eaves, right, 100);
}

/** All that lies under a wavy line. */
export function wave(y: number, shift: number, length: number, height: number): CoverShape {
	return `M${-shift} ${y}q${length / 2} ${-height} ${length} 0${` t${length} 0`.repeat(7)}V100H${-shift}`;
}

/** A pointed leaf from its stalk to its tip. */
export function leaf(x: number, y: number, across: number, down: number): CoverShape {
	const radius = Math.round(0.72 * Math.hypot(across, down));
	const edge = `a${radius} ${radius} 0 0 1`;
	return `M${x} ${y}${edge} ${across} ${down}${edge} ${-across} ${-down}`;
}

/** A slanting stripe with round ends, from its upper left end. */
export function streak(x: number, y: number, length: number): CoverShape {
	return `M${x - 6} ${y + 6}a1 1 0 0 1 12 -12l${length} ${length}a1 1 0 0 1 -12 12`;
}

/** A quarter of a disc, from its centre to the far corner of its square. */
export function quarter(x: number, y: number, across: number, down: number): CoverShape {
	const [radius, sweep] = [Math.abs(across), Number(across * down > 0)];
	return `M${x} ${y}h${across}a${radius} ${radius} 0 0 ${sweep} ${-across} ${down}`;
}
