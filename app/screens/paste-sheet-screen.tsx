import type { ReactNode } from 'react';
import { PasteForm } from '@/components/paste-sheet/paste-form';
import { Screen } from '@/components/ui/screen';
import { usePastedSheet } from '@/hooks/forms/use-pasted-sheet';
import { DiscardDialog } from '../navigation/discard-dialog';
import type { ScreenProps } from '../navigation/routes';
import { useStartSong } from '../navigation/use-start-song';

export function PasteSheetScreen({ navigation }: ScreenProps<'PasteSheet'>): ReactNode {
	const pasted = usePastedSheet();
	return (
		<Screen title="Paste a chord sheet" onBack={navigation.goBack}>
			<PasteForm pasted={pasted} onCreate={useStartSong()} />
			<DiscardDialog atStake={pasted.text.trim() === '' ? null : 'its text'} />
		</Screen>
	);
}
