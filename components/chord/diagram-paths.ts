import { fingerPlaces, type Fingering } from '@domain/fingering/fingering';
import { range } from '@domain/numbers';

/** The drawing's own units. The margins hold a fret number and the marks over the strings. */
export const DIAGRAM = { width: 150, height: 146, left: 25, right: 125, top: 26, bottom: 144 };

const FEWEST_FRETS = 4;
const MARK_Y = 9;
const MARK_RADIUS = 5.5;

interface DiagramPaths {
	/** The fret at the top. At 1 the nut shows. */
	readonly firstFret: number;
	readonly firstFretY: number;
	readonly left: number;
	readonly right: number;
	readonly grid: string;
	/** A ring over each open string, and a cross over each that is left out. */
	readonly marks: string;
	/** A line for each finger, which a round cap makes a dot or a barre. */
	readonly presses: string;
	readonly fingers: readonly { finger: number; x: number; y: number }[];
}

function mark(x: number, fret: number | null): string {
	const r = MARK_RADIUS;
	if (fret === null)
		return `M${x - r} ${MARK_Y - r}l${2 * r} ${2 * r}m0 ${-2 * r}l${-2 * r} ${2 * r}`;
	const half = (across: number): string => `a${r} ${r} 0 1 0 ${across} 0`;
	return fret === 0 ? `M${x - r} ${MARK_Y}${half(2 * r)}${half(-2 * r)}` : '';
}

/** A shape as chord books draw it: the neck upright, with the nut at the top. */
export function diagramPaths(fingering: Fingering): DiagramPaths {
	const { frets } = fingering;
	const { top, bottom } = DIAGRAM;
	// Four strings take a narrower neck.
	const inset = 4 * (6 - frets.length);
	const [left, right] = [DIAGRAM.left + inset, DIAGRAM.right - inset];
	const places = fingerPlaces(fingering);
	const highest = places.at(-1)?.fret ?? 0;
	const firstFret = highest <= FEWEST_FRETS ? 1 : places[0].fret;
	const fretCount = Math.max(FEWEST_FRETS, highest - firstFret + 1);
	const fretHeight = (bottom - top) / fretCount;
	const xOf = (string: number): number => left + (string * (right - left)) / (frets.length - 1);
	const yOf = (fret: number): number => top + (fret - firstFret + 0.5) * fretHeight;

	return {
		firstFret,
		firstFretY: yOf(firstFret),
		left,
		right,
		grid: [
			...frets.map((_, string) => `M${xOf(string)} ${top}V${bottom}`),
			...range(0, fretCount + 1).map(
				(wire) => `M${left} ${top + wire * fretHeight}H${right}`,
			),
		].join(''),
		marks: frets.map((fret, string) => mark(xOf(string), fret)).join(''),
		presses: places
			.map((at) => `M${xOf(at.firstString)} ${yOf(at.fret)}H${xOf(at.lastString) + 0.1}`)
			.join(''),
		fingers: places.map(({ finger, fret, firstString, lastString }) => ({
			finger,
			x: xOf((firstString + lastString) / 2),
			y: yOf(fret),
		})),
	};
}
