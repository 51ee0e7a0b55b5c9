import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { Sheet, type SheetProps } from './sheet';

export interface MenuItem {
	readonly icon: LucideIcon;
	readonly label: string;
	readonly detail?: string;
	/** Marks an item that opens more choices. */
	readonly leadsOn?: boolean;
	readonly destructive?: boolean;
	readonly disabled?: boolean;
	readonly onPress: () => void;
}

interface MenuSheetProps extends Omit<SheetProps, 'children' | 'flush'> {
	readonly items: readonly MenuItem[];
}

/** A list of actions. Choosing one closes the sheet, then runs it. */
export function MenuItems({
	items,
	onClose,
}: Pick<MenuSheetProps, 'items' | 'onClose'>): ReactNode {
	return (
		<>
			{items.map(({ icon, label, detail, leadsOn, destructive, disabled, onPress }) => (
				<ListRow
					dense
					key={label}
					title={label}
					titleColor={destructive ? 'error' : 'onSurface'}
					subtitle={detail}
					leading={
						<Icon icon={icon} color={destructive ? 'error' : 'onSurfaceVariant'} />
					}
					trailing={
						leadsOn && <Icon icon={ChevronRight} size={20} color="onSurfaceVariant" />
					}
					disabled={disabled}
					onPress={() => {
						onClose();
						onPress();
					}}
				/>
			))}
		</>
	);
}

export function MenuSheet({ items, ...sheet }: MenuSheetProps): ReactNode {
	return (
		<Sheet flush {...sheet}>
			<MenuItems items={items} onClose={sheet.onClose} />
		</Sheet>
	);
}
