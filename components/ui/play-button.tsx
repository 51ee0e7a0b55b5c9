import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEmphasis } from './emphasis';
import { Icon } from './icon';
import { InstantTouchable } from './instant-touchable';

interface PlayButtonProps {
	readonly playing: boolean;
	readonly onPress: () => void;
	/** What a screen reader says; "Play" or "Stop" if left out. */
	readonly label?: string;
	readonly size?: number;
	readonly disabled?: boolean;
}

export function PlayButton({ playing, label, size = 56, ...props }: PlayButtonProps): ReactNode {
	const { ground, ink } = useEmphasis('filled');
	return (
		<InstantTouchable
			sounds
			aria-label={label ?? (playing ? 'Stop' : 'Play')}
			style={[
				styles.button,
				ground,
				{ width: size, height: size, borderRadius: size * 0.32 },
			]}
			{...props}
		>
			<Icon icon={playing ? Square : Play} color={ink} filled />
		</InstantTouchable>
	);
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
