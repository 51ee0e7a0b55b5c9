import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COVER_BADGE } from '@/lib/theme/cover-colors';
import { mainChords } from '@domain/song/main-chords';
import type { Song } from '@domain/song/song';
import type { Chord } from '@domain/theory/chord';
import { coverArt } from './cover-art';
import { disc, polygon } from './shapes';

export interface CoverProps {
	/** Of a song or a famous progression. */
	readonly id: string;
	readonly chords: readonly Chord[];
	readonly size: number;
	/** In a corner, where it leaves the picture whole. */
	readonly badge?: keyof typeof BADGE_SIGNS;
}

const MIRROR = 'matrix(-1 0 0 1 100 0)';
const BADGE = disc(77, 77, 17);
const BADGE_SIGNS = { play: polygon(73, 71, 83.5, 77, 73, 83), stop: 'M72 72h10v10h-10' };

export function coverRadius(size: number): number {
	return size * 0.22;
}

export function Cover({ id, chords, size, badge }: CoverProps): ReactNode {
	const { ground, isMirrored, layers } = coverArt(id, chords);
	return (
		<View aria-hidden style={[styles.frame, { borderRadius: coverRadius(size) }]}>
			<Svg width={size} height={size} viewBox="0 0 100 100">
				<Path d="M0 0H100V100H0" fill={ground} />
				{layers.map(({ shape, ink }, depth) => (
					<Path
						key={depth}
						d={shape}
						fill={ink}
						transform={isMirrored ? MIRROR : undefined}
					/>
				))}
				{badge && <Path d={BADGE} fill={COVER_BADGE.ground} />}
				{badge && (
					<Path
						d={`${BADGE_SIGNS[badge]}Z`}
						fill={COVER_BADGE.ink}
						stroke={COVER_BADGE.ink}
						strokeWidth={3}
						strokeLinejoin="round"
					/>
				)}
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
});
