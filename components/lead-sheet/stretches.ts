import { sum } from '@domain/numbers';
import type { Span } from '@domain/song/song';
import type { Beats } from '@domain/units';

/** A length of time that needs some width, however short it is. */
export interface Claim extends Span {
	readonly least: number;
}

/** A length of time and where it is drawn. Inside it, time runs evenly. */
export interface Stretch extends Span {
	readonly left: number;
	readonly width: number;
}

export function leastWidth(claims: readonly Claim[]): number {
	return sum(claims.map(({ least }) => least));
}

/** The width of a beat in the claims that need no more than their share. */
function beatWidthOf(claims: readonly Claim[], width: number): number {
	const even = width / sum(claims.map(({ lengthBeats }) => lengthBeats));
	const roomy = claims.filter(({ lengthBeats, least }) => lengthBeats * even >= least);
	if (roomy.length === claims.length || roomy.length === 0) return even;
	return beatWidthOf(roomy, width - leastWidth(claims) + leastWidth(roomy));
}

/** Lays claims side by side. They share the width by length, but none gets less than its least. */
export function shareOut<T extends Claim>(
	claims: readonly T[],
	width: number,
	left = 0,
): (T & Stretch)[] {
	const beatWidth = beatWidthOf(claims, width);
	let right = left;
	return claims.map((claim) => {
		const share = Math.max(claim.least, claim.lengthBeats * beatWidth);
		right += share;
		return { ...claim, left: right - share, width: share };
	});
}

export function xOfBeat(stretches: readonly Stretch[], beat: Beats): number {
	const { left, width, startBeat, lengthBeats } =
		stretches.findLast((stretch) => stretch.startBeat <= beat) ?? stretches[0];
	return left + ((beat - startBeat) / lengthBeats) * width;
}

export function beatOfX(stretches: readonly Stretch[], x: number): Beats {
	const { left, width, startBeat, lengthBeats } =
		stretches.findLast((stretch) => stretch.left <= x) ?? stretches[0];
	return startBeat + ((x - left) / width) * lengthBeats;
}
