import type { ReactNode } from 'react';
import { ListRow } from './list-row';
import { Sheet, type SheetProps } from './sheet';
import { ToggleMark } from './toggle-mark';

export interface ChoiceOption<T> {
	readonly value: T;
	readonly label: string;
	readonly detail?: string;
	readonly trailing?: ReactNode;
}

interface ChoiceSheetProps<T> extends Omit<SheetProps, 'children' | 'flush'> {
	readonly choices: readonly ChoiceOption<T>[];
	readonly value: T;
	readonly onChange: (value: T) => void;
}

/** One of several. Choosing closes the sheet. */
export function ChoiceSheet<T>({
	choices,
	value,
	onChange,
	...sheet
}: ChoiceSheetProps<T>): ReactNode {
	return (
		<Sheet flush {...sheet}>
			{choices.map((choice) => (
				<ListRow
					key={choice.label}
					role="radio"
					aria-checked={choice.value === value}
					title={choice.label}
					subtitle={choice.detail}
					leading={<ToggleMark role="radio" checked={choice.value === value} />}
					trailing={choice.trailing}
					onPress={() => {
						sheet.onClose();
						onChange(choice.value);
					}}
				/>
			))}
		</Sheet>
	);
}
