import { songVersions } from '@domain/harmony/versions/versions';
import { allBars } from '@domain/song/song';
import { laneOf } from './song-text';

/** The song as each variant of each version would leave it, with the version's `name`. */
export const restylings = (song, bars = allBars(song)) =>
	songVersions(song, bars).flatMap(({ name, variants }) =>
		variants.map(({ chords }) => ({ ...song, chords, name })),
	);

/** One version's variants as text, from gentle to bold. */
export const lanesOf = (song, wanted, bars = allBars(song)) =>
	restylings(song, bars)
		.filter(({ name }) => name === wanted)
		.map(laneOf);
