import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useContentWidth, useIsShortScreen } from '@/components/ui/app-size';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { themedStyles, useTheme } from '@/lib/theme/theme';
import type { Chord } from '@domain/theory/chord';
import { chordNotes } from '@domain/theory/chord-notes';
import type { Key } from '@domain/theory/key';
import { spokenNote, spokenQuality } from '@domain/theory/naming/speech';
import { chordRole } from '@domain/theory/role';
import { keysAround, type DrawnKey } from './keys-around';

interface ChordKeyboardProps {
	readonly chord: Chord | null;
	readonly songKey: Key;
	readonly onPress: (chord: Chord) => void;
}

const NAME_WIDTH = 64;
const CORNER = 3;

/** The chord's notes, lit on a keyboard and named beneath it. Tensions take the accent colour. */
export function ChordKeyboard({ chord, songKey, onPress }: ChordKeyboardProps): ReactNode {
	const styles = useStyles();
	const { colors, roles } = useTheme();
	const width = useContentWidth();
	const height = useIsShortScreen() ? 34 : 50;

	const root = chord?.root ?? 0;
	const notes = chord ? chordNotes(chord, songKey) : [];
	const keys = keysAround(root + (notes[0]?.interval ?? 0), root + (notes.at(-1)?.interval ?? 0));
	const unit = width / keys.filter((key) => !key.isBlack).length;
	const lit = notes.map((note) => ({ ...note, key: keys[root + note.interval - keys[0].pitch] }));
	const ink = chord ? roles[chordRole(chord, songKey)].solid : undefined;

	function outline({ centre, isBlack }: DrawnKey): string {
		const across = isBlack ? unit * 0.64 : unit - 1.5;
		const down = (isBlack ? height * 0.6 : height - 0.5) - CORNER;
		const corner = (rise: number): string => `a${CORNER} ${CORNER} 0 0 0 ${CORNER} ${rise}`;
		return `M${centre * unit - across / 2} 0.5v${down}${corner(CORNER)}h${across - 2 * CORNER}${corner(-CORNER)}v${-down}z`;
	}

	const spoken = lit.map(({ name, tension }) =>
		tension ? `${spokenNote(name)} as the ${spokenQuality(tension)}` : spokenNote(name),
	);
	return (
		<Touchable
			aria-label={chord ? `Hear the notes: ${spoken.join(', ')}` : 'No notes yet'}
			disabled={!chord}
			onPress={() => chord && onPress(chord)}
			style={styles.keyboard}
		>
			<Svg width={width} height={height}>
				{[false, true].map((black) => [
					<Path
						key="unlit"
						d={keys
							.filter((key) => key.isBlack === black)
							.map(outline)
							.join('')}
						fill={black ? colors.blackKey : colors.whiteKey}
					/>,
					...lit
						.filter(({ key }) => key.isBlack === black)
						.map(({ key, tension }) => (
							<Path
								key={key.pitch}
								d={outline(key)}
								fill={tension ? colors.primary : ink}
								stroke={black ? colors.blackKey : undefined}
							/>
						)),
				])}
			</Svg>
			<View style={styles.names}>
				{lit.map(({ key, name, tension }) => (
					<View
						key={key.pitch}
						style={[styles.name, { left: key.centre * unit - NAME_WIDTH / 2 }]}
					>
						<Text
							variant="labelSmall"
							color={tension ? 'onPrimaryContainer' : 'onSurface'}
							allowFontScaling={false}
							style={tension ? styles.tension : undefined}
						>
							{name}
						</Text>
					</View>
				))}
			</View>
		</Touchable>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	keyboard: { marginHorizontal: GUTTER },
	names: { height: 18 },
	name: { position: 'absolute', top: 3, width: NAME_WIDTH, alignItems: 'center' },
	tension: {
		paddingHorizontal: 4,
		borderRadius: RADIUS.small,
		overflow: 'hidden',
		backgroundColor: colors.primaryContainer,
	},
}));
