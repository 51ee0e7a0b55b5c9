import Ear from 'lucide-react-native/icons/ear';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarRangeChip } from '@/components/song-controls/bar-range-chip';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { SongBanners } from '@/components/ui/song-banners';
import { useEarharmonyVisit } from '@/hooks/use-earharmony';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import type { TrialScope, Trial } from '@domain/harmony/trial';
import { sameBars } from '@domain/song/bar-range';
import { allBars, barAt, keyOf, spanOfBars } from '@domain/song/song';
import { chordsIn } from '@domain/song/spans';
import { withoutRepeats } from '@domain/theory/chord';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { ChordOptions } from './chord-options';
import { ChordStage } from './chord-stage';
import { SubstituteList } from './substitute-list';
import { TrialFooter } from './trial-footer';
import { VersionList } from './version-list';

const TITLE = 'Earharmony';
const CHORDS_IN_SUBTITLE = 16;

function tabsOf({ song, bars }: Trial): { value: TrialScope; label: string }[] {
	const part = song.sections.some((section) => sameBars(section, bars))
		? 'This section'
		: 'These bars';
	return [
		{ value: 'chord', label: 'This chord' },
		{ value: 'bars', label: sameBars(bars, allBars(song)) ? 'Whole song' : part },
	];
}

function subtitleOf({ song, scope, chord, bars }: Trial): string {
	const key = keyOf(song);
	if (chord && scope === 'chord')
		return `${chordSymbol(chord, key)} in bar ${barAt(song, chord.startBeat) + 1}`;
	const chords = withoutRepeats(chordsIn(song, spanOfBars(song, bars))).slice(
		0,
		CHORDS_IN_SUBTITLE,
	);
	return `Now: ${chords.map((each) => chordSymbol(each, key)).join(' · ') || 'no chords'}`;
}

export function EarharmonyView({ onBack }: { readonly onBack: () => void }): ReactNode {
	const { earharmony } = useServices();
	const trial = useEarharmonyVisit();
	if (!trial)
		return (
			<Screen title={TITLE} onBack={onBack}>
				{null}
			</Screen>
		);

	const { song } = trial;
	if (!trial.chord && song.notes.length === 0) {
		return (
			<Screen title={TITLE} onBack={onBack}>
				<EmptyState
					icon={Ear}
					title="No chords yet"
					message="Choose a chord for an empty bar, or record a melody. Then come back to hear what could go there."
				>
					<Button label="Back to the song" onPress={onBack} />
				</EmptyState>
			</Screen>
		);
	}

	const chord = trial.scope === 'chord' ? trial.chord : null;
	const options = chord ? (
		<ChordOptions trial={trial} chord={chord} />
	) : (
		<BarRangeChip
			brief
			song={song}
			bars={trial.bars}
			subtitle="The bars that a version changes"
			onChange={(bars) => earharmony.turnTo({ bars })}
		/>
	);
	return (
		<Screen
			title={TITLE}
			subtitle={subtitleOf(trial)}
			subtitleLines={1}
			onBack={onBack}
			actions={options}
		>
			<View style={styles.tabs}>
				<SongBanners />
				{trial.chord && (
					<Segmented
						label="What to change"
						options={tabsOf(trial)}
						value={trial.scope}
						onChange={(scope) => earharmony.turnTo({ scope })}
					/>
				)}
			</View>
			{chord ? (
				<>
					<ChordStage trial={trial} chord={chord} />
					<SubstituteList
						song={song}
						chord={chord}
						secondHalf={trial.secondHalf}
						tried={trial.substitute}
					/>
				</>
			) : (
				<VersionList song={song} bars={trial.bars} tried={trial.version} />
			)}
			<TrialFooter trial={trial} />
		</Screen>
	);
}

const styles = StyleSheet.create({
	tabs: { paddingHorizontal: GUTTER, paddingBottom: 4, gap: 8 },
});
