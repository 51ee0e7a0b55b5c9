import { chordAt, neighbours } from '../song/blocks';
import { endOf, keyOf, songBeats, type Song, type Span } from '../song/song';
import { bassOf, sameChord, type Chord } from '../theory/chord';
import { plainTriad } from '../theory/chord-shape';
import { bestUnderMelody, chordsBefore, followers } from './next-chords';
import { placeOf } from './place';
import { proposalsFor } from './proposals';
import { moveShare, placed } from './ranking/facts';
import { BUNDLED_MODEL } from './ranking/model';
import { bestFirst, sunk, type Scored } from './ranking/order';
import { rank } from './substitutes';

/** "Fits between": chords for a block that suit both its neighbours and the melody. */
export function fittingChords(song: Song, span: Span): Chord[] {
	const chord = chordAt(song, span.startBeat);
	if (!chord) return bestUnderMelody(song, span, fillers(song, span));
	const place = placeOf(song, chord);
	return bestUnderMelody(song, span, varied(rank(place, proposalsFor(place))));
}

/** A short row has no room for two chords over one bass note. */
function varied(ranked: readonly Scored[]): Scored[] {
	return sunk(
		ranked,
		(item) => ranked.find(({ chord }) => bassOf(chord) === bassOf(item.chord)) !== item,
	);
}

/** For a rest: what follows the chords before it, and leads to a chord straight after it. */
function fillers(song: Song, span: Span): Scored[] {
	const key = keyOf(song);
	const { previous, next } = neighbours(song, span);
	const ranked = followers(key, chordsBefore(song, span));
	if (!next || ![next.startBeat, songBeats(song)].includes(endOf(span))) return ranked;

	const leadsOn = (chord: Chord): number => {
		const before = (previous ? [previous, chord] : [chord]).map((each) => placed(each, key));
		return Math.log(moveShare(BUNDLED_MODEL.counts, before, placed(next, key)));
	};
	return sunk(
		bestFirst(ranked.map(({ chord, score }) => ({ chord, score: score + leadsOn(chord) }))),
		({ chord }) => sameChord(plainTriad(chord), plainTriad(next)),
	);
}
