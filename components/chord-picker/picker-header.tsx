import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { chordFace } from '@/components/chord/chord-face';
import { ChordSymbol } from '@/components/chord/chord-symbol';
import { useContentWidth } from '@/components/ui/app-size';
import { IconButton } from '@/components/ui/icon-button';
import { LiveText } from '@/components/ui/live-text';
import { Text } from '@/components/ui/text';
import type { PickerVisit } from '@/hooks/use-chord-picker';
import { useSetting } from '@/hooks/use-settings';
import { GUTTER, TOUCH_TARGET } from '@/lib/theme/shapes';
import { useTheme } from '@/lib/theme/theme';
import { exposedInRepeats, rubbingNotes } from '@domain/harmony/melody-fit';
import { describePlace } from '@domain/song/bar-range';
import { describeTap } from '@domain/theory/catalogue/tension-tones';
import type { Key } from '@domain/theory/key';
import { numeralText } from '@domain/theory/naming/numeral';
import { roleWords } from '@domain/theory/naming/speech';
import { noteName } from '@domain/theory/naming/spelling';
import { qualityOf } from '@domain/theory/quality';
import { capitalised } from '@domain/wording';
import { ChordKeyboard } from './chord-keyboard';
import { ChordOnNeck } from './chord-on-neck';

interface PickerHeaderProps {
	readonly visit: PickerVisit;
	readonly songKey: Key;
	readonly onMore: () => void;
	readonly onClose: () => void;
}

const PICTURE_SHARE = 0.34;
/** Each line stays one line with large text, so that the tiles below never move. */
const ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.15 };
/** In letters. A longer line leaves out the numeral. */
const SMALL_PRINT_ROOM = 23;

export function PickerHeader({ visit, songKey, onMore, onClose }: PickerHeaderProps): ReactNode {
	const { colors } = useTheme();
	const width = useContentWidth();
	const pictureWidth = Math.round(width * PICTURE_SHARE);
	const instrument = useSetting('ownInstrument');
	const { song, block, chord, lastChip } = visit;
	const face = chord && chordFace(chord, songKey);
	const place = describePlace(song, block);
	const smallPrint = chord ? `${numeralText(chord, songKey)} · ${place}` : place;
	const sound =
		chord && (lastChip ? describeTap(lastChip.chip) : qualityOf(chord.quality).description);
	const [rub] = chord ? rubbingNotes(chord, exposedInRepeats(song, block), songKey) : [];
	const remark = rub === undefined ? sound : `Rubs the melody’s ${noteName(rub, songKey)}`;
	return (
		<View style={styles.header}>
			<View style={styles.top}>
				<View
					accessible
					role="heading"
					aria-level={1}
					aria-label={`${face?.spoken ?? 'No chord'} in ${place}`}
					style={styles.name}
				>
					<ChordSymbol
						symbol={face?.symbol ?? 'No chord'}
						color={face ? colors.onSurface : colors.onSurfaceVariant}
						width={width * (1 - PICTURE_SHARE) - 2 * TOUCH_TARGET}
						size={28}
					/>
					<Text variant="bodySmall" color="onSurfaceVariant" {...ONE_LINE}>
						{smallPrint.length > SMALL_PRINT_ROOM ? place : smallPrint}
					</Text>
				</View>
				{instrument === 'keys' ? (
					<ChordKeyboard chord={chord} songKey={songKey} width={pictureWidth} />
				) : (
					chord && (
						<ChordOnNeck
							chord={chord}
							song={song}
							instrument={instrument}
							width={pictureWidth}
						/>
					)
				)}
				<IconButton
					icon={EllipsisVertical}
					label="More: split, length, delete"
					disabled={!chord}
					onPress={onMore}
				/>
				<IconButton icon={X} label="Close" onPress={onClose} />
			</View>
			<LiveText color="onSurfaceVariant" {...ONE_LINE}>
				{face
					? `${capitalised(roleWords(face.role))}. ${remark}`
					: 'Tap a chord to hear it'}
			</LiveText>
		</View>
	);
}

const styles = StyleSheet.create({
	header: { paddingLeft: GUTTER, paddingRight: GUTTER / 2, gap: 2 },
	top: { flexDirection: 'row' },
	name: { flex: 1 },
});
