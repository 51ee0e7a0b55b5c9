import Columns3 from 'lucide-react-native/icons/columns-3';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Drum from 'lucide-react-native/icons/drum';
import ListMusic from 'lucide-react-native/icons/list-music';
import Merge from 'lucide-react-native/icons/merge';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Music from 'lucide-react-native/icons/music';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { MenuItems, type MenuItem } from '@/components/ui/menu-sheet';
import { useServices } from '@/hooks/use-services';
import { bandTitle } from '@domain/accompaniment/patterns/pattern-library';
import type { Result } from '@domain/result';
import { bandAt } from '@domain/song/band';
import { copyMelody, lackingMelodyOf } from '@domain/song/sections/copy-melody';
import { joinSection } from '@domain/song/sections/heading-edits';
import { melodyText } from '@domain/song/sections/likeness';
import { barForSection } from '@domain/song/sections/placing';
import { deleteSection } from '@domain/song/sections/section-edits';
import {
	describeOthers,
	describeSectionPlace,
	listSections,
} from '@domain/song/sections/section-text';
import { alikeSections, sectionLabel } from '@domain/song/sections/sections';
import { editSeparately } from '@domain/song/sections/separate';
import type { NewId, Section, Song } from '@domain/song/song';

export interface SectionProps {
	readonly song: Song;
	readonly section: Section;
}

export interface SectionItemsProps extends SectionProps {
	readonly onPattern: () => void;
	readonly onWords: () => void;
	readonly onBars: () => void;
	readonly onClose: () => void;
	/** Rows that keep the sheet open. */
	readonly children: ReactNode;
}

type SectionEdit = (song: Song, section: Section, newId: NewId) => Song | Result<Song>;

export function SectionItems({ song, section, children, ...on }: SectionItemsProps): ReactNode {
	const { editor, noteEditor, sectionAdder, sectionPlayer } = useServices();
	const applying = (edit: SectionEdit, message?: string) => () =>
		editor.apply(
			(current, newId) => edit(current, section, newId),
			message ? { message, action: editor.undoAction } : undefined,
		);
	const lacking = lackingMelodyOf(song, section);
	const replaced = lacking.filter((other) => melodyText(song, other));
	const isOnly = song.sections.length === 1;

	const first: MenuItem[] = [
		{
			icon: Drum,
			label: 'Pattern',
			detail: bandTitle([bandAt(song, section.fromBar)]),
			leadsOn: true,
			onPress: on.onPattern,
		},
		{
			icon: MicVocal,
			label: section.words ? 'Edit words' : 'Add words',
			leadsOn: true,
			onPress: on.onWords,
		},
		{
			icon: Music,
			label: melodyText(song, section) ? 'Edit melody' : 'Add a melody',
			leadsOn: true,
			onPress: () => noteEditor.open(section.fromBar),
		},
		{ icon: Repeat, label: 'Loop this section', onPress: () => sectionPlayer.loop(section) },
		{
			icon: CopyPlus,
			label: `Play it again ${describeSectionPlace(song, barForSection(song, section.name))}`,
			onPress: () => sectionAdder.addAgain(section),
		},
	];
	const last: (MenuItem | false)[] = [
		lacking.length > 0 && {
			icon: ListMusic,
			label: `Copy melody to ${describeOthers(song, section)}`,
			detail: replaced.length > 0 ? 'Replaces the notes that are there' : undefined,
			onPress: applying(copyMelody, `Copied the melody to ${listSections(song, lacking)}.`),
		},
		alikeSections(song, section).length > 1 && {
			icon: Unlink,
			label: 'Edit this one separately',
			onPress: applying(editSeparately),
		},
		!isOnly && {
			icon: Merge,
			label: 'Join to the one before',
			disabled: section.fromBar === 0,
			onPress: applying(joinSection),
		},
		{
			icon: Columns3,
			label: 'Bars',
			detail: 'Repeat, insert or delete some',
			leadsOn: true,
			onPress: on.onBars,
		},
		{
			icon: Trash,
			label: isOnly ? 'Delete the heading' : 'Delete',
			detail: isOnly
				? `The bars stay${section.words ? ', but not the words' : ''}`
				: undefined,
			destructive: true,
			onPress: applying(
				deleteSection,
				`Deleted ${isOnly ? 'the heading' : sectionLabel(song, section)}.`,
			),
		},
	];

	return (
		<>
			<MenuItems items={first} onClose={on.onClose} />
			{children}
			<MenuItems items={last.filter((item) => item !== false)} onClose={on.onClose} />
		</>
	);
}
