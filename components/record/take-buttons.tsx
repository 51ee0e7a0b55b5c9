import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import Eraser from 'lucide-react-native/icons/eraser';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEmphasis, type Emphasis } from '@/components/ui/emphasis';
import { Icon } from '@/components/ui/icon';
import { InstantTouchable } from '@/components/ui/instant-touchable';
import { Text } from '@/components/ui/text';
import type { Performance } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
import { RADIUS } from '@/lib/theme/shapes';

interface TakeButtonProps {
	readonly label: string;
	readonly icon: LucideIcon;
	readonly kind: Emphasis;
	readonly wide?: boolean;
	readonly disabled?: boolean;
	readonly onPress: () => void;
}

function TakeButton({ label, icon, kind, wide, ...props }: TakeButtonProps): ReactNode {
	const { ground, ink } = useEmphasis(kind);
	return (
		<InstantTouchable
			aria-label={label}
			style={[styles.button, ground, wide && styles.wide]}
			{...props}
		>
			<Icon icon={icon} size={18} color={ink} filled={kind !== 'tonal'} />
			<Text variant="labelMedium" color={ink} style={styles.label}>
				{label}
			</Text>
		</InstantTouchable>
	);
}

export function TakeButtons({
	performance: { activity, song },
}: {
	readonly performance: Performance;
}): ReactNode {
	const { recorder, transport } = useServices();
	const recording = activity === 'recording';
	const stop = { label: 'Stop', icon: Square, onPress: (): void => transport.stop() };
	const playAlong = { label: 'Play along', icon: Play, onPress: recorder.playAlong };
	const record = { label: 'Record', icon: Circle, onPress: recorder.record };
	return (
		<View style={styles.row}>
			<TakeButton
				kind="filled"
				disabled={recording}
				{...(activity === 'playing' ? stop : playAlong)}
			/>
			<TakeButton kind="danger" {...(recording ? stop : record)} />
			<TakeButton
				wide
				kind="tonal"
				label="Delete last take"
				icon={Eraser}
				disabled={recording || song.takes.length === 0}
				onPress={recorder.deleteLastTake}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', gap: 8 },
	button: {
		flex: 1,
		minHeight: 54,
		padding: 4,
		gap: 3,
		borderRadius: RADIUS.large,
		alignItems: 'center',
		justifyContent: 'center',
	},
	wide: { flex: 1.4 },
	label: { textAlign: 'center' },
});
