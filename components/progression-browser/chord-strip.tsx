import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ChordTile } from '@/components/chord/chord-tile';
import { useContentWidth } from '@/components/ui/app-size';
import { usePlayPosition } from '@/hooks/use-transport';
import type { ProgressionSetup } from '@domain/accompaniment/progression-song';
import {
	changeBeats,
	outlineIndexAt,
	progressionKey,
	progressionOutline,
} from '@domain/song/progressions/progression';
import type { Beats } from '@domain/units';

interface ChordStripProps {
	readonly setup: ProgressionSetup;
	/** How far inside the screen's gutters it lies. */
	readonly inset?: number;
	readonly onPlayFrom: (beat: Beats) => void;
}

const GAP = 6;
const MOST_THAT_FIT = 4;
/** Part of one more tile shows that the strip scrolls. */
const PEEK = 0.5;
const RING_ROOM = 4;

/** A progression's chords in the chosen key. It rings the sounding one and keeps it in view. */
export function ChordStrip({ setup, inset = 0, onPlayFrom }: ChordStripProps): ReactNode {
	const { progression, keyRoot } = setup;
	const key = progressionKey(progression, keyRoot);
	const tiles = progressionOutline(progression, keyRoot).map((chord, index) => ({
		chord,
		onPress: () => onPlayFrom(changeBeats(progression)[index]),
	}));
	const sounding = usePlayPosition('progression preview', (beat) =>
		beat === null ? null : outlineIndexAt(progression, beat),
	);

	const columns = Math.min(tiles.length, MOST_THAT_FIT + PEEK);
	const stride = (useContentWidth() - 2 * inset + GAP) / columns;
	const tileStyle = { width: stride - GAP };
	const scroller = useRef<ScrollView>(null);
	const animated = !useReducedMotion();
	useEffect(() => {
		if (sounding === null) return;
		scroller.current?.scrollTo({ x: Math.max(0, sounding - 1) * stride, animated });
	}, [sounding, stride, animated]);

	return (
		<ScrollView
			ref={scroller}
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.strip}
			contentContainerStyle={styles.tiles}
		>
			{tiles.map((tile, index) => (
				<ChordTile
					key={index}
					songKey={key}
					columns={columns}
					selected={index === sounding}
					style={tileStyle}
					{...tile}
				/>
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	strip: { margin: -RING_ROOM, flexGrow: 0 },
	tiles: { padding: RING_ROOM, gap: GAP },
});
