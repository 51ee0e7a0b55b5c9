import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChordNumeral } from '@/components/chord/chord-numeral';
import { ChordSymbol, scaled } from '@/components/chord/chord-symbol';
import { useContentWidth } from '@/components/ui/app-size';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { PickerVisit } from '@/hooks/use-chord-picker';
import { GUTTER, TOUCH_TARGET } from '@/lib/theme/shapes';
import { useTheme } from '@/lib/theme/theme';
import { barAt, keyOf } from '@domain/song/song';
import { chordNumeral, numeralText } from '@domain/theory/naming/numeral';
import { roleWords, spokenChord } from '@domain/theory/naming/speech';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { qualityOf } from '@domain/theory/quality';
import { chordRole } from '@domain/theory/role';
import { capitalised } from '@domain/wording';

interface PickerHeaderProps {
	readonly visit: PickerVisit;
	readonly onType: () => void;
	readonly onMore: () => void;
	readonly onClose: () => void;
}

const SMALL_LETTER_WIDTH = 7;

export function PickerHeader({ visit, onType, onMore, onClose }: PickerHeaderProps): ReactNode {
	const { song, block, chord } = visit;
	const key = keyOf(song);
	const bar = `bar ${barAt(song, block.startBeat) + 1}`;
	const numeral = chord ? numeralText(chord, key) : '';
	const smallPrintWidth = Math.max(numeral.length, bar.length) * scaled(SMALL_LETTER_WIDTH);
	const room = useContentWidth() - 3 * TOUCH_TARGET - smallPrintWidth;
	const { colors } = useTheme();
	return (
		<View style={styles.header}>
			<View style={styles.top}>
				<View
					accessible
					role="heading"
					aria-level={1}
					aria-label={`${chord ? spokenChord(chord, key) : 'Pick a chord'} in ${bar}`}
					style={styles.name}
				>
					<ChordSymbol
						symbol={chord ? chordSymbol(chord, key) : capitalised(bar)}
						color={colors.onSurface}
						width={room}
						size={30}
					/>
					{chord && (
						<View>
							<ChordNumeral
								{...chordNumeral(chord, key)}
								color={colors.onSurface}
								width={smallPrintWidth}
							/>
							<Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
								{bar}
							</Text>
						</View>
					)}
				</View>
				<IconButton icon={Search} label="Search or type chords" onPress={onType} />
				{block.chord && (
					<IconButton
						icon={EllipsisVertical}
						label="More: split, length, delete"
						onPress={onMore}
					/>
				)}
				<IconButton icon={X} label="Close" onPress={onClose} />
			</View>
			<Text color="onSurfaceVariant" style={styles.words}>
				{chord
					? `${capitalised(roleWords(chordRole(chord, key)))}. ${qualityOf(chord.quality).description}`
					: 'Touch a chord to hear it'}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	header: { paddingLeft: GUTTER, paddingRight: GUTTER / 2, paddingBottom: 8 },
	top: { flexDirection: 'row', alignItems: 'center' },
	name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
	words: { marginTop: -2 },
});
