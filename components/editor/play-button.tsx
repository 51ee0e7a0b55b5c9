import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEmphasis } from '@/components/ui/emphasis';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useIsSongPlaying } from '@/hooks/use-playback';
import { useServices } from '@/hooks/use-services';
import { RADIUS } from '@/lib/theme/shapes';

export function PlayButton(): ReactNode {
	const { playback } = useServices();
	const playing = useIsSongPlaying();
	const { ground, ink } = useEmphasis('filled');
	return (
		<Touchable
			aria-label={playing ? 'Stop' : 'Play'}
			onPress={playback.toggle}
			style={[styles.button, ground]}
		>
			<Icon icon={playing ? Square : Play} color={ink} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		width: 56,
		height: 48,
		borderRadius: RADIUS.large,
		alignItems: 'center',
		justifyContent: 'center',
	},
});
