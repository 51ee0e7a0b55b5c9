import { range } from '../../numbers';
import {
	chordOn,
	chordPitchClasses,
	isDiatonic,
	rootInterval,
	type Chord,
} from '../../theory/chord';
import { isBuiltOn, sameTriad, triadOf } from '../../theory/chord-shape';
import { inScale } from '../../theory/key';
import { fiveAfter, goalOf } from '../answers';
import type { LeadUp } from '../place';
import { chordInKey, type ChordInKey } from './facts';
import type { ClueFinder } from './model';

const PHRASE_CHORDS = 4;
const LONGEST_ECHO = 3;

/** For each chord of the song so far: how many of the latest chords have led to it once before. */
function echoes(history: readonly ChordInKey[]): Map<string, number> {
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

/** What has followed chords of the last one's kind, moved to follow it. */
function sequels(chords: readonly Chord[], history: readonly ChordInKey[], depth: 1 | 2): Chord[] {
	const end = chords.length - 1;
	const wayInto = (at: number): string =>
		depth === 1 ? '' : history[at - 1].triad + rootInterval(chords[at - 1], chords[at]);
	return range(depth - 1, end)
		.filter((at) => history[at].kind === history[end].kind && wayInto(at) === wayInto(end))
		.map((at) =>
			chordOn(
				chords[end].root + rootInterval(chords[at], chords[at + 1]),
				chords[at + 1].quality,
			),
		);
}

/** How a triad that could come next stands to what this song has done so far. */
export function habitClues({ key }: LeadUp, chords: Chord[], history: ChordInKey[]): ClueFinder {
	const echoOf = echoes(history);
	const [afterOne, afterTwo] = [sequels(chords, history, 1), sequels(chords, history, 2)];
	const heardNotes = new Set(chords.flatMap(chordPitchClasses));
	const roots = new Set(chords.map(({ root }) => root));
	const triads = new Set<string>(chords.map(({ quality }) => triadOf(quality)));
	const endsPhrase = history.length % PHRASE_CHORDS === 0;
	const last = chords.at(-1);
	const isAway = !!last && !isDiatonic(last, key);
	const [five, goal] = [fiveAfter, goalOf].map((find) => last && find(last, key));

	return (candidate) => {
		const { degree } = chordInKey(candidate, key);
		const isAt = (index: number): boolean => history.at(index)?.degree === degree;
		const echo = isAt(-1) ? 0 : (echoOf.get(degree) ?? -1);
		return {
			used: Number(echo >= 0),
			usedInLongSong: echo >= 0 ? Math.log(history.length / PHRASE_CHORDS) : 0,
			usedAfterOutside: Number(echo >= 0 && isAway),
			echoesOne: Number(echo >= 1),
			echoesTwo: Number(echo >= 2),
			echoesThree: Number(echo >= 3),
			sequenceOfOne: Number(afterOne.some((chord) => sameTriad(chord, candidate))),
			sequenceOfTwo: Number(afterTwo.some((chord) => sameTriad(chord, candidate))),
			rocksBack: Number(isAt(-2)),
			repeatsPhrase: Number(isAt(-PHRASE_CHORDS)),
			opened: Number(isAt(0)),
			startsOver: Number(endsPhrase && isAt(0)),
			firstHome: Number(candidate.root === key.root && !roots.has(key.root)),
			sameRoot: Number(candidate.root === last?.root),
			rivalTriad: Number(echo < 0 && roots.has(candidate.root)),
			rareTriadAgain: Number(
				!isBuiltOn(candidate, 'maj', 'm') && triads.has(candidate.quality),
			),
			twoFive: Number(!!five && sameTriad(five, candidate)),
			resolves: Number(!!goal && sameTriad(goal, candidate)),
			strangeNotes: chordPitchClasses(candidate).filter(
				(note) => !inScale(note, key) && !heardNotes.has(note),
			).length,
		};
	};
}
