import { argbFromHex, argbFromLinrgb, Cam16, linearized } from '@material/material-color-utilities';

/** Linear RGB as each eye sees it: Machado, Oliveira and Fernandes (2009), at full severity. */
export const VISIONS = {
	usual: [
		[1, 0, 0],
		[0, 1, 0],
		[0, 0, 1],
	],
	protanopia: [
		[0.152286, 1.052583, -0.204868],
		[0.114503, 0.786281, 0.099216],
		[-0.003882, -0.048116, 1.051998],
	],
	deuteranopia: [
		[0.367322, 0.860646, -0.227968],
		[0.280085, 0.672501, 0.047413],
		[-0.01182, 0.04294, 0.968881],
	],
	tritanopia: [
		[1.255528, -0.076749, -0.178779],
		[-0.078411, 0.930809, 0.147602],
		[0.004733, 0.691367, 0.3039],
	],
};

function seenAs(hex, vision) {
	const argb = argbFromHex(hex);
	const [r, g, b] = [16, 8, 0].map((shift) => linearized((argb >> shift) & 255));
	const seen = VISIONS[vision].map((row) => Math.max(0, row[0] * r + row[1] * g + row[2] * b));
	return Cam16.fromInt(argbFromLinrgb(seen));
}

/** The distance in CAM16-UCS, where about 2 can just be noticed side by side. */
export function seenDistance(first, second, vision) {
	const [a, b] = [first, second].map((hex) => seenAs(hex, vision));
	return Math.hypot(a.jstar - b.jstar, a.astar - b.astar, a.bstar - b.bstar);
}
