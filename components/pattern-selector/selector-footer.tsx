import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { useIsPlaying } from '@/hooks/use-transport';

interface SelectorFooterProps {
	readonly onToggleSound: () => void;
	readonly onApply: () => void;
}

export function SelectorFooter({ onToggleSound, onApply }: SelectorFooterProps): ReactNode {
	const previewing = useIsPlaying('band preview');
	const sounding = useIsPlaying('song') || previewing;
	const label = sounding ? 'Stop' : 'Preview';
	return (
		<Footer>
			<Button
				kind="neutral"
				label={label}
				aria-label={previewing ? 'Stop preview' : label}
				icon={sounding ? Square : Play}
				onPress={onToggleSound}
				style={styles.preview}
			/>
			<Button grow label="Apply" onPress={onApply} />
		</Footer>
	);
}

const styles = StyleSheet.create({
	preview: { minWidth: 124 },
});
