import type { Pitch } from '../units';

export const FRETTED_INSTRUMENTS = ['guitar', 'ukulele'] as const;
export type FrettedInstrument = (typeof FRETTED_INSTRUMENTS)[number];

/** EADGBE and GCEA, from the left of a diagram. */
const OPEN_STRINGS: Readonly<Record<FrettedInstrument, readonly Pitch[]>> = {
	guitar: [40, 45, 50, 55, 59, 64],
	ukulele: [67, 60, 64, 69],
};

/** What players call a shape. Each list has an entry for every string. */
export interface Fingering {
	/** Counted from the nut or the capo: 0 is an open string, and null one that is left out. */
	readonly frets: readonly (number | null)[];
	/** From 1 for the index finger, or 0 for none. */
	readonly fingers: readonly number[];
}

/** One finger at one fret. It lies flat, as a barre, if it covers several strings. */
interface FingerPlace {
	readonly finger: number;
	readonly fret: number;
	readonly firstString: number;
	readonly lastString: number;
}

const LEFT_OUT = 'x';
/** One letter a fret, past the ninth too. */
const FRET_RADIX = 30;

export function soundedPitches({ frets }: Fingering, instrument: FrettedInstrument): Pitch[] {
	return frets.flatMap((fret, string) =>
		fret === null ? [] : OPEN_STRINGS[instrument][string] + fret,
	);
}

/** From the index finger on, which is also up the neck. */
export function fingerPlaces({ frets, fingers }: Fingering): FingerPlace[] {
	return [1, 2, 3, 4].flatMap((finger) => {
		const firstString = fingers.indexOf(finger);
		const fret = frets[firstString];
		return fret ? { finger, fret, firstString, lastString: fingers.lastIndexOf(finger) } : [];
	});
}

/** Frets, then fingers: the guitar's C is "x32010 032010". */
export function writeFingering({ frets, fingers }: Fingering): string {
	const letters = frets.map((fret) => fret?.toString(FRET_RADIX) ?? LEFT_OUT);
	return `${letters.join('')} ${fingers.join('')}`;
}

export function readFingering(text: string): Fingering {
	const [frets, fingers] = text.split(' ').map((letters) => letters.split(''));
	return {
		frets: frets.map((fret) => (fret === LEFT_OUT ? null : parseInt(fret, FRET_RADIX))),
		fingers: fingers.map(Number),
	};
}
