import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LinkButton } from '@/components/ui/link-button';
import { SectionTitle } from '@/components/ui/section-title';
import type { PickerVisit } from '@/hooks/use-chord-picker';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import type { Key } from '@domain/theory/key';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { BassChips } from './bass-chips';
import { TensionChips } from './tension-chips';

interface ChordTrayProps {
	readonly visit: PickerVisit;
	readonly songKey: Key;
	/** The buttons under the chips. */
	readonly children: ReactNode;
}

/** Two rows of chips build on the chord: its tensions, or on request its bass note and octave. */
export function ChordTray({ visit, songKey, children }: ChordTrayProps): ReactNode {
	const styles = useStyles();
	const { bottom } = useSafeAreaInsets();
	const { block, picked, chord, voicingOctave } = visit;
	// Picking another chord, or moving on, brings the tensions back.
	const [bassOf, setBassOf] = useState<PickerVisit | null>(null);
	const showsBass = chord !== null && bassOf?.picked === picked && bassOf.block === block;
	const title = picked ? `Add tension to ${chordSymbol(picked, songKey)}` : 'Add tension';

	// The tray's colour runs on under the home bar.
	return (
		<View style={[styles.tray, { marginBottom: -bottom, paddingBottom: bottom }]}>
			<View style={styles.titles}>
				<SectionTitle numberOfLines={1} style={styles.title}>
					{showsBass ? 'Lowest note, and octave' : title}
				</SectionTitle>
				<LinkButton
					label={showsBass ? 'Done' : 'Bass, octave'}
					disabled={!chord}
					onPress={() => setBassOf(showsBass ? null : visit)}
				/>
			</View>
			{showsBass ? (
				<BassChips chord={chord} voicingOctave={voicingOctave} songKey={songKey} />
			) : (
				<TensionChips chord={chord} picked={picked} songKey={songKey} />
			)}
			{children}
		</View>
	);
}

const useStyles = themedStyles(({ colors, shadow }) => ({
	tray: {
		paddingHorizontal: GUTTER,
		borderTopLeftRadius: RADIUS.large,
		borderTopRightRadius: RADIUS.large,
		backgroundColor: colors.surfaceRaised,
		boxShadow: shadow,
	},
	titles: { flexDirection: 'row', alignItems: 'center', marginBottom: -4 },
	title: { flex: 1 },
}));
