import { useRef } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { nearestNote, type Lane } from '@/components/chord/lane-geometry';
import { TAP_SLOP } from '@/components/ui/touchable';
import type { TimelineActions } from '@/hooks/use-timeline-actions';
import { notesIn } from '@domain/song/spans';
import type { Beats } from '@domain/units';
import { barsOfRow, laneOf, MELODY_TOP, rowHeight, RULER_HEIGHT } from './row-layout';
import type { RowView } from './use-row-view';

interface TimelineGestures {
	readonly gesture: ComposedGesture;
	readonly pressBlock: (beat: Beats) => void;
}

interface Point {
	readonly x: number;
	readonly y: number;
}

const HOLD_MS = 450;

/** The row under a touch and how far down it the touch lies. Null past the last bar. */
function locate(view: RowView, { x, y }: Point): { lane: Lane; depth: number } | null {
	const height = rowHeight(view.barsPerRow);
	const bars = barsOfRow(Math.floor(y / height), view.barsPerRow, view.song.bars);
	const lane = laneOf(bars, view.song.timeSig, view.barsPerRow, view.barWidth, view.pitches);
	return x <= lane.width ? { lane, depth: y % height } : null;
}

/** A long press on a chord lane and a tap on a melody lane, for all the rows at once. */
export function useTimelineGestures(view: RowView, actions: TimelineActions): TimelineGestures {
	// In a browser, the finger that lifts after a long press also presses the block under it.
	const held = useRef(false);
	const begin = useLatestCallback(() => {
		held.current = false;
	});
	const hold = useLatestCallback((touch: Point) => {
		const place = locate(view, touch);
		if (!place || place.depth < RULER_HEIGHT || place.depth >= MELODY_TOP) return;
		held.current = true;
		const { span, width } = place.lane;
		actions.onHoldBlock(span.startBeat + (touch.x / width) * span.lengthBeats);
	});
	const tap = useLatestCallback((touch: Point) => {
		const place = locate(view, touch);
		if (!place || place.depth < MELODY_TOP) return;
		const notes = notesIn(view.song, place.lane.span);
		const note = nearestNote(place.lane, notes, touch.x, place.depth - MELODY_TOP);
		if (note) actions.onPressNote(note);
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
