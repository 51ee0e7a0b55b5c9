import { memo, useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ChordLabel } from '@/components/chord/chord-label';
import { useContentWidth } from '@/components/ui/app-size';
import { SelectionRing } from '@/components/ui/selection-ring';
import { Touchable } from '@/components/ui/touchable';
import { useServices } from '@/hooks/use-services';
import { RADIUS } from '@/lib/theme/shapes';
import { useTheme } from '@/lib/theme/theme';
import type { SongVersion } from '@domain/harmony/versions/versions';
import { barAt, keyOf, type ChordEvent, type Song } from '@domain/song/song';
import { indexFrom } from '@domain/song/spans';
import type { Chord } from '@domain/theory/chord';
import { spokenChord } from '@domain/theory/naming/speech';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { chordRole } from '@domain/theory/role';

export interface VersionStripProps {
	readonly song: Song;
	readonly chords: readonly ChordEvent[];
	readonly version: SongVersion;
	readonly sounding: ChordEvent | null;
}

interface TileProps extends Pick<VersionStripProps, 'song' | 'version'> {
	readonly chord: ChordEvent;
	readonly width: number;
	readonly lit: boolean;
}

const INSET = 12;
const GAP = 6;

/** Such as F#m7b5/C, which needs a third of the strip where others take a quarter. */
function hasLongSymbol({ quality, bass }: Chord): boolean {
	return quality.length > (bass === null ? 6 : 3);
}

const Tile = memo(function Tile({ song, version, chord, width, lit }: TileProps): ReactNode {
	const { earharmony } = useServices();
	const { colors, roles } = useTheme();
	const key = keyOf(song);
	const change = version.changes.get(chord.id);
	const shown = change ?? chord;
	const ground = roles[chordRole(shown, key)].container;
	const fate = change ? `was ${spokenChord(chord, key)}` : 'kept';
	return (
		<Touchable
			aria-label={`${spokenChord(shown, key)}, ${fate}, play from bar ${barAt(song, chord.startBeat) + 1}`}
			onPress={() => earharmony.tryOut({ version }, chord.startBeat)}
			style={[
				styles.tile,
				{ width },
				change
					? { backgroundColor: ground, borderColor: ground }
					: { borderColor: colors.outlineVariant },
			]}
		>
			<ChordLabel
				chord={shown}
				songKey={key}
				width={width}
				size={16}
				caption={change ? `was ${chordSymbol(chord, key)}` : 'kept'}
			/>
			{lit && <SelectionRing radius={RADIUS.medium} />}
		</Touchable>
	);
});

/** Every chord of a version, with the changed ones in colour. It opens on a change, and follows the sound. */
export function VersionStrip({ song, chords, version, sounding }: VersionStripProps): ReactNode {
	const list = useRef<FlatList<ChordEvent>>(null);
	const pageSize = [...chords, ...version.changes.values()].some(hasLongSymbol) ? 3 : 4;
	// Part of a further tile shows that there is more to scroll to.
	const inView = chords.length > pageSize ? pageSize + 0.25 : pageSize;
	const stride = (useContentWidth() - 2 * INSET + GAP) / inView;
	const page = sounding && Math.floor(indexFrom(chords, sounding.startBeat) / pageSize);
	const firstChange = chords.findIndex(({ id }) => version.changes.has(id));
	const opening = firstChange < pageSize ? 0 : Math.min(firstChange, chords.length - pageSize);

	useEffect(() => {
		if (page !== null)
			list.current?.scrollToOffset({
				offset: page * pageSize * stride,
				animated: false,
			});
	}, [page, pageSize, stride]);

	return (
		<FlatList
			ref={list}
			horizontal
			data={chords}
			initialScrollIndex={opening}
			initialNumToRender={pageSize + 1}
			maxToRenderPerBatch={pageSize}
			windowSize={3}
			showsHorizontalScrollIndicator={false}
			getItemLayout={(_, index) => ({ index, length: stride, offset: index * stride })}
			contentContainerStyle={styles.strip}
			renderItem={({ item }) => (
				<Tile
					song={song}
					version={version}
					chord={item}
					width={stride - GAP}
					lit={item === sounding}
				/>
			)}
		/>
	);
}

const styles = StyleSheet.create({
	strip: { paddingHorizontal: INSET - GAP / 2, paddingTop: 3, paddingBottom: INSET },
	tile: {
		minHeight: 48,
		marginHorizontal: GAP / 2,
		paddingVertical: 4,
		borderWidth: 1,
		borderRadius: RADIUS.medium,
		alignItems: 'center',
		justifyContent: 'center',
	},
});
