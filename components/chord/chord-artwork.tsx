import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { useTheme } from '@/lib/theme/theme';
import { rootInterval, type Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import { chordRole } from '@domain/theory/role';

interface ChordArtworkProps {
	readonly chords: readonly Chord[];
	readonly songKey: Key;
	readonly size?: number;
}

const COLUMNS = 4;

/** A cover drawn from the first chords: each column is as tall as its root is far from home. */
export function ChordArtwork({ chords, songKey, size = 52 }: ChordArtworkProps): ReactNode {
	const { colors, roles } = useTheme();
	const backgroundColor =
		chords.length > 0
			? roles[chordRole(chords[0], songKey)].container
			: colors.surfaceContainerHighest;
	return (
		<View
			style={[
				styles.cover,
				{
					width: size,
					height: size,
					borderRadius: size * 0.2,
					padding: size * 0.18,
					gap: size * 0.06,
					backgroundColor,
				},
			]}
		>
			{chords.length === 0 && <Icon icon={Music} size={size * 0.6} color="outline" />}
			{chords.slice(0, COLUMNS).map((chord, index) => (
				<View
					key={index}
					style={{
						width: size * 0.12,
						height: size * (0.28 + 0.034 * rootInterval(songKey, chord)),
						borderRadius: size,
						backgroundColor: roles[chordRole(chord, songKey)].solid,
					}}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	cover: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
});
