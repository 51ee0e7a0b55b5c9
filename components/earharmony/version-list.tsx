import { useDeferredValue, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '@/components/ui/app-size';
import { usePlayingSide, useVersions } from '@/hooks/use-earharmony';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import type { TriedVersion } from '@domain/harmony/trial';
import type { BarRange, Song } from '@domain/song/song';
import { KeyOffer } from './key-offer';
import { VersionCard } from './version-card';
import { VersionStrip } from './version-strip';

interface VersionListProps {
	readonly song: Song;
	readonly bars: BarRange;
	readonly tried: TriedVersion | null;
}

const FIRST_PAINT_CARDS = 2;

/**
 * On a small phone the cards share one strip, which shows what is heard, so that six are in view.
 * The offer of a key has the strip's place until a version needs it.
 */
export function VersionList({ song, bars, tried }: VersionListProps): ReactNode {
	const { earharmony } = useServices();
	const side = usePlayingSide();
	const sharesStrip = useIsShortScreen() && song.chords.length > 0;
	const drawn = useDeferredValue(Infinity, FIRST_PAINT_CARDS);
	const versions = useVersions();
	return (
		<>
			{sharesStrip && (
				<View style={styles.stage}>
					<VersionStrip
						key={`${bars.fromBar} ${bars.toBar}`}
						song={song}
						bars={bars}
						variant={(side !== 'original' && tried?.variant) || song}
						follows={side !== null}
						onPlayFrom={(beat) => earharmony.tryOut({}, beat)}
					/>
					{!tried && <KeyOffer song={song} style={styles.overStrip} />}
				</View>
			)}
			<ScrollView contentContainerStyle={[styles.cards, sharesStrip && styles.tight]}>
				{!sharesStrip && <KeyOffer song={song} />}
				{versions.slice(0, drawn).map((version) => (
					<VersionCard
						key={version.name}
						song={song}
						bars={bars}
						version={version}
						selected={version.name === tried?.name}
						side={version.name === tried?.name ? side : null}
						hasStrip={!sharesStrip}
					/>
				))}
				{sharesStrip && tried && <KeyOffer song={song} />}
			</ScrollView>
		</>
	);
}

const styles = StyleSheet.create({
	stage: { paddingHorizontal: GUTTER, paddingTop: 6 },
	overStrip: {
		position: 'absolute',
		top: 2,
		bottom: 2,
		left: GUTTER,
		right: GUTTER,
		paddingVertical: 0,
	},
	cards: { paddingHorizontal: GUTTER, paddingVertical: 8, gap: 8 },
	tight: { paddingVertical: 4 },
});
