import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarRangeControl } from '@/components/song-controls/bar-range-control';
import { MenuItems, type MenuItem } from '@/components/ui/menu-sheet';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSelectedBlock } from '@/hooks/use-editor';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import type { Result } from '@domain/result';
import { barCount, barsOfSpan, describeBars } from '@domain/song/bar-range';
import { blockAt } from '@domain/song/blocks';
import { outlineChords } from '@domain/song/describe-song';
import { deleteBars, insertBars } from '@domain/song/edits/bar-edits';
import { insertBarsBefore, repeatRange } from '@domain/song/sections/bars-in-sections';
import type { BarRange, NewId, Song } from '@domain/song/song';
import { counted } from '@domain/wording';
import type { SongProps, SongSheetProps } from './destinations';

interface BarsFormProps extends SongProps {
	readonly firstBars: () => BarRange;
	readonly onClose: () => void;
}

function BarsForm({ song, firstBars, onClose }: BarsFormProps): ReactNode {
	const { editor } = useServices();
	const [bars, setBars] = useState(firstBars);
	const named = describeBars(bars);
	const count = barCount(bars);
	const isWholeSong = count === song.bars;
	const emptyBars = counted(count, 'empty bar');
	const act = (message: string, edit: (newId: NewId) => Result<Song>) => () =>
		editor.apply((_current, newId) => edit(newId), { message });

	const items: MenuItem[] = [
		{
			icon: CopyPlus,
			label: 'Repeat right after',
			onPress: act(`Repeated ${named}.`, (newId) =>
				repeatRange(song, bars, bars.toBar, newId),
			),
		},
		{
			icon: ArrowRightToLine,
			label: 'Repeat at the end',
			onPress: act(`Repeated ${named} at the end.`, (newId) =>
				repeatRange(song, bars, song.bars, newId),
			),
		},
		{
			icon: SquarePlus,
			label: `Insert ${emptyBars} before`,
			onPress: act(`Inserted ${emptyBars}.`, (newId) => insertBarsBefore(song, bars, newId)),
		},
		{
			icon: SquarePlus,
			label: `Insert ${emptyBars} after`,
			onPress: act(`Inserted ${emptyBars}.`, (newId) =>
				insertBars(song, bars.toBar, count, newId),
			),
		},
		{
			icon: Trash,
			label: `Delete ${named}`,
			detail: isWholeSong ? 'At least one bar must stay' : undefined,
			destructive: true,
			disabled: isWholeSong,
			onPress: act(`Deleted ${named}.`, (newId) => deleteBars(song, bars, newId)),
		},
	];

	return (
		<>
			<View style={styles.range}>
				<BarRangeControl song={song} bars={bars} onChange={setBars} />
				<Text color="primary" variant="titleSmall" numberOfLines={1}>
					{outlineChords(song, bars)}
				</Text>
			</View>
			<MenuItems items={items} onClose={onClose} />
		</>
	);
}

interface BarsSheetProps extends SongSheetProps {
	readonly startOn: BarRange | 'selection' | 'hand';
}

export function BarsSheet({ song, startOn, ...sheet }: BarsSheetProps): ReactNode {
	const { inHand } = useServices();
	const block = useSelectedBlock();

	function firstBars(): BarRange {
		if (typeof startOn === 'object') return startOn;
		if (startOn === 'selection' && block) return barsOfSpan(song, block);
		return inHand.section() ?? barsOfSpan(song, blockAt(song, inHand.beat()));
	}

	return (
		<Sheet title="Bars" subtitle="Their chords, melody and band go together." flush {...sheet}>
			<BarsForm song={song} firstBars={firstBars} onClose={sheet.onClose} />
		</Sheet>
	);
}

const styles = StyleSheet.create({
	range: { paddingHorizontal: GUTTER, paddingVertical: 4, gap: 12 },
});
