import type { ReactNode } from 'react';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import type { OverlayProps } from '@/components/ui/sheet-frame';
import { useServices } from '@/hooks/use-services';
import { oneBar } from '@domain/song/song';
import { counted } from '@domain/wording';

export const USUAL_BARS_PER_ROW = 4;

const ZOOMS = [USUAL_BARS_PER_ROW, 2, 1].map((value) => ({
	value,
	label: `${counted(value, 'bar')} a row`,
}));

interface ZoomSheetProps extends OverlayProps {
	readonly barsPerRow: number;
	readonly onChange: (barsPerRow: number) => void;
}

export function ZoomSheet({ barsPerRow, onChange, ...sheet }: ZoomSheetProps): ReactNode {
	const { inHand } = useServices();

	function zoom(value: number): void {
		const fromBar = inHand.bar();
		onChange(value);
		inHand.show(oneBar(fromBar));
	}

	return (
		<ChoiceSheet
			title="Zoom"
			subtitle="A crowded bar takes more room by itself."
			choices={ZOOMS}
			value={barsPerRow}
			onChange={zoom}
			{...sheet}
		/>
	);
}
