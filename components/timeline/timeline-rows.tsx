import type { ReactNode } from 'react';
import type { StoreApi } from 'zustand';
import type { RowsInView } from '@/components/lead-sheet/drawn-rows';
import type { Row } from '@/components/lead-sheet/song-layout';
import { useDrawnRows } from '@/components/lead-sheet/use-drawn-rows';
import { useIsPastFirstPaint } from '@/hooks/use-is-past-first-paint';
import { TimelineRow, type RowProps } from './timeline-row';

interface TimelineRowsProps extends RowProps {
	readonly rows: readonly Row[];
	readonly inView: StoreApi<RowsInView>;
}

export function TimelineRows({ rows, inView, ...shared }: TimelineRowsProps): ReactNode {
	const whole = useIsPastFirstPaint();
	return useDrawnRows(inView, rows.length, whole).map((index) => (
		<TimelineRow key={index} row={rows[index]} whole={whole} {...shared} />
	));
}
