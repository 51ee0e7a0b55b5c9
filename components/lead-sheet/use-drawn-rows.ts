import { startTransition, useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';
import { range } from '@domain/numbers';
import { drawOneMore, type RowsInView } from './drawn-rows';

/**
 * The rows near the view. They come one a render, in renders that give way to frames and to the
 * band. A list component draws all that a fling uncovers in one go, which makes notes late.
 */
export function useDrawnRows(
	inView: StoreApi<RowsInView>,
	rowCount: number,
	drawsMore = true,
): readonly number[] {
	const [drawn, setDrawn] = useState<readonly number[]>(() =>
		range(inView.getState().first, inView.getState().end),
	);

	useEffect(() => {
		if (!drawsMore) return;
		function step(): void {
			const next = drawOneMore(drawn, inView.getState(), rowCount);
			if (next === drawn) return;
			stopWatching();
			startTransition(() => setDrawn(next));
		}
		const stopWatching = inView.subscribe(step);
		step();
		return stopWatching;
	}, [drawn, inView, rowCount, drawsMore]);

	return drawn.filter((index) => index < rowCount);
}
