import { useState, type ReactNode } from 'react';
import { readTitle } from '@domain/song/title';
import { Dialog, DialogButtons } from './dialog';
import type { OverlayProps } from './sheet-frame';
import { TextField } from './text-field';

interface RenameDialogProps extends OverlayProps {
	readonly title: string;
	/** Gets a tidy title of a valid length, once the dialog has closed. */
	readonly onRename: (title: string) => void;
}

function RenameForm({ title, onRename, onClose }: Omit<RenameDialogProps, 'open'>): ReactNode {
	const [text, setText] = useState(title);
	const [submitted, setSubmitted] = useState(false);
	const read = readTitle(text);
	// Clearing the field is how most renames begin, so that alone is no error yet.
	const error = !read.ok && (submitted || text !== '') ? read.message : null;

	function submit(): void {
		setSubmitted(true);
		if (!read.ok) return;
		onClose();
		onRename(read.value);
	}

	return (
		<>
			<TextField
				label="Title"
				value={text}
				error={error}
				autoFocus
				selectTextOnFocus
				onChangeText={setText}
				onSubmitEditing={submit}
			/>
			<DialogButtons confirmLabel="Rename" onConfirm={submit} onClose={onClose} />
		</>
	);
}

export function RenameDialog({ open, ...form }: RenameDialogProps): ReactNode {
	return (
		<Dialog open={open} onClose={form.onClose} title="Rename song">
			<RenameForm {...form} />
		</Dialog>
	);
}
