import { useState, type ReactNode } from 'react';
import { useCloseWarning } from '@/hooks/use-close-warning';
import type { Result } from '@domain/result';
import { readTitle } from '@domain/song/title';
import { Dialog, DialogButtons } from './dialog';
import type { OverlayProps } from './sheet-frame';
import { TextField } from './text-field';

interface NameDialogProps extends OverlayProps {
	readonly heading: string;
	readonly label: string;
	readonly confirmLabel: string;
	readonly name: string;
	readonly readName: (text: string) => Result<string>;
	/** Gets what was read, once the dialog has closed. */
	readonly onName: (name: string) => void;
}

interface RenameDialogProps extends OverlayProps {
	readonly title: string;
	readonly onRename: (title: string) => void;
}

function NameForm({
	label,
	confirmLabel,
	name,
	readName,
	onName,
	onClose,
}: Omit<NameDialogProps, 'open' | 'heading'>): ReactNode {
	const [text, setText] = useState(name);
	const [submitted, setSubmitted] = useState(false);
	useCloseWarning(text !== name);
	const read = readName(text);
	// Clearing the field is how most renames begin, so that alone is no error yet.
	const error = !read.ok && (submitted || text !== '') ? read.message : null;

	function submit(): void {
		setSubmitted(true);
		if (!read.ok) return;
		onClose();
		onName(read.value);
	}

	return (
		<>
			<TextField
				label={label}
				value={text}
				error={error}
				autoFocus
				selectTextOnFocus
				onChangeText={setText}
				onSubmitEditing={submit}
			/>
			<DialogButtons confirmLabel={confirmLabel} onConfirm={submit} onClose={onClose} />
		</>
	);
}

export function NameDialog({ open, heading, ...form }: NameDialogProps): ReactNode {
	return (
		<Dialog open={open} onClose={form.onClose} title={heading}>
			<NameForm {...form} />
		</Dialog>
	);
}

export function RenameDialog({ title, onRename, ...dialog }: RenameDialogProps): ReactNode {
	return (
		<NameDialog
			heading="Rename song"
			label="Title"
			confirmLabel="Rename"
			name={title}
			readName={readTitle}
			onName={onRename}
			{...dialog}
		/>
	);
}
