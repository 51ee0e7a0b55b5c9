import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { chordFace } from '@/components/chord/chord-face';
import { useContentWidth } from '@/components/ui/app-size';
import { Icon } from '@/components/ui/icon';
import { SelectionRing } from '@/components/ui/selection-ring';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useServices } from '@/hooks/use-services';
import { useIsPlaying, usePlayPosition } from '@/hooks/use-transport';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { chordsByBar } from '@domain/form/charts';
import { choiceBars, type SectionChoice } from '@domain/form/section-choices';
import { barAt, barBeats, keyOf, type Song } from '@domain/song/song';
import { withoutRepeats } from '@domain/theory/chord';
import { ChoiceChords } from './choice-chords';

interface ChoiceCardProps {
	readonly song: Song;
	readonly choice: SectionChoice;
	readonly selected: boolean;
}

const PADDING = 12;

/** A progression for a new section. A touch anywhere on it chooses and plays it. */
export function ChoiceCard({ song, choice, selected }: ChoiceCardProps): ReactNode {
	const styles = useStyles();
	const { sectionAdder } = useServices();
	const width = useContentWidth() - 2 * PADDING;
	const playing = useIsPlaying('section preview') && selected;
	const { fromBar } = choiceBars(song, choice);
	const soundingBar = usePlayPosition('section preview', (beat) =>
		selected && beat !== null ? barAt(song, beat) - fromBar : null,
	);
	const bars = chordsByBar(choice.chart, barBeats(song));
	const spoken = withoutRepeats(bars.flat()).map((chord) => chordFace(chord, keyOf(song)).spoken);
	return (
		<Touchable
			aria-label={[
				`${playing ? 'Stop' : 'Play'} ${choice.title}`,
				choice.detail,
				...spoken,
			].join(', ')}
			selected={selected}
			onPress={playing ? sectionAdder.stop : () => sectionAdder.play(choice)}
			onLand={() => sectionAdder.prepare(choice)}
			style={styles.card}
		>
			<View style={styles.heading}>
				<View style={styles.titles}>
					<Text variant="titleMedium">{choice.title}</Text>
					<Text variant="bodySmall" color="onSurfaceVariant">
						{choice.detail}
					</Text>
				</View>
				<Icon icon={playing ? Square : Play} size={18} color="primary" />
			</View>
			<ChoiceChords
				bars={bars}
				songKey={keyOf(song)}
				width={width}
				soundingBar={soundingBar}
			/>
			{selected && <SelectionRing radius={RADIUS.large} />}
		</Touchable>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	card: {
		padding: PADDING,
		paddingTop: 10,
		gap: 8,
		borderRadius: RADIUS.large,
		backgroundColor: colors.surfaceRaised,
	},
	heading: { paddingRight: 6, flexDirection: 'row', alignItems: 'center', gap: 8 },
	titles: { flex: 1 },
}));
