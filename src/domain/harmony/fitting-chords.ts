import { chordAt, neighbours } from '../song/blocks';
import { endOf, type Song, type Span } from '../song/song';
import { bassOf, type Chord } from '../theory/chord';
import { sameTriad } from '../theory/chord-shape';
import { followers, type Follower } from './followers';
import { bestForRest, SUGGESTION_COUNT } from './next-chords';
import { leadUpTo, placeOf } from './place';
import { positionOfRest } from './position';
import { proposalsFor } from './proposals';
import { sharesIn } from './ranking/counts';
import { moveShare, chordInKey } from './ranking/facts';
import { BUNDLED_MODEL } from './ranking/model';
import { bestFirst, movedLast, repeatsLast } from './ranking/order';
import { jazzAt } from './style';
import { rank } from './substitutes';

/** "Fits between": chords for a block that suit both its neighbours and the melody. */
export function fittingChords(song: Song, span: Span): Chord[] {
	const own = chordAt(song, span.startBeat);
	if (!own) return bestForRest(song, span, fillers(song, span));
	const place = placeOf(song, own);
	// A short row has no room for two chords over one bass note.
	const ranked = repeatsLast(rank(place, proposalsFor(place)), ({ chord }) => bassOf(chord));
	return movedLast(ranked, ({ clash }) => clash)
		.slice(0, SUGGESTION_COUNT)
		.map(({ chord }) => chord);
}

/** For a rest: what follows the chords before it, and leads to a chord straight after it. */
function fillers(song: Song, span: Span): Follower[] {
	const { previous, next } = neighbours(song, span);
	const leadUp = leadUpTo(song, span, positionOfRest(song, span));
	const ranked = followers(leadUp);
	const joins =
		next?.startBeat === endOf(span) || (song.loopOn && song.loopEndBeat === endOf(span));
	if (!next || !joins) return ranked;

	const { key } = leadUp;
	const share = sharesIn(BUNDLED_MODEL.counts, jazzAt(BUNDLED_MODEL.counts, leadUp));
	const [before, after] = [
		previous ? chordInKey(previous, key) : undefined,
		chordInKey(next, key),
	];
	// A line may run on through the rest and the next chord, all on one triad.
	const runsOn = (chord: Chord): boolean =>
		previous !== null && sameTriad(chord, previous) && sameTriad(chord, next);
	const leadsOn = (chord: Chord): number =>
		runsOn(chord) ? 0 : Math.log(moveShare(share, after, chordInKey(chord, key), before));
	return movedLast(
		bestFirst(ranked.map((each) => ({ ...each, score: each.score + leadsOn(each.chord) }))),
		({ chord }) => sameTriad(chord, next) && !runsOn(chord),
	);
}
