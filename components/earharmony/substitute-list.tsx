import { useDeferredValue, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useContentWidth } from '@/components/ui/app-size';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { Grid } from '@/components/ui/grid';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/lib/theme/shapes';
import { MOODS, type Mood } from '@domain/harmony/moods';
import { placeOf } from '@domain/harmony/place';
import { substitutes, substitutesByMood, type Substitute } from '@domain/harmony/substitutes';
import { substituteSpan } from '@domain/harmony/trial';
import { keyOf, type ChordEvent, type Song } from '@domain/song/song';
import { chordId, sameChord, type Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import { SubstituteCard } from './substitute-card';

interface SubstituteListProps {
	readonly song: Song;
	readonly chord: ChordEvent;
	readonly secondHalf: boolean;
	readonly tried: Chord | null;
}

interface CardsProps extends Pick<SubstituteListProps, 'tried'> {
	readonly list: readonly Substitute[];
	readonly songKey: Key;
}

const GAP = 8;
const ROOMY_CARD = 190;
const FIRST_PAINT_ROWS = 2;
const FILTERS = [null, ...MOODS];

function Cards({ list, songKey, tried }: CardsProps): ReactNode {
	const width = useContentWidth();
	const columns = Math.max(2, Math.floor(width / ROOMY_CARD));
	// The screen comes in with its first cards, and the others follow without holding up the band.
	const drawn = useDeferredValue(Infinity, FIRST_PAINT_ROWS * columns);
	return (
		<Grid columns={columns} gap={GAP}>
			{list.slice(0, drawn).map((substitute) => (
				<SubstituteCard
					key={chordId(substitute.chord)}
					substitute={substitute}
					songKey={songKey}
					width={(width + GAP) / columns - GAP}
					selected={tried !== null && sameChord(tried, substitute.chord)}
				/>
			))}
		</Grid>
	);
}

export function SubstituteList({ song, chord, secondHalf, tried }: SubstituteListProps): ReactNode {
	const [mood, setMood] = useState<Mood | null>(null);
	const place = placeOf(song, chord, substituteSpan(song, chord, secondHalf));
	const list = mood ? substitutesByMood(place, mood) : substitutes(place);
	return (
		<>
			<ChoiceChips
				labels={FILTERS.map((filter) => filter ?? 'Best')}
				chosen={FILTERS.indexOf(mood)}
				onChoose={(index) => setMood(FILTERS[index])}
			/>
			{/* Each list starts at its best card. */}
			<ScrollView key={`${chord.id} ${chordId(chord)} ${mood}`}>
				<View role="group" aria-label="Substitutes" style={styles.cards}>
					<Cards list={list} songKey={keyOf(song)} tried={tried} />
					{list.length === 0 && (
						<Text color="onSurfaceVariant" style={styles.none}>
							{`No chord is ${mood?.toLowerCase()} here. Try another mood.`}
						</Text>
					)}
				</View>
			</ScrollView>
		</>
	);
}

const styles = StyleSheet.create({
	cards: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GAP },
	none: { paddingVertical: 32, textAlign: 'center' },
});
