import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { EmptyState } from '@/components/ui/empty-state';
import { useHearing, useSoundingChord } from '@/hooks/use-earharmony';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import { versionSpan, type Trial } from '@domain/harmony/trial';
import { songVersions } from '@domain/harmony/versions/versions';
import { describeBars } from '@domain/song/bar-range';
import { loopBars, loopsWholeSong } from '@domain/song/loop';
import { chordsIn } from '@domain/song/spans';
import { VersionCard } from './version-card';

export function VersionList({ trial }: { readonly trial: Trial }): ReactNode {
	const { earharmony } = useServices();
	const { song, scope } = trial;
	const { chords, versions } = useMemo(() => {
		const span = versionSpan(song, scope);
		return { chords: chordsIn(song, span), versions: songVersions(song, span) };
	}, [song, scope]);
	const playing = useHearing() === 'change' ? trial.version : null;
	const sounding = useSoundingChord(song);

	return (
		<>
			{!loopsWholeSong(song) && (
				<ChipRow>
					<Chip
						label="Every bar"
						selected={scope === 'song'}
						onPress={() => earharmony.setScope('song')}
					/>
					<Chip
						label={`Loop, ${describeBars(loopBars(song))}`}
						selected={scope === 'loop'}
						onPress={() => earharmony.setScope('loop')}
					/>
				</ChipRow>
			)}
			{versions.length === 0 ? (
				<EmptyState
					icon={Sparkles}
					title="Nothing to restyle"
					message="No version suits these bars. Try one chord at a time under This chord."
				/>
			) : (
				<ScrollView key={scope} contentContainerStyle={styles.cards}>
					{versions.map((version) => (
						<VersionCard
							key={version.name}
							song={song}
							chords={chords}
							version={version}
							selected={version === trial.version}
							playing={version === playing}
							sounding={version === playing ? sounding : null}
						/>
					))}
				</ScrollView>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	cards: { paddingHorizontal: GUTTER, paddingVertical: 8, gap: 10 },
});
