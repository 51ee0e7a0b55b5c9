import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Flag from 'lucide-react-native/icons/flag';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Music from 'lucide-react-native/icons/music';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { MenuSheet, type MenuItem } from '@/components/ui/menu-sheet';
import { useSelectedBlock } from '@/hooks/use-editor';
import { useServices } from '@/hooks/use-services';
import { barsOfSpan, describeBars } from '@domain/song/bar-range';
import { describeLength } from '@domain/song/chord-lengths';
import { deleteChord, halves, splitChord } from '@domain/song/edits/chord-edits';
import { canStartSection } from '@domain/song/sections/heading-edits';
import { keyOf, type ChordEvent } from '@domain/song/song';
import { chordSymbol } from '@domain/theory/naming/spelling';
import type { OpenProps, SongSheetProps } from './destinations';

export function BlockMenu({ song, onOpen, ...sheet }: SongSheetProps & OpenProps): ReactNode {
	const { editor } = useServices();
	const block = useSelectedBlock();
	if (!block) return null;

	const chordItems = (chord: ChordEvent): MenuItem[] => [
		{
			icon: Scissors,
			label: 'Split',
			detail: halves(song, chord) ? 'Makes room for a second chord' : 'Too short to split',
			disabled: !halves(song, chord),
			onPress: () => editor.apply((current, newId) => splitChord(current, chord, newId)),
		},
		{
			icon: MoveHorizontal,
			label: 'Change length',
			detail: `Now ${describeLength(chord.lengthBeats, song.timeSig)}`,
			onPress: () => onOpen('length'),
		},
		{
			icon: Trash,
			label: 'Delete chord',
			detail: 'Only the drums play in its place',
			destructive: true,
			onPress: () => editor.apply((current) => deleteChord(current, chord)),
		},
	];

	const startItem: MenuItem = {
		icon: Flag,
		label: 'Start a section here',
		detail: 'Such as a verse or a chorus',
		onPress: () => onOpen('startSection'),
	};
	const bars = barsOfSpan(song, block);
	const name = block.chord ? chordSymbol(block.chord, keyOf(song)) : 'No chord';
	return (
		<MenuSheet
			title={`${name} in ${describeBars(bars)}`}
			items={[
				...(block.chord
					? chordItems(block.chord)
					: [{ icon: Music, label: 'Choose a chord', onPress: () => onOpen('picker') }]),
				{
					icon: CopyPlus,
					label: 'Bars',
					detail: 'Repeat, insert or delete some',
					onPress: () => onOpen('selectedBars'),
				},
				...(canStartSection(song, bars.fromBar) ? [startItem] : []),
			]}
			{...sheet}
		/>
	);
}
