import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useCloseWarning } from '@/hooks/use-close-warning';

interface DiscardDialogProps {
	/** What leaving would lose, such as "its title". Null where there is nothing to lose. */
	readonly atStake: string | null;
}

/** Asks before a screen is left with a song that has not been created yet. */
export function DiscardDialog({ atStake }: DiscardDialogProps): ReactNode {
	const navigation = useNavigation();
	const [leaving, setLeaving] = useState<NavigationAction | null>(null);

	useCloseWarning(atStake !== null);
	// Starting the song resets the stack. Any other way out would lose what was typed.
	usePreventRemove(atStake !== null, ({ data: { action } }) =>
		action.type === 'RESET' ? navigation.dispatch(action) : setLeaving(action),
	);

	return (
		<ConfirmDialog
			open={leaving !== null}
			title="Discard this song?"
			message={`It has not been created yet, so ${atStake} will be lost.`}
			destructive
			confirmLabel="Discard"
			onClose={() => setLeaving(null)}
			onConfirm={() => leaving && navigation.dispatch(leaving)}
		/>
	);
}
