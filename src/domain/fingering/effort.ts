import { sum } from '../numbers';
import { fingerPlaces, type Fingering } from './fingering';

const COST = { finger: 1, barredString: 0.6, fretUpTheNeck: 0.6, stretch: 0.4, dampedString: 2 };

/** How hard a beginner finds a shape: about 3 for the guitar's Em, 5 for C and 9 for Bm. */
export function effortOf(fingering: Fingering): number {
	const places = fingerPlaces(fingering);
	const lowest = places[0]?.fret ?? 0;
	const reach = (places.at(-1)?.fret ?? 0) - lowest;
	const barred = sum(places.map(({ firstString, lastString }) => lastString - firstString));
	// A strum can start late, but after that a string has to be kept quiet.
	const strummed = fingering.frets.slice(fingering.frets.findIndex((fret) => fret !== null));
	return (
		COST.finger * places.length +
		COST.barredString * barred +
		COST.fretUpTheNeck * lowest +
		COST.stretch * reach ** 2 +
		COST.dampedString * Number(strummed.includes(null))
	);
}
