// The questions that a lesson answers, put as the app would put them.
import { lineChords } from '@domain/harmony/lines';
import { MEMORY_CHORDS, type LeadUp, type Place } from '@domain/harmony/place';
import { changesOf } from '@domain/harmony/ranking/next-clues';
import { range } from '@domain/numbers';
import { chordId, type Chord } from '@domain/theory/chord';
import type { Lesson } from './lessons';
import { endingSwaps, playsAt, type Swap } from './swaps';

export interface Question<Asked> {
	readonly asked: Asked;
	readonly answer: Chord;
}

/** Suggestions matter most while a song is young, before it has begun to repeat itself. */
const OPENING_CHORDS = 8;

function leadUpAt({ key, style, chords, positions }: Lesson, at: number): LeadUp {
	const before = chords.slice(Math.max(0, at - MEMORY_CHORDS), at);
	return { key, before, position: positions[at], jazzInBand: Number(style === 'jazz') };
}

/** The song is shown as if it had never made the swap, or it would give the answer away. */
function swapQuestion(lesson: Lesson, { at, substitute }: Swap): Question<Place> {
	const [previous, chord, next] = lesson.chords.slice(at - 1, at + 2);
	const chords = lesson.chords.map((each, index) =>
		playsAt(lesson.chords, index - 1, [previous, substitute, next]) ? chord : each,
	);
	const after = chords.slice(at + 1, at + 1 + MEMORY_CHORDS);
	return {
		asked: { ...leadUpAt({ ...lesson, chords }, at), chord, previous, next, after, melody: [] },
		answer: substitute,
	};
}

export function swapQuestions(lesson: Lesson): Question<Place>[] {
	return lesson.swaps.map((swap) => swapQuestion(lesson, swap));
}

/** The same question about a song of just the chord and its neighbours. */
export function outOfSong({ asked, answer }: Question<Place>): Question<Place> {
	const [before, after] = [asked.before.slice(-1), asked.after.slice(0, 1)];
	return { asked: { ...asked, before, after, position: 'middle' }, answer };
}

export function endingQuestions(lesson: Lesson): Question<Place>[] {
	if (lesson.positions.at(-1) !== 'ending') return [];
	return endingSwaps(lesson.chords)
		.map((swap) => swapQuestion(lesson, swap))
		.map(({ asked, answer }) => ({
			asked: { ...asked, next: null, after: [], position: 'ending' },
			answer,
		}));
}

/** Chords 2 to 8, counting a run on one triad once, and knowing nothing of sections. */
export function openingQuestions(lesson: Lesson): Question<LeadUp>[] {
	const chords = changesOf(lesson.chords).slice(0, OPENING_CHORDS);
	return range(1, chords.length).map((at) => ({
		asked: { ...leadUpAt({ ...lesson, chords }, at), position: 'middle' },
		answer: chords[at],
	}));
}

/** The song's first chords, and later ones where a new line or a new edge of a section is met. */
export function nextQuestions(lesson: Lesson): Question<LeadUp>[] {
	const met = new Set<string>();
	return lesson.chords
		.map((answer, at) => ({ asked: leadUpAt(lesson, at), answer }))
		.filter(({ asked: { before, position } }, at) => {
			const situation = `${position} ${before.slice(-2).map(chordId)}`;
			const isNew = !met.has(situation);
			met.add(situation);
			const isTelling = position !== 'middle' || lineChords(before).length > 0;
			return at < OPENING_CHORDS || (isNew && isTelling);
		});
}
