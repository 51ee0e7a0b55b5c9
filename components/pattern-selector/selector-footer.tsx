import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { BAND_PREVIEW_SOURCE } from '@/hooks/use-band-preview';
import { useIsPlaying } from '@/hooks/use-transport';
import { GUTTER } from '@/lib/theme/shapes';

interface SelectorFooterProps {
	readonly onTogglePreview: () => void;
	readonly onApply: () => void;
}

export function SelectorFooter({ onTogglePreview, onApply }: SelectorFooterProps): ReactNode {
	const previewing = useIsPlaying(BAND_PREVIEW_SOURCE);
	return (
		<View style={styles.footer}>
			<Button
				kind="tonal"
				label={previewing ? 'Stop' : 'Preview'}
				aria-label={previewing ? 'Stop preview' : 'Preview'}
				icon={previewing ? Square : Play}
				onPress={onTogglePreview}
				style={styles.preview}
			/>
			<Button grow label="Apply" onPress={onApply} />
		</View>
	);
}

const styles = StyleSheet.create({
	footer: {
		paddingHorizontal: GUTTER,
		paddingTop: 8,
		paddingBottom: 12,
		flexDirection: 'row',
		gap: 8,
	},
	preview: { minWidth: 124 },
});
