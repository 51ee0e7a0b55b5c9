import type { ReactNode } from 'react';
import type { StoreApi } from 'zustand';
import type { RowsInView } from '@/components/lead-sheet/drawn-rows';
import type { Row } from '@/components/lead-sheet/song-layout';
import { useDrawnRows } from '@/components/lead-sheet/use-drawn-rows';
import { TimelineRow, type RowProps } from './timeline-row';

interface TimelineRowsProps extends RowProps {
	readonly rows: readonly Row[];
	readonly inView: StoreApi<RowsInView>;
}

export function TimelineRows({ rows, inView, ...shared }: TimelineRowsProps): ReactNode {
	return useDrawnRows(inView, rows.length).map(({ index, whole }) => (
		<TimelineRow key={index} row={rows[index]} whole={whole} {...shared} />
	));
}
