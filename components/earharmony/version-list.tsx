import { useDeferredValue, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { usePlayingSide, useVersions } from '@/hooks/use-earharmony';
import { GUTTER } from '@/lib/theme/shapes';
import type { TriedVersion } from '@domain/harmony/trial';
import type { BarRange, Song } from '@domain/song/song';
import { KeyOffer } from './key-offer';
import { VersionCard } from './version-card';

interface VersionListProps {
	readonly song: Song;
	readonly bars: BarRange;
	readonly tried: TriedVersion | null;
}

const FIRST_PAINT_CARDS = 2;

export function VersionList({ song, bars, tried }: VersionListProps): ReactNode {
	const side = usePlayingSide();
	const drawn = useDeferredValue(Infinity, FIRST_PAINT_CARDS);
	return (
		<ScrollView contentContainerStyle={styles.cards}>
			<KeyOffer song={song} />
			{useVersions()
				.slice(0, drawn)
				.map((version) => (
					<VersionCard
						key={version.name}
						song={song}
						bars={bars}
						version={version}
						selected={version.name === tried?.name}
						side={version.name === tried?.name ? side : null}
					/>
				))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	cards: { paddingHorizontal: GUTTER, paddingVertical: 8, gap: 8 },
});
