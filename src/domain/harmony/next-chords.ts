import { neighbours } from '../song/blocks';
import { spanAfterLastChord } from '../song/edits/chord-edits';
import { keyOf, type Song, type Span } from '../song/song';
import { withBass, type Chord } from '../theory/chord';
import { plainTriad, sameTriad } from '../theory/chord-shape';
import { followers, type Follower } from './followers';
import { exposedInRepeats, rubbingNotes } from './melody-fit';
import { leadUpTo } from './place';
import { positionOfRest } from './position';
import { bestFirst, movedLast } from './ranking/order';
import { tuneOdds } from './tune/tune-odds';

export const SUGGESTION_COUNT = 4;

/** "What comes next?": chords to follow the song's last, or to open an empty song. */
export function nextChords(song: Song): Chord[] {
	const span = spanAfterLastChord(song);
	return bestForRest(song, span, followers(leadUpTo(song, span, positionOfRest(song, span))));
}

/** Under a tune a neighbour may go on through the rest, and is then as likely as the runner-up. */
function withHeld(song: Song, span: Span, ranked: readonly Follower[]): Follower[] {
	const { previous, next } = neighbours(song, span);
	const held = [previous, next && (!previous || !sameTriad(previous, next)) ? next : null]
		.filter((chord) => chord !== null)
		.map((chord) => ({
			chord: plainTriad(chord),
			score: ranked[1].score,
			forms: () => [withBass(chord, null)],
		}));
	return [
		...held,
		...ranked.filter(({ chord }) => !held.some((each) => sameTriad(each.chord, chord))),
	];
}

/** A tune above the rest has as much say as the chords before it; what rubs half its notes goes last. */
export function bestForRest(song: Song, span: Span, ranked: readonly Follower[]): Chord[] {
	const melody = exposedInRepeats(song, span);
	const rubs = (chord: Chord): number => rubbingNotes(chord, melody, keyOf(song)).length;
	const suits = tuneOdds(song, span);
	const suited = suits
		? bestFirst(
				withHeld(song, span, ranked).map((each) => ({
					...each,
					score: each.score + suits(each.chord),
				})),
			)
		: ranked;
	return movedLast(suited, ({ chord }) => rubs(chord) > 0 && 2 * rubs(chord) >= melody.length)
		.slice(0, SUGGESTION_COUNT)
		.map(({ chord, forms }) => movedLast(forms(), (form) => rubs(form) > rubs(chord))[0]);
}
