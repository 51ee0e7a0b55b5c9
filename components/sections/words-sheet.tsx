import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Footer } from '@/components/ui/footer';
import { PanelSheet } from '@/components/ui/panel-sheet';
import type { OverlayProps } from '@/components/ui/sheet-frame';
import { SheetHeader } from '@/components/ui/sheet-header';
import { TextField } from '@/components/ui/text-field';
import { useCloseWarning } from '@/hooks/use-close-warning';
import { useOneUndoStep } from '@/hooks/use-editor';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import { outlineChords } from '@domain/song/describe-song';
import { readWords, setWords } from '@domain/song/sections/heading-edits';
import { sectionLabel } from '@domain/song/sections/sections';
import type { Section, Song } from '@domain/song/song';

interface WordsSheetProps extends OverlayProps {
	readonly song: Song;
	readonly section: Section;
}

const TYPING_PAUSE_MS = 600;

/** The words join the song at each pause in the typing, so no way of leaving loses them. */
export function WordsSheet({ open, onClose, song, section }: WordsSheetProps): ReactNode {
	const { editor } = useServices();
	const [text, setText] = useState(section.words);
	const [asking, setAsking] = useState(false);
	const words = readWords(text);
	const title = sectionLabel(song, section);
	const keep = (): boolean =>
		words.ok && editor.apply((current) => setWords(current, section, text));
	const leave = (): void => (keep() ? onClose() : setAsking(true));

	useOneUndoStep(open);
	useCloseWarning(open && !(words.ok && words.value === section.words));
	const keepLatest = useLatestCallback(keep);
	useEffect(() => {
		if (!open) return;
		const pause = setTimeout(keepLatest, TYPING_PAUSE_MS);
		return () => clearTimeout(pause);
	}, [open, text, keepLatest]);

	return (
		<>
			<PanelSheet open={open && !asking} onClose={leave} label={`Words of ${title}`}>
				<SheetHeader
					title={title}
					subtitle={outlineChords(song, section)}
					onClose={leave}
				/>
				<View style={styles.field}>
					<TextField
						label="Words"
						multiline
						value={text}
						error={words.ok ? null : words.message}
						placeholder="What is sung here"
						onChangeText={setText}
					/>
				</View>
				<Footer>
					<Button grow label="Done" onPress={leave} />
				</Footer>
			</PanelSheet>
			<ConfirmDialog
				open={asking}
				onClose={() => setAsking(false)}
				title="Leave without these words?"
				message="They are too long to keep. Cancel to shorten them, or to move some to another section."
				confirmLabel="Leave"
				destructive
				onConfirm={onClose}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	field: { flex: 1, paddingHorizontal: GUTTER, paddingBottom: 12 },
});
