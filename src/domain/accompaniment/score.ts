import { memoise } from '../memoise';
import { bandsOf } from '../song/band-edits';
import { barBeats, endOf, type Song } from '../song/song';
import { before, indexFrom, shifted } from '../song/spans';
import type { Beats } from '../units';
import { bassNotes } from './bass-notes';
import { harmonyNotes } from './harmony-notes';
import { playedPattern } from './held-pattern';
import type { DrumStep } from './pattern';
import { noteOf, placeSteps } from './placed-steps';
import { withoutOverlaps, type PlayedNote } from './played-note';
import { segmentsOf, type Segment } from './segments';

/** What the band plays in one song value. Each piece is worked out when it is first asked for. */
export interface Score {
	readonly segments: readonly Segment[];
	drums(bar: number): readonly PlayedNote[];
	/** The bass and harmony notes of a segment's chord, pushed ones included. */
	pitched(segment: Segment, afterWrap: boolean): readonly PlayedNote[];
	/** The notes at the loop's end that push into its first chord. */
	pushedOverWrap(): readonly PlayedNote[];
}

function drumNotes(patternId: string | null, fromBeat: Beats, toBeat: Beats): PlayedNote[] {
	if (patternId === null) return [];
	const hits = placeSteps<DrumStep>(playedPattern(patternId), fromBeat, toBeat);
	return withoutOverlaps(before(hits, toBeat).map((hit) => noteOf(hit, hit.step.note)));
}

function writeScore(song: Song): Score {
	const { loopOn, loopStartBeat, loopEndBeat } = song;
	const bands = bandsOf(song);
	const segments = segmentsOf(song, bands);

	function startingAt(beat: Beats): Segment | null {
		const segment = segments.at(indexFrom(segments, beat));
		return segment?.startBeat === beat ? segment : null;
	}

	function endingAt(beat: Beats): Segment | null {
		const index = indexFrom(segments, beat) - 1;
		return index >= 0 && endOf(segments[index]) === beat ? segments[index] : null;
	}

	function wrapsAt(beat: Beats): boolean {
		return loopOn && beat === loopEndBeat;
	}

	function notesAfter(previous: Segment | null, segment: Segment): PlayedNote[] {
		const next = startingAt(wrapsAt(endOf(segment)) ? loopStartBeat : endOf(segment));
		const context = { previous, segment, next };
		return bassNotes(context).concat(harmonyNotes(context));
	}

	const inOrder = memoise((segment: Segment) =>
		notesAfter(wrapsAt(segment.startBeat) ? null : endingAt(segment.startBeat), segment),
	);
	const wrapped = memoise((segment: Segment) => notesAfter(endingAt(loopEndBeat), segment));
	const loopOpening = loopOn ? startingAt(loopStartBeat) : null;

	return {
		segments,
		drums: memoise((bar: number) =>
			drumNotes(bands[bar].drums, bar * barBeats(song), (bar + 1) * barBeats(song)),
		),
		pitched: (segment, afterWrap) =>
			afterWrap && segment === loopOpening ? wrapped(segment) : inOrder(segment),
		pushedOverWrap() {
			const notes = loopOpening ? wrapped(loopOpening) : [];
			const pushed = notes.filter((note) => note.startBeat < loopStartBeat);
			return shifted(pushed, loopEndBeat - loopStartBeat);
		},
	};
}

// Playback asks for a window of the same song value every 25 ms.
const scores = new WeakMap<Song, Score>();

export function scoreOf(song: Song): Score {
	const score = scores.get(song) ?? writeScore(song);
	scores.set(song, score);
	return score;
}
