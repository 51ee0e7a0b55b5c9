import Ear from 'lucide-react-native/icons/ear';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { SongBanners } from '@/components/ui/song-banners';
import { useEarharmonyVisit } from '@/hooks/use-earharmony';
import { useEditorState } from '@/hooks/use-editor';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import { chordBeside, type Trial } from '@domain/harmony/trial';
import { describeBars } from '@domain/song/bar-range';
import { loopBars } from '@domain/song/loop';
import { barAt, keyOf } from '@domain/song/song';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { Stage } from './stage';
import { SubstituteList } from './substitute-list';
import { TrialFooter } from './trial-footer';
import { VersionList } from './version-list';

const TITLE = 'Earharmony';

const TABS = [
	{ value: 'chord', label: 'This chord' },
	{ value: 'song', label: 'Whole song' },
] as const;

function subtitleOf({ song, scope, chord }: Trial): string {
	if (scope === 'song') return 'Other ways to play your song';
	if (scope === 'loop') return `Other ways to play ${describeBars(loopBars(song))}`;
	return `Instead of ${chordSymbol(chord, keyOf(song))} in bar ${barAt(song, chord.startBeat) + 1}`;
}

function StepButtons({ trial: { song, chord } }: { readonly trial: Trial }): ReactNode {
	const { earharmony } = useServices();
	return (
		<>
			<IconButton
				icon={StepBack}
				label="Previous chord"
				repeats
				disabled={!chordBeside(song, chord, -1)}
				onPress={() => earharmony.step(-1)}
			/>
			<IconButton
				icon={StepForward}
				label="Next chord"
				repeats
				disabled={!chordBeside(song, chord, 1)}
				onPress={() => earharmony.step(1)}
			/>
		</>
	);
}

export function EarharmonyView({ onBack }: { readonly onBack: () => void }): ReactNode {
	const { earharmony } = useServices();
	const trial = useEarharmonyVisit();
	const isEmpty = useEditorState(({ song }) => song?.chords.length === 0);

	if (!trial) {
		return (
			<Screen title={TITLE} onBack={onBack}>
				{isEmpty && (
					<EmptyState
						icon={Ear}
						title="No chords yet"
						message="Tap an empty bar in your song and choose a chord. Then come back to hear what else could go there."
					>
						<Button label="Back to the song" onPress={onBack} />
					</EmptyState>
				)}
			</Screen>
		);
	}

	const isOneChord = trial.scope === 'chord';
	return (
		<Screen
			title={TITLE}
			subtitle={subtitleOf(trial)}
			onBack={onBack}
			actions={isOneChord && <StepButtons trial={trial} />}
			stage={<Stage trial={trial} />}
		>
			<View style={styles.tabs}>
				<SongBanners />
				<Segmented
					label="What to change"
					options={TABS}
					value={isOneChord ? 'chord' : 'song'}
					onChange={earharmony.setScope}
				/>
			</View>
			{isOneChord ? <SubstituteList trial={trial} /> : <VersionList trial={trial} />}
			<TrialFooter trial={trial} />
		</Screen>
	);
}

const styles = StyleSheet.create({
	tabs: { paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 4, gap: 8 },
});
