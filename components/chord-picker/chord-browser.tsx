import { memo, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Segmented } from '@/components/ui/segmented';
import type { PickerVisit } from '@/hooks/use-chord-picker';
import { useServices } from '@/hooks/use-services';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { CATALOGUE_SIZE, type ChordGroup } from '@domain/theory/catalogue/catalogue';
import { withBass } from '@domain/theory/chord';
import { diatonicTriads } from '@domain/theory/diatonic';
import type { Key } from '@domain/theory/key';
import { AllChords } from './all-chords';
import { BorrowedChords } from './borrowed-chords';
import { ChordKeyboard } from './chord-keyboard';
import { ChordTools } from './chord-tools';
import { DiatonicChords } from './diatonic-chords';
import { PickerActions } from './picker-actions';
import { TensionChords } from './tension-chords';

interface ChordBrowserProps {
	readonly visit: PickerVisit;
	readonly songKey: Key;
	readonly group: ChordGroup;
	readonly onGroupChange: (group: ChordGroup) => void;
	readonly onReharmonize: () => void;
	readonly onClose: () => void;
}

const GROUPS: readonly { value: ChordGroup; label: string }[] = [
	{ value: 'diatonic', label: 'Diatonic' },
	{ value: 'tension', label: 'Tensions' },
	{ value: 'borrowed', label: 'Borrowed' },
	{ value: 'other', label: `All ${CATALOGUE_SIZE}` },
];

export const ChordBrowser = memo(function ChordBrowser({
	visit,
	songKey,
	group,
	onGroupChange,
	...actions
}: ChordBrowserProps): ReactNode {
	const styles = useStyles();
	const { bottom } = useSafeAreaInsets();
	const { chordPicker } = useServices();
	const { song, block, picked, chord } = visit;
	const { root, quality } = chord ?? diatonicTriads(songKey)[0];
	const listed = useDeferredValue(group);
	const chosen = [chord, chord && withBass(chord, null), picked];
	const list = { songKey, chosen, onPress: chordPicker.pick };
	return (
		<>
			<ChordKeyboard chord={chord} songKey={songKey} onPress={chordPicker.hear} />
			<View style={styles.groups}>
				<Segmented
					label="Chord groups"
					options={GROUPS}
					value={group}
					onChange={onGroupChange}
				/>
			</View>
			{listed === 'diatonic' && <DiatonicChords song={song} block={block} {...list} />}
			{listed === 'tension' && <TensionChords root={root} {...list} />}
			{listed === 'borrowed' && <BorrowedChords {...list} />}
			{listed === 'other' && <AllChords root={root} quality={quality} {...list} />}
			{/* The tray's colour runs on under the home bar. */}
			<View style={[styles.tray, { marginBottom: -bottom, paddingBottom: bottom }]}>
				<ChordTools visit={visit} />
				<PickerActions
					canConfirm={chord !== null}
					canReharmonize={block.chord !== null}
					{...actions}
				/>
			</View>
		</>
	);
});

const useStyles = themedStyles(({ colors, shadow }) => ({
	groups: { paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: 4 },
	tray: {
		paddingTop: 10,
		borderTopLeftRadius: RADIUS.large,
		borderTopRightRadius: RADIUS.large,
		backgroundColor: colors.surfaceRaised,
		boxShadow: shadow,
	},
}));
