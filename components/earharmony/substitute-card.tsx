import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChordNumeral } from '@/components/chord/chord-numeral';
import { ChordSymbol } from '@/components/chord/chord-symbol';
import { useIsShortScreen } from '@/components/ui/app-size';
import { SelectionRing } from '@/components/ui/selection-ring';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useServices } from '@/hooks/use-services';
import { RADIUS } from '@/lib/theme/shapes';
import { useTheme } from '@/lib/theme/theme';
import type { Substitute } from '@domain/harmony/substitutes';
import type { Key } from '@domain/theory/key';
import { chordNumeral } from '@domain/theory/naming/numeral';
import { spokenChord } from '@domain/theory/naming/speech';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { chordRole } from '@domain/theory/role';

interface SubstituteCardProps {
	readonly substitute: Substitute;
	readonly songKey: Key;
	readonly width: number;
	readonly selected: boolean;
}

const PADDING = 12;
const RUBS = 'rubs melody';

export function SubstituteCard({
	substitute,
	songKey,
	width,
	selected,
}: SubstituteCardProps): ReactNode {
	const { earharmony } = useServices();
	const { chord, label, words, clash } = substitute;
	const isShort = useIsShortScreen();
	const ink = useTheme().roles[chordRole(chord, songKey)];
	return (
		<Touchable
			aria-label={[spokenChord(chord, songKey), label, words, ...(clash ? [RUBS] : [])].join(
				', ',
			)}
			selected={selected}
			onPress={() => earharmony.tryOut({ substitute: chord })}
			style={[styles.card, isShort && styles.tight, { backgroundColor: ink.container }]}
		>
			<View style={styles.heading}>
				<ChordSymbol
					symbol={chordSymbol(chord, songKey)}
					color={ink.text}
					width={width - 2 * PADDING}
					size={20}
				/>
				{clash ? (
					<View style={styles.warning}>
						<TriangleAlert size={13} color={ink.text} />
						<Text variant="labelSmall" style={{ color: ink.text }}>
							{RUBS}
						</Text>
					</View>
				) : (
					<ChordNumeral
						{...chordNumeral(chord, songKey)}
						color={ink.subtext}
						width={width / 3}
					/>
				)}
			</View>
			<Text variant="titleSmall" style={{ color: ink.text }}>
				{words}
			</Text>
			<Text variant="bodySmall" style={{ color: ink.subtext }}>
				{label}
			</Text>
			{selected && <SelectionRing radius={RADIUS.large} />}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	card: {
		flexGrow: 1,
		paddingHorizontal: PADDING,
		paddingVertical: 9,
		borderRadius: RADIUS.large,
	},
	tight: { paddingVertical: 5 },
	heading: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		justifyContent: 'space-between',
		columnGap: 4,
	},
	warning: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
