import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { mainChords } from '@domain/song/main-chords';
import type { Song } from '@domain/song/song';
import type { Chord } from '@domain/theory/chord';
import { coverArt } from './cover-art';

export interface CoverProps {
	/** Of a song or a famous progression. */
	readonly id: string;
	readonly chords: readonly Chord[];
	readonly size: number;
}

export function coverRadius(size: number): number {
	return size * 0.22;
}

export function Cover({ id, chords, size }: CoverProps): ReactNode {
	const { ground, isMirrored, layers } = coverArt(id, chords);
	return (
		<View
			aria-hidden
			style={[
				styles.frame,
				isMirrored && styles.mirrored,
				{ borderRadius: coverRadius(size) },
			]}
		>
			<Svg width={size} height={size} viewBox="0 0 100 100">
				<Path d="M0 0H100V100H0" fill={ground} />
				{layers.map(({ shape, ink }, depth) => (
					<Path key={depth} d={shape} fill={ink} />
				))}
			</Svg>
		</View>
	);
}

export function SongCover({
	song,
	size,
}: {
	readonly song: Song;
	readonly size: number;
}): ReactNode {
	return <Cover id={song.id} chords={mainChords(song)} size={size} />;
}

const styles = StyleSheet.create({
	frame: { alignSelf: 'center', overflow: 'hidden', pointerEvents: 'none' },
	mirrored: { transform: [{ scaleX: -1 }] },
});
