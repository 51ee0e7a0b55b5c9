import { useRef } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { nearestNote } from '@/components/lead-sheet/lane-geometry';
import {
	MELODY_TOP,
	rowIndexAt,
	RULER_HEIGHT,
	stretchesOf,
	type Row,
} from '@/components/lead-sheet/song-layout';
import { beatOfX } from '@/components/lead-sheet/stretches';
import { useDoubleTapGuard } from '@/components/ui/double-tap-guard';
import { TAP_SLOP } from '@/components/ui/touchable';
import type { TimelineActions } from '@/hooks/use-timeline-actions';
import { blockAt } from '@domain/song/blocks';
import { barAt, spanOfBar, type Song } from '@domain/song/song';
import { notesIn } from '@domain/song/spans';
import type { Beats } from '@domain/units';
import { laneOf } from './piano-roll';

interface TimelineGestures {
	readonly gesture: ComposedGesture;
	readonly pressBlock: (beat: Beats) => void;
}

interface Point {
	readonly x: number;
	readonly y: number;
	readonly absoluteX: number;
	readonly absoluteY: number;
}

const HOLD_MS = 450;

/** The row under a touch and how far below its bar numbers' top the touch lies. Null past its last bar. */
function locate(rows: readonly Row[], { x, y }: Point): { row: Row; depth: number } | null {
	const row = rows[rowIndexAt(rows, y)];
	return x < row.width ? { row, depth: y - row.rulerTop } : null;
}

/** A long press on a chord lane and a tap on a melody lane, for all the rows at once. */
export function useTimelineGestures(
	song: Song,
	rows: readonly Row[],
	actions: TimelineActions,
	isFlung: () => boolean,
): TimelineGestures {
	const guard = useDoubleTapGuard();
	// In a browser, the finger that lifts after a long press also presses the block under it.
	const held = useRef(false);
	const stopsFling = useRef(false);
	const begin = useLatestCallback(() => {
		stopsFling.current = isFlung();
		held.current = false;
	});
	const hold = useLatestCallback((touch: Point) => {
		const place = locate(rows, touch);
		if (!place || place.depth < RULER_HEIGHT || place.depth >= MELODY_TOP) return;
		held.current = true;
		actions.onHoldBlock(blockAt(song, beatOfX(stretchesOf(place.row), touch.x)).startBeat);
	});
	const tap = useLatestCallback((touch: Point) => {
		if (stopsFling.current) return;
		const place = locate(rows, touch);
		if (!place || place.depth < MELODY_TOP || notesIn(song, place.row).length === 0) return;
		const bar = barAt(song, beatOfX(stretchesOf(place.row), touch.x));
		const notes = notesIn(song, spanOfBar(song, bar));
		const note = nearestNote(laneOf(song, place.row), notes, touch.x, place.depth - MELODY_TOP);
		actions.onOpenNotes(bar, note);
		// The second tap of a double tap would write a note.
		guard.cover({ pageX: touch.absoluteX, pageY: touch.absoluteY });
	});
	const pressBlock = useLatestCallback((beat: Beats) => {
		if (!held.current) actions.onPressBlock(beat);
		held.current = false;
	});
	const gesture = Gesture.Race(
		Gesture.LongPress().runOnJS(true).minDuration(HOLD_MS).onBegin(begin).onStart(hold),
		Gesture.Tap().runOnJS(true).maxDistance(TAP_SLOP).onStart(tap),
	);
	return { gesture, pressBlock };
}
