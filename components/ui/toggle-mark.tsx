import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { Icon } from './icon';
import { Layer } from './layer';
import { SwitchMark } from './switch-mark';

export type ToggleRole = 'switch' | 'checkbox' | 'radio';

interface ToggleMarkProps {
	readonly role: ToggleRole;
	readonly checked: boolean;
}

/** The picture of a toggle. The row around it is the control, so that there is one large target. */
export function ToggleMark({ role, checked }: ToggleMarkProps): ReactNode {
	const styles = useStyles();
	if (role === 'switch') {
		return (
			<Layer aria-hidden inReach={false} style={styles.untouchable}>
				<SwitchMark checked={checked} />
			</Layer>
		);
	}
	return role === 'radio' ? (
		<View style={[styles.outline, styles.radio, checked && styles.lit]}>
			{checked && <View style={styles.dot} />}
		</View>
	) : (
		<View style={[styles.outline, styles.box, checked && styles.filled]}>
			{checked && <Icon icon={Check} size={16} color="onPrimary" />}
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	outline: { borderWidth: 2, borderColor: colors.outline, justifyContent: 'center' },
	lit: { borderColor: colors.primary },
	filled: { borderColor: colors.primary, backgroundColor: colors.primary },
	untouchable: { pointerEvents: 'none' },
	box: { width: 22, height: 22, borderRadius: 6, alignItems: 'center' },
	radio: { width: 22, height: 22, borderRadius: RADIUS.full, alignItems: 'center' },
	dot: { width: 10, height: 10, borderRadius: RADIUS.full, backgroundColor: colors.primary },
}));
