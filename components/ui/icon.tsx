import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import type { ColorName } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme';

interface IconProps {
	readonly icon: LucideIcon;
	readonly size?: number;
	readonly color?: ColorName;
}

const KEEP_SIZE = { flexShrink: 0 };
/** Play, Stop and Record. In outline the last two would read as a checkbox and a radio button. */
const SOLID = new Set([Play, Square, Circle]);

export function Icon({ icon: Glyph, size = 22, color = 'onSurface' }: IconProps): ReactNode {
	const ink = useTheme().colors[color];
	return (
		<Glyph size={size} color={ink} fill={SOLID.has(Glyph) ? ink : 'none'} style={KEEP_SIZE} />
	);
}
