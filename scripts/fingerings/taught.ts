import { range } from '@domain/numbers';

// The library lists a chord's shapes from the nut up, which would give the guitar's Cm as x31013.
// Among its shapes, these come first, because they are the ones that a guitarist is taught.

const OPEN = `
	x32010 xx0232 022100 xx3211 320003 x02220 xx0231 022000 x02210
	x32310 xx0212 020100 320001 x02020 x21202 xx0211 020000 x02010
	x32000 xx0222 021100 xx3210 320002 x02120 x33011 xx0233 022200 xx3311 330013 x02230
	x30013 xx0230 xx3011 300033 x02200 022xxx x022xx xx023x`;

/** The barre chords and power chords of the two lowest strings, here at the first fret. */
const MOVABLE = `
	133211 133111 131211 131111 133311 133xxx
	x13331 x13321 x13131 x13121 x13231 x13341 x13311 x133xx`;

const HIGHEST_BARRE = 7;

const listed = (shapes: string): string[] => shapes.trim().split(/\s+/);

/** As frets, with the open chords first and then up the neck. */
export const TAUGHT: readonly string[] = [
	...listed(OPEN),
	...range(0, HIGHEST_BARRE).flatMap((shift) =>
		listed(MOVABLE).map((shape) => shape.replace(/\d/g, (fret) => `${Number(fret) + shift}`)),
	),
];
