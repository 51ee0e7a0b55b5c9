import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { Sheet, type SheetProps } from './sheet';

export interface MenuItem {
	readonly icon: LucideIcon;
	readonly label: string;
	readonly detail?: string;
	readonly destructive?: boolean;
	readonly disabled?: boolean;
	readonly onPress: () => void;
}

interface MenuSheetProps extends Omit<SheetProps, 'children' | 'flush'> {
	readonly items: readonly MenuItem[];
}

/** A list of actions. Choosing one closes the sheet, then runs it. */
export function MenuSheet({ items, ...sheet }: MenuSheetProps): ReactNode {
	return (
		<Sheet flush {...sheet}>
			{items.map(({ icon, label, detail, destructive, disabled, onPress }) => (
				<ListRow
					key={label}
					title={label}
					titleColor={destructive ? 'error' : 'onSurface'}
					subtitle={detail}
					leading={
						<Icon icon={icon} color={destructive ? 'error' : 'onSurfaceVariant'} />
					}
					disabled={disabled}
					onPress={() => {
						sheet.onClose();
						onPress();
					}}
				/>
			))}
		</Sheet>
	);
}
