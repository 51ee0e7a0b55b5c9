import {
	genreOf,
	leadingGenre,
	patternById,
	soleGenre,
	type Genre,
} from '@domain/accompaniment/patterns/pattern-library';
import { bandsIn, sameBand } from '@domain/song/band';
import { PARTS, type BarRange, type Song, type Track } from '@domain/song/song';

export type PatternCard = 'band' | Track;

export interface PatternVisit {
	/** The open song with every choice so far. */
	readonly song: Song;
	/** Those that the next pattern is chosen for. */
	readonly bars: BarRange;
	readonly card: PatternCard;
	/** The genre that the whole band plays, if there is one, or that a part's list shows. */
	readonly genre: Genre | null;
}

/** A card starts at the genre that it plays in these bars. */
export function visitAt(song: Song, bars: BarRange, card: PatternCard): PatternVisit {
	const bands = bandsIn(song, bars);
	if (card === 'band' || card === 'melody') return { song, bars, card, genre: soleGenre(bands) };
	const patternId = bands.find((band) => band[card] !== null)?.[card];
	const genre = patternId ? genreOf(patternById(patternId)) : leadingGenre(bands[0]);
	return { song, bars, card, genre };
}

/** A mixed band opens on a part, so that a look at another genre does not replace it. */
export function firstVisit(song: Song, bars: BarRange): PatternVisit {
	const bands = bandsIn(song, bars);
	const playing = PARTS.find((part) => bands.some((band) => band[part] !== null));
	const isMixed = !soleGenre(bands) || bands.some((band) => !sameBand(band, bands[0]));
	return visitAt(song, bars, playing && isMixed ? playing : 'band');
}
