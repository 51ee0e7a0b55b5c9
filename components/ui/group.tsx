import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { Icon } from './icon';
import { IconBadge } from './icon-badge';
import { ListRow, type ListRowProps } from './list-row';
import { SectionTitle } from './section-title';
import { ToggleMark, type ToggleRole } from './toggle-mark';

interface GroupProps {
	readonly title?: string;
	readonly children: ReactNode;
}

/** A rounded card of rows. */
export function Group({ title, children }: GroupProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.group}>
			{title ? <SectionTitle>{title}</SectionTitle> : null}
			<View style={styles.card}>{children}</View>
		</View>
	);
}

interface GroupRowProps extends Omit<ListRowProps, 'leading'> {
	readonly icon: LucideIcon;
}

/** A row with a round icon, and a chevron if it opens something. */
export function GroupRow({ icon, ...props }: GroupRowProps): ReactNode {
	const chevron = props.onPress && (
		<Icon icon={ChevronRight} size={20} color="onSurfaceVariant" />
	);
	return <ListRow leading={<IconBadge icon={icon} />} trailing={chevron} {...props} />;
}

interface ToggleRowProps extends Omit<GroupRowProps, 'onPress' | 'trailing'> {
	readonly role: ToggleRole;
	readonly checked: boolean;
	readonly onChange: (checked: boolean) => void;
}

/** A row that is a switch or a checkbox from edge to edge. */
export function ToggleRow({ checked, onChange, ...props }: ToggleRowProps): ReactNode {
	return (
		<GroupRow
			aria-checked={checked}
			onPress={() => onChange(!checked)}
			trailing={<ToggleMark role={props.role} checked={checked} />}
			{...props}
		/>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	group: { gap: 8 },
	card: {
		paddingVertical: 4,
		borderRadius: RADIUS.large,
		overflow: 'hidden',
		backgroundColor: colors.surfaceContainer,
	},
}));
