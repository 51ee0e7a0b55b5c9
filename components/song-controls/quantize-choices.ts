import type { ChoiceOption } from '@/components/ui/choice-sheet';
import type { Quantize } from '@domain/settings';

export const QUANTIZE_EXPLANATION = 'Tidies the timing of the notes you record.';

export const QUANTIZE_CHOICES: readonly ChoiceOption<Quantize>[] = [
	{ value: '1/8', label: '1/8 notes', detail: 'Most forgiving, for a simple melody' },
	{ value: '1/16', label: '1/16 notes', detail: 'Keeps quicker rhythms' },
	{ value: 'off', label: 'Off', detail: 'Exactly as you played' },
];
