import { memoise, memoiseWeakly } from '../../memoise';
import { endOf, type Part, type Song } from '../../song/song';
import { indexFrom, shifted } from '../../song/spans';
import type { Beats } from '../../units';
import { planBars } from '../form/bar-plans';
import type { PlayedNote, PartPlayer } from '../played-note';
import { bassNotes } from './bass-notes';
import { drumPlayer } from './drum-notes';
import { harmonyNotes } from './harmony-notes';
import { PUSH_REACH } from './hits';
import { segmentsOf, type Segment, type SegmentInContext } from './segments';

/** What the band plays in one song value. A chord's notes are worked out when first asked for. */
type Score = Readonly<Record<Part, PartPlayer>>;

function startingAt(segments: readonly Segment[], beat: Beats): Segment | null {
	const segment = segments.at(indexFrom(segments, beat));
	return segment?.startBeat === beat ? segment : null;
}

function endingAt(segments: readonly Segment[], beat: Beats): Segment | null {
	const index = indexFrom(segments, beat) - 1;
	return index >= 0 && endOf(segments[index]) === beat ? segments[index] : null;
}

function chordPlayer(
	{ loopOn, loopStartBeat, loopEndBeat }: Song,
	segments: readonly Segment[],
	notesOf: (context: SegmentInContext) => PlayedNote[],
): PartPlayer {
	const loopFirst = loopOn ? startingAt(segments, loopStartBeat) : null;
	const loopLast = loopOn ? endingAt(segments, loopEndBeat) : null;

	function notesAfter(previous: Segment | null, segment: Segment): PlayedNote[] {
		const next = segment === loopLast ? loopFirst : startingAt(segments, endOf(segment));
		return notesOf({ previous, segment, next });
	}

	const firstAfterWrap = loopFirst ? notesAfter(loopLast, loopFirst) : [];
	const pushedOverWrap = shifted(
		firstAfterWrap.filter((note) => note.startBeat < loopStartBeat),
		loopEndBeat - loopStartBeat,
	);

	function inOrder(segment: Segment): PlayedNote[] {
		const previous = endingAt(segments, segment.startBeat);
		const notes = notesAfter(previous === loopLast ? null : previous, segment);
		return segment === loopLast ? notes.concat(pushedOverWrap) : notes;
	}
	const kept = memoise(inOrder);

	return (fromBeat, toBeat, afterWrap) => {
		const notes: PlayedNote[] = [];
		const first = Math.max(0, indexFrom(segments, fromBeat) - 1);
		const end = indexFrom(segments, Math.ceil(toBeat) + PUSH_REACH);
		for (const segment of segments.slice(first, end)) {
			// Only a chord that the window cuts will be asked for again.
			const read = segment.startBeat >= fromBeat && endOf(segment) <= toBeat ? inOrder : kept;
			const played = afterWrap && segment === loopFirst ? firstAfterWrap : read(segment);
			for (const note of played) {
				if (note.startBeat >= fromBeat && note.startBeat < toBeat) notes.push(note);
			}
		}
		return notes;
	};
}

function writeScore(song: Song): Score {
	const plans = planBars(song);
	const segments = segmentsOf(song, plans);
	return {
		drums: drumPlayer(song, plans),
		bass: chordPlayer(song, segments, bassNotes),
		harmony: chordPlayer(song, segments, harmonyNotes),
	};
}

/** Kept, because playback asks for a window of the same song value on every tick. */
export const scoreOf = memoiseWeakly(writeScore);
