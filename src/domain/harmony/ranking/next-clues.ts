import { chordPitchClasses, rootInterval, type Chord } from '../../theory/chord';
import { hasSeventh, isBuiltOn, richShare } from '../../theory/chord-shape';
import { inScale, type Key } from '../../theory/key';
import { TONE } from '../../theory/quality';
import { FACTS, leapShare, moveShare, placed, share, type Placed } from './facts';
import type { Clues, Counts } from './model';

const PHRASE_CHORDS = 4;
const LONGEST_ECHO = 3;

/** For each chord of the song so far: how many of the latest chords have led to it once before. */
function echoes(history: readonly Placed[]): Map<string, number> {
	const longest = new Map<string, number>();
	history.forEach(({ degree }, index) => {
		let length = 0;
		while (
			length < Math.min(index, LONGEST_ECHO) &&
			history[index - 1 - length].degree === history[history.length - 1 - length].degree
		) {
			length++;
		}
		longest.set(degree, Math.max(length, longest.get(degree) ?? 0));
	});
	return longest;
}

/** As G does after Dm7, or A after Em7b5. */
export function completesTwoFive(key: Key, history: readonly Chord[], triad: Chord): boolean {
	const last = history.at(-1);
	if (!last || last.root === key.root || !hasSeventh(last)) return false;
	return (
		isBuiltOn(last, 'm', 'dim') &&
		isBuiltOn(triad, 'maj') &&
		rootInterval(last, triad) === TONE.fourth
	);
}

/** Prepares the chords so far once, and returns what measures each triad that could follow. */
export function nextClues(
	counts: Counts,
	key: Key,
	chords: readonly Chord[],
): (candidate: Chord) => Clues {
	const history = chords.map((chord) => placed(chord, key));
	const echoOf = echoes(history);
	const heardNotes = new Set(chords.flatMap(chordPitchClasses));
	const richness = richShare(chords);
	const endsPhrase = history.length % PHRASE_CHORDS === 0;
	const [last, earlier] = [chords.at(-1), chords.at(-2)];
	const lastLeapAgain = last && earlier ? (last.root + rootInterval(earlier, last)) % 12 : null;

	return (candidate) => {
		const proposed = placed(candidate, key);
		const move = moveShare(counts, history, proposed);
		const echo = echoOf.get(proposed.degree) ?? -1;
		const newNotes = chordPitchClasses(candidate).filter((note) => !heardNotes.has(note));
		const isAt = (index: number): boolean => history.at(index)?.degree === proposed.degree;
		return {
			move: Math.log(
				history.length > 0 ? move : share(counts, FACTS.opening(proposed), move),
			),
			leap: Math.log(leapShare(counts, history, proposed)),
			used: Number(echo >= 0),
			echoesOne: Number(echo >= 1),
			echoesTwo: Number(echo >= 2),
			echoesThree: Number(echo >= 3),
			repeatsLeap: Number(candidate.root === lastLeapAgain),
			rocksBack: Number(isAt(-2)),
			repeatsPhrase: Number(isAt(-PHRASE_CHORDS)),
			startsOver: Number(endsPhrase && isAt(0)),
			firstHome: Number(proposed.offset === 0 && history.every(({ offset }) => offset !== 0)),
			rivalTriad: Number(
				echo < 0 && history.some(({ offset }) => offset === proposed.offset),
			),
			twoFive: completesTwoFive(key, chords, candidate) ? richness : 0,
			strangeNotes: newNotes.filter((note) => !inScale(note, key)).length,
		};
	};
}
