import { useRef } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '@/hooks/use-services';
import { nearestEdge, noteUnder } from '@domain/accompaniment/note-cells';
import { endOf, type MelodyNote, type Song } from '@domain/song/song';
import type { Pitch } from '@domain/units';
import { BEAT_WIDTH, pitchAt } from './grid-size';

interface Touch {
	readonly x: number;
	readonly y: number;
	readonly absoluteX: number;
	readonly absoluteY: number;
}

interface Drag {
	readonly from: Touch;
	readonly note: MelodyNote;
	readonly stretches: boolean;
}

export const HANDLE_WIDTH = BEAT_WIDTH / 2;
/** Less than a scroll needs, so that a drag that starts on a note wins. */
const DRAG_SLOP = 6;
/** A drag up or down wanders this far sideways without changing the note's timing. */
const WANDER = BEAT_WIDTH / 4;

/** Dragging a note moves it, and dragging the handle changes its length. Each is one undo step. */
export function useNoteDrag(song: Song, rows: readonly Pitch[], selected?: MelodyNote): PanGesture {
	const { editor, noteEditor } = useServices();
	const drag = useRef<Drag | null>(null);

	const land = useLatestCallback((from: Touch) => {
		const beat = from.x / BEAT_WIDTH;
		const pitch = pitchAt(rows, from.y);
		const under = noteUnder(song, beat, pitch);
		const touched = [selected, under].find(
			(note) => note?.pitch === pitch && beat >= note.startBeat && beat < endOf(note),
		);
		const pastEnd = selected?.pitch === pitch ? from.x - endOf(selected) * BEAT_WIDTH : -1;
		const stretches = !touched && pastEnd >= 0 && pastEnd <= HANDLE_WIDTH;
		const note = stretches ? selected : (touched ?? under);
		drag.current = note ? { from, note, stretches } : null;
	});
	const start = useLatestCallback(() => {
		editor.beginGesture();
		if (drag.current) noteEditor.select(drag.current.note);
	});
	const follow = useLatestCallback(({ absoluteX, absoluteY }: Touch) => {
		if (!drag.current) return;
		const { from, note, stretches } = drag.current;
		const across = absoluteX - from.absoluteX;
		const dragged = (beat: number): number =>
			Math.abs(across) < WANDER
				? beat
				: nearestEdge(song, Math.max(0, beat + across / BEAT_WIDTH));
		if (stretches) return noteEditor.stretchTo(dragged(endOf(note)));
		const pitch = pitchAt(rows, from.y + absoluteY - from.absoluteY);
		noteEditor.moveTo(dragged(note.startBeat), pitch);
	});

	return Gesture.Pan()
		.runOnJS(true)
		.minDistance(DRAG_SLOP)
		.maxPointers(1)
		.onBegin(land)
		.onStart(start)
		.onUpdate(follow)
		.onEnd(editor.endGesture);
}
