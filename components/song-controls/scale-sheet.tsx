import type { ReactNode } from 'react';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import type { OverlayProps } from '@/components/ui/sheet-frame';
import { SCALE_TYPES, scaleMood, type ScaleType } from '@domain/theory/key';
import { capitalised } from '@domain/wording';

interface ScaleSheetProps extends OverlayProps {
	readonly subtitle?: string;
	readonly value: ScaleType;
	readonly onChange: (scale: ScaleType) => void;
}

const CHOICES = SCALE_TYPES.map((scale) => ({
	value: scale,
	label: capitalised(scale),
	detail: scaleMood(scale),
}));

export function ScaleSheet(props: ScaleSheetProps): ReactNode {
	return <ChoiceSheet title="Scale" choices={CHOICES} {...props} />;
}
