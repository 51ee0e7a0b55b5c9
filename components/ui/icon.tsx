import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme';

interface IconProps {
	readonly icon: LucideIcon;
	readonly size?: number;
	readonly color?: ColorName;
	readonly filled?: boolean;
}

const KEEP_SIZE = { flexShrink: 0 };

export function Icon({
	icon: Glyph,
	size = 22,
	color = 'onSurface',
	filled,
}: IconProps): ReactNode {
	const ink = useTheme().colors[color];
	return <Glyph size={size} color={ink} fill={filled ? ink : 'none'} style={KEEP_SIZE} />;
}
