import { startTransition, useEffect, useState, type ReactNode } from 'react';
import type { StoreApi } from 'zustand';
import { useIsPastFirstPaint } from '@/hooks/use-is-past-first-paint';
import { range } from '@domain/numbers';
import { drawOneMore, type RowsInView } from './drawn-rows';
import type { Row } from './song-layout';
import { TimelineRow, type RowProps } from './timeline-row';

interface TimelineRowsProps extends RowProps {
	readonly rows: readonly Row[];
	readonly inView: StoreApi<RowsInView>;
}

/**
 * Draws the rows near the view, one a render, in renders that give way to frames and to the band.
 * A list component draws all that a fling uncovers in one go, which makes notes late.
 */
export function TimelineRows({ rows, inView, ...shared }: TimelineRowsProps): ReactNode {
	const whole = useIsPastFirstPaint();
	const rowCount = rows.length;
	const [drawn, setDrawn] = useState<readonly number[]>(() =>
		range(inView.getState().first, inView.getState().end),
	);

	useEffect(() => {
		if (!whole) return;
		function step(): void {
			const next = drawOneMore(drawn, inView.getState(), rowCount);
			if (next === drawn) return;
			stopWatching();
			startTransition(() => setDrawn(next));
		}
		const stopWatching = inView.subscribe(step);
		step();
		return stopWatching;
	}, [drawn, inView, rowCount, whole]);

	return drawn.map(
		(index) =>
			index < rowCount && (
				<TimelineRow key={index} row={rows[index]} whole={whole} {...shared} />
			),
	);
}
