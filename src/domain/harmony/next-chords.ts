import { spanAfterLastChord } from '../song/edits/chord-edits';
import { keyOf, type Song, type Span } from '../song/song';
import type { Chord } from '../theory/chord';
import { followers, type Follower } from './followers';
import { exposedInRepeats, rubbingNotes } from './melody-fit';
import { leadUpTo } from './place';
import { positionOfRest } from './position';
import { sunk } from './ranking/order';

export const SUGGESTION_COUNT = 4;

/** "What comes next?": chords to follow the song's last, or to open an empty song. */
export function nextChords(song: Song): Chord[] {
	const span = spanAfterLastChord(song);
	return bestForRest(song, span, followers(leadUpTo(song, span, positionOfRest(song, span))));
}

export function bestForRest(song: Song, span: Span, ranked: readonly Follower[]): Chord[] {
	const melody = exposedInRepeats(song, span);
	const rubs = (chord: Chord): boolean => rubbingNotes(chord, melody, keyOf(song)).length > 0;
	return sunk(ranked, ({ chord }) => rubs(chord))
		.slice(0, SUGGESTION_COUNT)
		.map(({ forms }) => sunk(forms(), rubs)[0]);
}
