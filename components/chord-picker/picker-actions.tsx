import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Ear from 'lucide-react-native/icons/ear';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCrowded } from '@/components/ui/app-size';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';

interface PickerActionsProps {
	readonly canConfirm: boolean;
	readonly canReharmonize: boolean;
	readonly onReharmonize: () => void;
	readonly onClose: () => void;
}

export const PickerActions = memo(function PickerActions({
	canConfirm,
	canReharmonize,
	onReharmonize,
	onClose,
}: PickerActionsProps): ReactNode {
	const { chordPicker } = useServices();

	function confirm(then: 'close' | 'advance'): void {
		if (!chordPicker.confirm()) return;
		if (then === 'close' || !chordPicker.advance()) onClose();
	}

	return (
		<View style={styles.actions}>
			<Button
				kind="tonal"
				icon={useIsCrowded() ? undefined : Ear}
				label="Reharmonize"
				disabled={!canReharmonize}
				onPress={onReharmonize}
			/>
			<Button grow label="Confirm" disabled={!canConfirm} onPress={() => confirm('close')} />
			<IconButton
				kind="accent"
				icon={ArrowRightToLine}
				label="Confirm and next"
				disabled={!canConfirm}
				onPress={() => confirm('advance')}
				style={styles.next}
			/>
		</View>
	);
});

const styles = StyleSheet.create({
	actions: {
		flexDirection: 'row',
		gap: 8,
		paddingHorizontal: GUTTER,
		paddingTop: 4,
		paddingBottom: 10,
	},
	next: { width: 48, height: 48 },
});
