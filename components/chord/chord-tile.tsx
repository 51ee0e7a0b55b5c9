import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useContentWidth } from '@/components/ui/app-size';
import { SelectionRing } from '@/components/ui/selection-ring';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/lib/theme/shapes';
import { useTheme } from '@/lib/theme/theme';
import type { Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import { roleWords } from '@domain/theory/naming/speech';
import { chordFace } from './chord-face';
import { ChordLabel } from './chord-label';

interface ChordTileProps extends Pick<ViewProps, 'style'> {
	readonly chord: Chord;
	readonly songKey: Key;
	/** Small print in place of the numeral, such as "from C minor". */
	readonly caption?: string;
	readonly selected?: boolean;
	/** A dashed outline, for a chord that is not in the song yet. */
	readonly suggested?: boolean;
	/** Marks it as clashing with the melody. */
	readonly rubs?: boolean;
	/** How many tiles share the screen's width, so that a long symbol can shrink to fit. */
	readonly columns?: number;
	readonly onPress: (chord: Chord) => void;
}

const GAP = 6;
const RUB_ROOM = 16;

export function ChordTile({
	chord,
	songKey,
	caption,
	selected,
	suggested,
	rubs,
	columns = 4,
	onPress,
	style,
}: ChordTileProps): ReactNode {
	const { role, spoken } = chordFace(chord, songKey);
	const { container, solid, text } = useTheme().roles[role];
	const width = useContentWidth() / columns - GAP - (rubs ? RUB_ROOM : 0);
	return (
		<Touchable
			repeats={!suggested}
			aria-label={`${spoken}, ${caption ?? roleWords(role)}${rubs ? ', rubs melody' : ''}`}
			selected={selected}
			onPress={() => onPress(chord)}
			style={[
				styles.tile,
				suggested
					? [styles.suggested, { borderColor: solid }]
					: { backgroundColor: container },
				style,
			]}
		>
			<ChordLabel
				chord={chord}
				songKey={songKey}
				width={width}
				caption={caption}
				unfilled={suggested}
			/>
			{rubs && (
				<View style={styles.rub}>
					<TriangleAlert size={11} color={suggested ? solid : text} />
				</View>
			)}
			{selected && <SelectionRing radius={RADIUS.medium} />}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	tile: {
		minHeight: 52,
		paddingVertical: 5,
		borderRadius: RADIUS.medium,
		alignItems: 'center',
		justifyContent: 'center',
	},
	rub: { position: 'absolute', top: 4, right: 5 },
	suggested: { borderWidth: 1.5, borderStyle: 'dashed' },
});
