import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChordLabel, symbolFits } from '@/components/chord/chord-label';
import { Icon } from '@/components/ui/icon';
import { SelectionRing } from '@/components/ui/selection-ring';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles, useTheme } from '@/lib/theme/theme';
import type { Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import { roleWords, spokenChord } from '@domain/theory/naming/speech';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { chordRole } from '@domain/theory/role';
import type { Beats } from '@domain/units';
import { SymbolTag } from './symbol-tag';

interface ChordBlockProps {
	/** Null for a rest. */
	readonly chord: Chord | null;
	readonly songKey: Key;
	readonly startBeat: Beats;
	/** Counted from 1. */
	readonly barNumber: number;
	readonly width: number;
	readonly selected: boolean;
	/** How far along its row it starts. */
	readonly x: number;
	readonly onPress: (beat: Beats) => void;
}

const PLUS_SIZE = 18;

export const ChordBlock = memo(function ChordBlock({
	chord,
	songKey,
	startBeat,
	barNumber,
	width,
	selected,
	x,
	onPress,
}: ChordBlockProps): ReactNode {
	const styles = useStyles();
	const { roles } = useTheme();
	const role = chord && chordRole(chord, songKey);
	const gap = width > 24 ? 4 : 2;
	const symbol = selected && chord ? chordSymbol(chord, songKey) : null;
	const spoken =
		chord && role
			? `${spokenChord(chord, songKey)}, bar ${barNumber}, ${roleWords(role)}`
			: `No chord, bar ${barNumber}, add one`;
	return (
		<Touchable
			testID="block"
			aria-label={spoken}
			selected={selected}
			onPress={() => onPress(startBeat)}
			style={[styles.target, { width, paddingHorizontal: gap / 2 }]}
		>
			<View
				style={[
					styles.face,
					role ? { backgroundColor: roles[role].container } : styles.rest,
				]}
			>
				{chord && (
					<ChordLabel chord={chord} songKey={songKey} width={width - gap} size={19} />
				)}
				{!chord && width > 1.5 * PLUS_SIZE && (
					<Icon icon={Plus} size={PLUS_SIZE} color="onSurfaceVariant" />
				)}
				{selected && <SelectionRing radius={RADIUS.medium} />}
			</View>
			{symbol !== null && !symbolFits(symbol, width - gap) && (
				<SymbolTag symbol={symbol} x={x} />
			)}
		</Touchable>
	);
});

const useStyles = themedStyles(({ colors }) => ({
	target: { paddingVertical: 4 },
	face: { flex: 1, borderRadius: RADIUS.medium, alignItems: 'center', justifyContent: 'center' },
	rest: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.outline },
}));
