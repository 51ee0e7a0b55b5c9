import { bandPatterns } from '../accompaniment/patterns/pattern-library';
import { mean } from '../numbers';
import { bandAt } from '../song/band';
import { barAt, type Song } from '../song/song';
import { chordId } from '../theory/chord';
import type { Beats } from '../units';
import type { LeadUp, Place } from './place';
import { sharesIn, type Counts } from './ranking/counts';
import { formShare, chordInKey } from './ranking/facts';

/** How near a genre's chords are to jazz standards. Any other genre's are those of pop hits. */
const JAZZ_IN_GENRE: Readonly<Record<string, number>> = {
	swing: 1,
	'bossa-nova': 1,
	rnb: 0.5,
	gospel: 0.5,
	latin: 0.5,
};

/** A jazz band was chosen on purpose, while rich chords are found in pop too. */
const BAND_SAY = 0.75;
const CHORDS_SAY = 0.5;

/** The genre of each part that plays at a beat. */
export function genresAt(song: Song, beat: Beats): string[] {
	return bandPatterns(bandAt(song, barAt(song, beat))).map(({ genre }) => genre);
}

export function jazzInBand(song: Song, beat: Beats): number {
	return mean(genresAt(song, beat).map((genre) => JAZZ_IN_GENRE[genre] ?? 0));
}

/** From 0 for pop to 1 for jazz. The band and the song's own chords each lean it part of the way. */
export function jazzAt(counts: Counts, place: LeadUp | Place): number {
	const { key, before, jazzInBand: inBand } = place;
	const chords = 'chord' in place ? [...before, place.chord, ...place.after] : before;
	if (chords.length === 0) return BAND_SAY * inBand;
	const [pop, jazz] = [sharesIn(counts, 0), sharesIn(counts, 1)];
	const odds = [...new Map(chords.map((chord) => [chordId(chord), chord])).values()]
		.map((chord) => chordInKey(chord, key))
		.map((chord) => Math.log(formShare(jazz, chord) / formShare(pop, chord)));
	// One song's chords are not independent, so their evidence grows more slowly than their number.
	const inChords = 1 / (1 + Math.exp(-mean(odds) * Math.sqrt(odds.length)));
	return 1 - (1 - BAND_SAY * inBand) * (1 - CHORDS_SAY * inChords);
}
