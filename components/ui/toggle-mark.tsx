import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION } from '@/lib/theme/motion';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { Icon } from './icon';

export type ToggleRole = 'switch' | 'checkbox' | 'radio';

interface ToggleMarkProps {
	readonly role: ToggleRole;
	readonly checked: boolean;
}

const THUMB_TRAVEL = 20;

function SwitchMark({ checked }: Pick<ToggleMarkProps, 'checked'>): ReactNode {
	const styles = useStyles();
	const slide = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(checked ? THUMB_TRAVEL : 0, MOTION.enter) }],
	}));
	return (
		<View style={[styles.outline, styles.track, checked && styles.filled]}>
			<Animated.View style={[styles.thumb, checked && styles.thumbOn, slide]} />
		</View>
	);
}

/** The picture of a toggle. The row around it is the control, so that there is one large target. */
export function ToggleMark({ role, checked }: ToggleMarkProps): ReactNode {
	const styles = useStyles();
	if (role === 'switch') return <SwitchMark checked={checked} />;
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
	track: { width: 52, height: 32, padding: 4, borderRadius: RADIUS.full },
	thumb: { width: 20, height: 20, borderRadius: RADIUS.full, backgroundColor: colors.outline },
	thumbOn: { backgroundColor: colors.onPrimary },
	box: { width: 22, height: 22, borderRadius: 6, alignItems: 'center' },
	radio: { width: 22, height: 22, borderRadius: RADIUS.full, alignItems: 'center' },
	dot: { width: 10, height: 10, borderRadius: RADIUS.full, backgroundColor: colors.primary },
}));
