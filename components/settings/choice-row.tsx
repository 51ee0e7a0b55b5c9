import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { ChoiceSheet, type ChoiceOption } from '@/components/ui/choice-sheet';
import { GroupRow } from '@/components/ui/group';
import { useSettingState } from '@/hooks/use-settings';
import type { Settings } from '@domain/settings';

interface ChoiceRowProps<Name extends keyof Settings> {
	readonly setting: Name;
	readonly icon: LucideIcon;
	readonly title: string;
	/** Shown above the choices. */
	readonly explanation?: string;
	readonly choices: readonly ChoiceOption<Settings[Name]>[];
}

/** Shows a setting's value, and opens a sheet of the others. */
export function ChoiceRow<Name extends keyof Settings>({
	setting,
	icon,
	title,
	explanation,
	choices,
}: ChoiceRowProps<Name>): ReactNode {
	const [value, setValue] = useSettingState(setting);
	const [open, setOpen] = useState(false);
	const chosen = choices.find((choice) => choice.value === value);
	return (
		<>
			<GroupRow
				icon={icon}
				title={title}
				subtitle={chosen?.label}
				onPress={() => setOpen(true)}
			/>
			<ChoiceSheet
				open={open}
				onClose={() => setOpen(false)}
				title={title}
				subtitle={explanation}
				choices={choices}
				value={value}
				onChange={setValue}
			/>
		</>
	);
}
