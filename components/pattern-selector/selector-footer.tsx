import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { BAND_PREVIEW_SOURCE } from '@/hooks/use-band-preview';
import { useIsPlaying } from '@/hooks/use-transport';

interface SelectorFooterProps {
	readonly onTogglePreview: () => void;
	readonly onApply: () => void;
}

export function SelectorFooter({ onTogglePreview, onApply }: SelectorFooterProps): ReactNode {
	const previewing = useIsPlaying(BAND_PREVIEW_SOURCE);
	return (
		<Footer>
			<Button
				kind="tonal"
				label={previewing ? 'Stop' : 'Preview'}
				aria-label={previewing ? 'Stop preview' : 'Preview'}
				icon={previewing ? Square : Play}
				onPress={onTogglePreview}
				style={styles.preview}
			/>
			<Button grow label="Apply" onPress={onApply} />
		</Footer>
	);
}

const styles = StyleSheet.create({
	preview: { minWidth: 124 },
});
