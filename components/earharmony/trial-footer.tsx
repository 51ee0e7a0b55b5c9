import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsCrowded } from '@/components/ui/app-size';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { IconButton } from '@/components/ui/icon-button';
import { useEarharmonyState, usePlayingSide } from '@/hooks/use-earharmony';
import { useServices } from '@/hooks/use-services';
import { hasChange, type Trial } from '@domain/harmony/trial';
import { capitalised } from '@domain/wording';

export function TrialFooter({ trial }: { readonly trial: Trial }): ReactNode {
	const { earharmony } = useServices();
	const canUndo = useEarharmonyState((state) => state.appliedAt.length > 0);
	const offered = usePlayingSide() === 'original' && hasChange(trial) ? 'change' : 'original';
	return (
		<Footer>
			<IconButton
				icon={Undo2}
				label="Undo"
				disabled={!canUndo}
				onPress={earharmony.undo}
				style={styles.undo}
			/>
			<Button
				label={useIsCrowded() ? capitalised(offered) : `Hear ${offered}`}
				aria-label={`Hear ${offered}`}
				kind="neutral"
				grow
				onPress={() => earharmony.replay(offered === 'original')}
				style={styles.half}
			/>
			<Button
				label="Apply"
				grow
				disabled={!hasChange(trial)}
				onPress={earharmony.apply}
				style={styles.half}
			/>
		</Footer>
	);
}

// Equal halves keep their size when a label changes.
const styles = StyleSheet.create({ undo: { alignSelf: 'center' }, half: { flexBasis: 0 } });
