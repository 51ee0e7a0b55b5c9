import { range } from '../numbers';
import { spanAfterLastChord } from '../song/edits/chord-edits';
import { keyOf, type Song, type Span } from '../song/song';
import { indexFrom } from '../song/spans';
import { chordId, chordOn, sameChord, withBass, type Chord } from '../theory/chord';
import { hasSeventh, isBuiltOn, plainTriad, withSeventh } from '../theory/chord-shape';
import { diatonicTriads } from '../theory/diatonic';
import type { Key } from '../theory/key';
import { isDominantSeventh } from '../theory/quality';
import { exposedNotes, rubbingNotes } from './melody-fit';
import { isModal, modeLean } from './mode';
import { BUNDLED_MODEL, weigh, type Model } from './ranking/model';
import { completesTwoFive, nextClues } from './ranking/next-clues';
import { bestFirst, sunk, type Scored } from './ranking/order';

const SUGGESTION_COUNT = 4;

/** How far back the song's own habits count, which also makes a long song cost no more. */
const MEMORY_CHORDS = 48;

/** "What comes next?": chords to follow the song's last, or to open an empty song. */
export function nextChords(song: Song): Chord[] {
	const span = spanAfterLastChord(song);
	return bestUnderMelody(song, span, followers(keyOf(song), chordsBefore(song, span)));
}

export function chordsBefore(song: Song, span: Span): Chord[] {
	const end = indexFrom(song.chords, span.startBeat);
	return song.chords.slice(Math.max(0, end - MEMORY_CHORDS), end);
}

export function bestUnderMelody(song: Song, span: Span, ranked: readonly Scored[]): Chord[] {
	const melody = exposedNotes(song, span);
	return sunk(ranked, ({ chord }) => rubbingNotes(chord, melody, keyOf(song)).length > 0)
		.slice(0, SUGGESTION_COUNT)
		.map(({ chord }) => chord);
}

/** The chords that could follow these, likeliest first. */
export function followers(
	key: Key,
	chords: readonly Chord[],
	model: Model = BUNDLED_MODEL,
): Scored[] {
	const history = changesOf(chords);
	const cluesOf = nextClues(model.counts, key, history);
	const inStyle = styleOf(key, history);
	return bestFirst(
		triadsAfter(key, history).map((triad) => ({
			chord: inStyle(triad),
			score: weigh(cluesOf(triad), model.weights.next) + modeLean(triad, key),
		})),
	);
}

/** A run of chords on one triad is one step of the progression, and its last chord leads on. */
export function changesOf(chords: readonly Chord[]): Chord[] {
	return chords.filter(
		(chord, index) =>
			index === chords.length - 1 ||
			!sameChord(plainTriad(chord), plainTriad(chords[index + 1])),
	);
}

/** A mode is offered its own chords and those that the song has used; major and minor, any. */
export function triadsAfter(key: Key, history: readonly Chord[]): Chord[] {
	const own = history.map(plainTriad);
	const last = own.at(-1);
	const qualities = last?.quality === '5' ? ['maj', 'm', '5'] : ['maj', 'm'];
	const outside = isModal(key)
		? []
		: range(0, 12).flatMap((step) =>
				qualities.map((quality) => chordOn(key.root + step, quality)),
			);
	const triads = new Map(
		[...diatonicTriads(key), ...own, ...outside].map((triad) => [chordId(triad), triad]),
	);
	if (last) triads.delete(chordId(last));
	return [...triads.values()];
}

/** Dresses a triad as the song last played it, or with a seventh if the song is full of them. */
function styleOf(key: Key, history: readonly Chord[]): (triad: Chord) => Chord {
	const lastPlayed = new Map(history.map((chord) => [chordId(plainTriad(chord)), chord]));
	const likesSevenths = history.filter(hasSeventh).length > history.length / 2;
	const isBlues =
		history.every(({ quality }) => isDominantSeventh(quality)) &&
		history[0]?.root === key.root &&
		!isModal(key);
	return (triad) => {
		const played = lastPlayed.get(chordId(triad));
		if (played) return withBass(played, null);
		if (!likesSevenths) return triad;
		const pulls = (isBlues && isBuiltOn(triad, 'maj')) || completesTwoFive(key, history, triad);
		return pulls ? chordOn(triad.root, '7') : (withSeventh(triad, key)[0] ?? triad);
	};
}
