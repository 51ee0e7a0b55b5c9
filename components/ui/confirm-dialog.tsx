import type { ReactNode } from 'react';
import { Dialog, DialogButtons, type DialogButtonsProps } from './dialog';
import { Text } from './text';

interface ConfirmDialogProps extends DialogButtonsProps {
	readonly open: boolean;
	readonly title: string;
	readonly message: string;
}

/** Confirming closes the dialog, then acts. */
export function ConfirmDialog({
	open,
	title,
	message,
	onConfirm,
	...buttons
}: ConfirmDialogProps): ReactNode {
	return (
		<Dialog open={open} onClose={buttons.onClose} title={title}>
			<Text color="onSurfaceVariant">{message}</Text>
			<DialogButtons
				{...buttons}
				onConfirm={() => {
					buttons.onClose();
					onConfirm();
				}}
			/>
		</Dialog>
	);
}
