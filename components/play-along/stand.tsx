import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChordCards } from '@/components/performance/chord-cards';
import { Keyboard } from '@/components/performance/keyboard';
import { useIsShortScreen } from '@/components/ui/app-size';
import { Segmented } from '@/components/ui/segmented';
import { SongBanners } from '@/components/ui/song-banners';
import type { Performance } from '@/hooks/use-recorder';
import { useSettingState } from '@/hooks/use-settings';
import { GUTTER } from '@/lib/theme/shapes';
import { chartUnderCapo } from '@domain/fingering/capo';
import { OWN_INSTRUMENTS } from '@domain/settings';
import { MIDDLE_C } from '@domain/theory/octave';
import { capitalised } from '@domain/wording';
import { Chart } from './chart';
import { ShapeCards } from './shape-cards';

const INSTRUMENTS = OWN_INSTRUMENTS.map((value) => ({ value, label: capitalised(value) }));

/**
 * A small phone needs the tabs' room for the coming words while the band plays. They stay for
 * someone who arrives in mid-song, and so has had no chance to choose.
 */
function useOffersInstruments(playing: boolean): boolean {
	const [hasRested, setHasRested] = useState(!playing);
	if (!playing && !hasRested) setHasRested(true);
	return !useIsShortScreen() || !playing || !hasRested;
}

/** All that a player reads, for the instrument that they choose. */
export function Stand({ performance }: { readonly performance: Performance }): ReactNode {
	const [instrument, setInstrument] = useSettingState('ownInstrument');
	const { song } = performance;
	const chart = chartUnderCapo(song, instrument === 'keys' ? 0 : song.capo);
	const asRead = { ...performance, song: chart };
	const offersInstruments = useOffersInstruments(performance.activity !== 'idle');
	return (
		<>
			<View style={styles.top}>
				<SongBanners />
				{offersInstruments && (
					<Segmented
						label="Your instrument"
						options={INSTRUMENTS}
						value={instrument}
						onChange={setInstrument}
					/>
				)}
				{instrument === 'keys' ? (
					<ChordCards performance={asRead} />
				) : (
					<ShapeCards performance={asRead} instrument={instrument} />
				)}
			</View>
			<Chart performance={asRead} />
			{instrument === 'keys' && (
				<View style={styles.keys}>
					<Keyboard performance={performance} lowest={MIDDLE_C} />
				</View>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	top: { paddingHorizontal: GUTTER, paddingBottom: 2, gap: 10 },
	keys: { height: '34%', minHeight: 190, paddingHorizontal: GUTTER, paddingVertical: 10 },
});
