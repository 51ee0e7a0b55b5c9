import { readFileSync } from 'node:fs';
import { fingerPlaces, type Fingering, type FrettedInstrument } from '@domain/fingering/fingering';

interface Position {
	/** Counted from `baseFret`; 0 is open and -1 is left out. */
	readonly frets: readonly number[];
	readonly fingers: readonly number[];
	readonly baseFret: number;
}

interface Library {
	readonly chords: Readonly<Record<string, readonly { positions: readonly Position[] }[]>>;
}

export interface ListedFingering extends Fingering {
	/** The library lists each chord's usual shape first. */
	readonly isUsual: boolean;
}

/** Each pressed string has a finger, no fingers cross, and no barre covers a lower note. */
function canBeHeld(fingering: Fingering): boolean {
	const { frets, fingers } = fingering;
	const places = fingerPlaces(fingering);
	const fretOf = (finger: number): number =>
		places.find((place) => place.finger === finger)?.fret ?? 0;
	return (
		fingers.length === frets.length &&
		frets.every((fret, string) =>
			fret ? fret === fretOf(fingers[string]) : !fingers[string],
		) &&
		places.every(
			({ fret, firstString, lastString }, index) =>
				fret >= (places[index - 1]?.fret ?? 0) &&
				frets.slice(firstString, lastString).every((under) => (under ?? fret) >= fret),
		)
	);
}

/** The shapes of chords-db without their names, because some do not sound the chord they are filed under. */
export function readLibrary(instrument: FrettedInstrument): ListedFingering[] {
	const file = `node_modules/@tombatossals/chords-db/lib/${instrument}.json`;
	const { chords }: Library = JSON.parse(readFileSync(file, 'utf8'));
	return Object.values(chords)
		.flat()
		.flatMap(({ positions }) =>
			positions.map(({ frets, fingers, baseFret }, place) => ({
				frets: frets.map((fret) => (fret < 0 ? null : fret && fret + baseFret - 1)),
				fingers,
				isUsual: place === 0,
			})),
		)
		.filter(canBeHeld);
}
