import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useContentWidth } from '@/components/ui/app-size';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Grid } from '@/components/ui/grid';
import { GUTTER } from '@/lib/theme/shapes';
import { placeOf } from '@domain/harmony/place';
import { FEELS, type Feel } from '@domain/harmony/rules/rule';
import { substitutes, substitutesByFeel } from '@domain/harmony/substitutes';
import type { Trial } from '@domain/harmony/trial';
import { chordId, sameChord } from '@domain/theory/chord';
import { capitalised } from '@domain/wording';
import { SubstituteCard } from './substitute-card';

const GAP = 8;
const ROOMY_CARD = 190;
const FIRST_PAINT_ROWS = 2;

export function SubstituteList({ trial }: { readonly trial: Trial }): ReactNode {
	const { song, chord, substitute: tried } = trial;
	const [feel, setFeel] = useState<Feel | null>(null);
	const place = useMemo(() => placeOf(song, chord), [song, chord]);
	const list = useMemo(
		() => (feel ? substitutesByFeel(place, feel) : substitutes(place)),
		[place, feel],
	);
	const width = useContentWidth();
	const columns = Math.max(2, Math.floor(width / ROOMY_CARD));
	// The screen comes in with its first cards, and the others follow without holding up the band.
	const drawn = useDeferredValue(Infinity, FIRST_PAINT_ROWS * columns);

	return (
		// Each chord's list starts at its best card.
		<ScrollView key={`${chord.id} ${chordId(chord)}`}>
			<ChipRow>
				{[null, ...FEELS].map((option) => (
					<Chip
						key={option}
						label={option ? capitalised(option) : 'Top picks'}
						selected={option === feel}
						onPress={() => setFeel(option)}
					/>
				))}
			</ChipRow>
			<View role="group" aria-label="Substitutes" style={styles.cards}>
				<Grid columns={columns} gap={GAP}>
					{list.slice(0, drawn).map((substitute) => (
						<SubstituteCard
							key={chordId(substitute.chord)}
							substitute={substitute}
							songKey={place.key}
							width={(width + GAP) / columns - GAP}
							selected={tried !== null && sameChord(tried.chord, substitute.chord)}
						/>
					))}
				</Grid>
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	cards: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GAP },
});
