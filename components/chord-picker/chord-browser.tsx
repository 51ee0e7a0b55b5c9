import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Segmented } from '@/components/ui/segmented';
import type { PickerVisit } from '@/hooks/use-chord-picker';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import { CATALOGUE_SIZE, type ChordGroup } from '@domain/theory/catalogue/catalogue';
import { withBass } from '@domain/theory/chord';
import { diatonicTriads } from '@domain/theory/diatonic';
import type { Key } from '@domain/theory/key';
import { AllChords } from './all-chords';
import { BorrowedChords } from './borrowed-chords';
import { DiatonicChords } from './diatonic-chords';
import { TensionChords } from './tension-chords';

interface ChordBrowserProps {
	readonly visit: PickerVisit;
	readonly songKey: Key;
	readonly group: ChordGroup;
	readonly onGroupChange: (group: ChordGroup) => void;
	readonly onSearch: () => void;
}

const GROUPS: readonly { value: ChordGroup; label: string }[] = [
	{ value: 'diatonic', label: 'Diatonic' },
	{ value: 'tension', label: 'Tensions' },
	{ value: 'borrowed', label: 'Borrowed' },
	{ value: 'other', label: `All ${CATALOGUE_SIZE}` },
];

export function ChordBrowser({
	visit,
	songKey,
	group,
	onGroupChange,
	onSearch,
}: ChordBrowserProps): ReactNode {
	const { chordPicker } = useServices();
	const { song, block, picked, chord } = visit;
	const { root, quality } = chord ?? diatonicTriads(songKey)[0];
	const listed = useDeferredValue(group);
	const chosen = [chord, chord && withBass(chord, null), picked];
	const list = { songKey, chosen, onPress: chordPicker.pick };
	return (
		<>
			<View style={styles.groups}>
				<View style={styles.tabs}>
					<Segmented
						label="Chord groups"
						options={GROUPS}
						value={group}
						onChange={onGroupChange}
					/>
				</View>
				<IconButton icon={Search} label="Search or type chords" onPress={onSearch} />
			</View>
			{listed === 'diatonic' && <DiatonicChords song={song} block={block} {...list} />}
			{listed === 'tension' && <TensionChords root={root} {...list} />}
			{listed === 'borrowed' && <BorrowedChords {...list} />}
			{listed === 'other' && <AllChords root={root} quality={quality} {...list} />}
		</>
	);
}

const styles = StyleSheet.create({
	groups: {
		flexDirection: 'row',
		alignItems: 'center',
		paddingLeft: GUTTER,
		paddingRight: GUTTER / 2,
		paddingTop: 8,
		paddingBottom: 4,
	},
	tabs: { flex: 1 },
});
