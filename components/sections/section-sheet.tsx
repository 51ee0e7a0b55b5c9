import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { SectionTitle } from '@/components/ui/section-title';
import { Segmented } from '@/components/ui/segmented';
import { Sheet } from '@/components/ui/sheet';
import type { OverlayProps } from '@/components/ui/sheet-frame';
import { useLingering } from '@/hooks/timing/use-lingering';
import { useOneUndoStep } from '@/hooks/use-editor';
import { useServices } from '@/hooks/use-services';
import { DURATION } from '@/lib/theme/motion';
import { GUTTER } from '@/lib/theme/shapes';
import { renameSection } from '@domain/song/sections/heading-edits';
import { describeSection } from '@domain/song/sections/section-text';
import { sectionLabel } from '@domain/song/sections/sections';
import { ENERGIES } from '@domain/song/song';
import { capitalised } from '@domain/wording';
import { MoveRow } from './move-row';
import { NameSheet } from './name-sheet';
import { SectionItems, type SectionItemsProps } from './section-items';
import { WordsSheet } from './words-sheet';

type SectionSheetProps = OverlayProps & Omit<SectionItemsProps, 'onWords' | 'children'>;

const ENERGY_TITLE = 'How the band plays it';
const ENERGY_OPTIONS = ENERGIES.map((value) => ({ value, label: capitalised(value) }));

/** What a section's heading opens, with the sheets for its name and its words. */
export function SectionSheet({
	open,
	onClose,
	song,
	section,
	...leads
}: SectionSheetProps): ReactNode {
	const { editor, sectionPlayer } = useServices();
	const [editing, setEditing] = useState<'name' | 'words' | null>(null);
	const wordsShown = useLingering(editing === 'words', DURATION.long);
	const stopEditing = (): void => setEditing(null);
	useOneUndoStep(open);

	function close(): void {
		// A row such as Delete acts right after this, and its toast's Undo must take back only that.
		editor.endGesture();
		sectionPlayer.stop();
		onClose();
	}

	function rename(): void {
		close();
		setEditing('name');
	}

	return (
		<>
			<Sheet
				flush
				open={open}
				onClose={close}
				title={sectionLabel(song, section)}
				subtitle={describeSection(song, section)}
				action={<IconButton icon={Pencil} label="Rename" onPress={rename} />}
			>
				<View style={styles.energy}>
					<SectionTitle>{ENERGY_TITLE}</SectionTitle>
					<Segmented
						label={ENERGY_TITLE}
						options={ENERGY_OPTIONS}
						value={section.energy}
						onChange={(energy) => sectionPlayer.setEnergy(section, energy)}
					/>
				</View>
				<SectionItems
					song={song}
					section={section}
					onWords={() => setEditing('words')}
					onClose={close}
					{...leads}
				>
					{song.sections.length > 1 && <MoveRow song={song} section={section} />}
				</SectionItems>
			</Sheet>
			<NameSheet
				open={editing === 'name'}
				onClose={stopEditing}
				title="Rename section"
				name={section.name}
				onName={(name) => editor.apply((current) => renameSection(current, section, name))}
			/>
			{wordsShown && (
				<WordsSheet
					open={editing === 'words'}
					onClose={stopEditing}
					song={song}
					section={section}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	energy: { paddingHorizontal: GUTTER, paddingVertical: 6, gap: 8 },
});
