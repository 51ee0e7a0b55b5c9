import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/lib/theme/shapes';
import { useEmphasis, type Emphasis } from './emphasis';
import { Icon } from './icon';

interface IconBadgeProps {
	readonly icon: LucideIcon;
	readonly size?: number;
	readonly kind?: Emphasis;
}

/** An icon in a tinted circle. */
export function IconBadge({ icon, size = 40, kind = 'neutral' }: IconBadgeProps): ReactNode {
	const { ground, ink } = useEmphasis(kind);
	return (
		<View style={[styles.badge, ground, { width: size, height: size }]}>
			<Icon icon={icon} size={size / 2} color={kind === 'accent' ? 'primary' : ink} />
		</View>
	);
}

const styles = StyleSheet.create({
	badge: { borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center' },
});
