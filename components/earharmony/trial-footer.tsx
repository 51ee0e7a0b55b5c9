import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Text } from '@/components/ui/text';
import { ToggleMark } from '@/components/ui/toggle-mark';
import { Touchable } from '@/components/ui/touchable';
import { useEarharmonyState } from '@/hooks/use-earharmony';
import { useServices } from '@/hooks/use-services';
import { TOUCH_TARGET } from '@/lib/theme/shapes';
import { hasChange, secondHalfOf, type Trial } from '@domain/harmony/trial';
import { keyOf } from '@domain/song/song';
import { chordSymbol } from '@domain/theory/naming/spelling';

const SECOND_HALF = 'Second half only';

export function TrialFooter({ trial }: { readonly trial: Trial }): ReactNode {
	const { earharmony } = useServices();
	const canUndo = useEarharmonyState((state) => state.appliedAt.length > 0);
	const { chord, substitute, secondHalf } = trial;
	const key = keyOf(trial.song);
	const halfSwitch = substitute && secondHalfOf(trial) && (
		<Touchable
			role="switch"
			aria-label={SECOND_HALF}
			aria-checked={secondHalf}
			onPress={() => earharmony.tryOut({ secondHalf: !secondHalf })}
			style={styles.row}
		>
			<View style={styles.words}>
				<Text variant="titleSmall">{SECOND_HALF}</Text>
				<Text variant="bodySmall" color="onSurfaceVariant">
					Start on {chordSymbol(chord, key)}, then move to{' '}
					{chordSymbol(substitute.chord, key)}
				</Text>
			</View>
			<ToggleMark role="switch" checked={secondHalf} />
		</Touchable>
	);
	return (
		<Footer above={halfSwitch}>
			<Button
				label="Undo"
				icon={Undo2}
				kind="tonal"
				disabled={!canUndo}
				onPress={earharmony.undo}
			/>
			<Button label="Apply" grow disabled={!hasChange(trial)} onPress={earharmony.apply} />
		</Footer>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 8 },
	words: { flex: 1 },
});
