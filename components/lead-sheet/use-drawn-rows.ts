import { startTransition, useEffect, useRef, useState } from 'react';
import type { StoreApi } from 'zustand';
import { range } from '@domain/numbers';
import { drawOneMore, type DrawnRow, type RowsInView } from './drawn-rows';

/** Rows that pass quicker than this are a blur, and get their chords alone. */
const BLUR_MS = 100;

/**
 * The rows near the view. They come a step a frame, in renders that give way to touches and to the
 * band. A list component draws all that a fling uncovers in one go, which makes notes late.
 */
export function useDrawnRows(inView: StoreApi<RowsInView>, rowCount: number): readonly DrawnRow[] {
	const [drawn, setDrawn] = useState<readonly DrawnRow[]>(() =>
		range(inView.getState().first, inView.getState().end).map((index) => ({
			index,
			whole: false,
		})),
	);
	const passed = useRef({ first: inView.getState().first, at: 0 });

	useEffect(() => {
		let frame = 0;
		function step(): void {
			frame = 0;
			const { first } = inView.getState();
			if (first !== passed.current.first) passed.current = { first, at: Date.now() };
			const isBlur = Date.now() - passed.current.at < BLUR_MS;
			const next = drawOneMore(drawn, inView.getState(), rowCount, isBlur);
			if (next === drawn) return isBlur ? stepNextFrame() : undefined;
			stopWatching();
			startTransition(() => setDrawn(next));
		}
		function stepNextFrame(): void {
			if (frame === 0) frame = requestAnimationFrame(step);
		}
		const stopWatching = inView.subscribe(stepNextFrame);
		stepNextFrame();
		return () => {
			stopWatching();
			cancelAnimationFrame(frame);
		};
	}, [drawn, inView, rowCount]);

	return drawn.filter(({ index }) => index < rowCount);
}
