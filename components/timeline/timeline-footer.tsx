import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import type { RowsInView } from '@/components/lead-sheet/drawn-rows';
import type { PinnedFooter } from './use-pinned-footer';

interface TimelineFooterProps extends Omit<PinnedFooter, 'pin'> {
	readonly rowCount: number;
	readonly inView: StoreApi<RowsInView>;
	readonly children: ReactNode;
}

/** What follows the last bar. Out of view, it is drawn after the rows and holds up no edit. */
export function TimelineFooter({
	rowCount,
	inView,
	minHeight,
	onLayout,
	children,
}: TimelineFooterProps): ReactNode {
	const isNear = useStore(inView, ({ end }) => end >= rowCount - 1);
	const deferred = useDeferredValue(children, null);
	return (
		<View style={{ minHeight }}>
			<View onLayout={onLayout}>{isNear ? children : deferred}</View>
		</View>
	);
}
