import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { chordFace } from '@/components/chord/chord-face';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/lib/theme/theme';
import type { Chord } from '@domain/theory/chord';
import { chordNotes } from '@domain/theory/chord-notes';
import type { Key } from '@domain/theory/key';
import { spokenNote, spokenQuality } from '@domain/theory/naming/speech';
import { keysAround, type DrawnKey } from './keys-around';

interface ChordKeyboardProps {
	readonly chord: Chord | null;
	readonly songKey: Key;
	readonly width: number;
}

const HEIGHT = 34;

/** The chord's notes, lit on a small keyboard and named beneath it. Tensions take the accent colour. */
export function ChordKeyboard({ chord, songKey, width }: ChordKeyboardProps): ReactNode {
	const { chordPicker } = useServices();
	const { colors, roles } = useTheme();

	const root = chord?.root ?? 0;
	const notes = chord ? chordNotes(chord, songKey) : [];
	const keys = keysAround(root + (notes[0]?.interval ?? 0), root + (notes.at(-1)?.interval ?? 0));
	const unit = width / keys.filter((key) => !key.isBlack).length;
	const ink = chord ? roles[chordFace(chord, songKey).role].solid : colors.primary;

	function fillOf({ pitch, isBlack }: DrawnKey): string {
		const note = notes.find(({ interval }) => root + interval === pitch);
		if (note) return note.tension ? colors.primary : ink;
		return isBlack ? colors.blackKey : colors.whiteKey;
	}

	function outline({ centre, isBlack }: DrawnKey): string {
		const across = isBlack ? unit * 0.66 : unit - 0.75;
		return `M${centre * unit - across / 2} 1h${across}v${isBlack ? HEIGHT * 0.58 : HEIGHT - 2}h${-across}z`;
	}

	const spoken = notes.map(({ name, tension }) =>
		tension ? `${spokenNote(name)} as the ${spokenQuality(tension)}` : spokenNote(name),
	);
	return (
		<Touchable
			repeats
			aria-label={chord ? `Hear the notes: ${spoken.join(', ')}` : 'No notes yet'}
			disabled={!chord}
			onPress={() => chord && chordPicker.hear(chord)}
			style={{ width }}
		>
			<Svg width={width} height={HEIGHT}>
				{[colors.whiteKey, colors.blackKey].map((unlit, layer) =>
					[unlit, ink, colors.primary].map((fill, place) => (
						<Path
							key={place}
							d={keys
								.filter(
									(key) => Number(key.isBlack) === layer && fillOf(key) === fill,
								)
								.map(outline)
								.join('')}
							fill={fill}
							stroke={layer === 0 ? colors.outlineVariant : colors.blackKey}
							strokeWidth={0.75}
						/>
					)),
				)}
			</Svg>
			<Text
				variant="labelSmall"
				color="onSurfaceVariant"
				allowFontScaling={false}
				numberOfLines={1}
				style={styles.names}
			>
				{notes.map(({ name }) => name).join(notes.length > 5 ? ' ' : '\u2002')}
			</Text>
		</Touchable>
	);
}

const styles = StyleSheet.create({ names: { marginTop: 3, textAlign: 'center' } });
