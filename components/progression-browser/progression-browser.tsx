import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsCrowded } from '@/components/ui/app-size';
import { SearchField } from '@/components/ui/search-field';
import { SongBanners } from '@/components/ui/song-banners';
import { useUntitledName } from '@/hooks/use-library';
import { useProgressionPreview } from '@/hooks/use-progression-preview';
import { useProgressionSearch } from '@/hooks/use-progression-search';
import { useServices } from '@/hooks/use-services';
import { useIsBandLoading } from '@/hooks/use-transport';
import { GUTTER } from '@/lib/theme/shapes';
import {
	previewTreatment,
	progressionDraft,
	treatmentOf,
	type Treatment,
} from '@domain/accompaniment/progression-song';
import type { SongDraft } from '@domain/song/create-song';
import type { Progression } from '@domain/song/progressions/progression';
import type { Style } from '@domain/song/progressions/progression-style';
import { NoMatches } from './no-matches';
import { PreviewPlayer } from './preview-player';
import { ProgressionList } from './progression-list';
import { StyleChips } from './style-chips';
import { TreatmentSheet } from './treatment-sheet';

interface ProgressionBrowserProps {
	readonly onCreate: (draft: SongDraft) => void;
	readonly onBuild: () => void;
}

export function ProgressionBrowser({ onCreate, onBuild }: ProgressionBrowserProps): ReactNode {
	const [query, setQuery] = useState('');
	const [style, setStyle] = useState<Style | null>(null);
	const [chosen, setChosen] = useState<Treatment | null>(null);
	const [choosing, setChoosing] = useState(false);
	const { matches, inAllStyles } = useProgressionSearch(query, style);
	const { play, follow, stop } = useServices().progressionPreview;
	const playing = useProgressionPreview();
	const loading = useIsBandLoading();
	const title = useUntitledName();

	function preview(progression: Progression): void {
		play(previewTreatment(progression));
		Keyboard.dismiss();
	}

	function treat(treatment: Treatment): void {
		follow(treatment);
		setChosen(treatment);
	}

	function choose(progression: Progression): void {
		treat(treatmentOf(progression));
		setChoosing(true);
	}

	return (
		<View style={styles.browser}>
			<SearchField
				label="Search progressions"
				placeholder={`Name, song or chords${useIsCrowded() ? '' : ', like 1 5 6 4'}`}
				value={query}
				onChangeText={setQuery}
				style={styles.gutters}
			/>
			<StyleChips value={style} onChange={setStyle} />
			<SongBanners style={styles.gutters} />
			{matches.length > 0 ? (
				<ProgressionList
					matches={matches}
					playing={playing?.progression}
					onChoose={choose}
					onPreview={preview}
					onStop={stop}
				/>
			) : (
				<NoMatches
					chosenStyle={style}
					inAllStyles={inAllStyles}
					onAllStyles={() => setStyle(null)}
					onShowAll={() => {
						setQuery('');
						setStyle(null);
					}}
					onBuild={onBuild}
				/>
			)}
			{playing && !choosing && (
				<PreviewPlayer
					treatment={playing}
					loading={loading}
					onPlayFrom={(beat) => play(playing, beat)}
					onStop={stop}
					onUse={() => choose(playing.progression)}
				/>
			)}
			{chosen && (
				<TreatmentSheet
					open={choosing}
					onClose={() => {
						stop();
						setChoosing(false);
					}}
					treatment={chosen}
					playing={playing !== null}
					onChange={treat}
					onPlayFrom={(beat) => play(chosen, beat)}
					onStop={stop}
					onCreate={() => onCreate(progressionDraft(chosen, title))}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	browser: { flex: 1, gap: 6 },
	gutters: { marginHorizontal: GUTTER },
});
