import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUntitledName } from '@/hooks/use-library';
import { useProgressionPreview } from '@/hooks/use-progression-preview';
import { useServices } from '@/hooks/use-services';
import { useIsBandLoading } from '@/hooks/use-transport';
import {
	previewTreatment,
	progressionDraft,
	treatmentOf,
	type Treatment,
} from '@domain/accompaniment/progression-song';
import type { SongDraft } from '@domain/song/create-song';
import type { Progression } from '@domain/song/progressions/progression';
import { PreviewPlayer } from './preview-player';
import { ProgressionFinder } from './progression-finder';
import { TreatmentSheet } from './treatment-sheet';

interface ProgressionBrowserProps {
	readonly onCreate: (draft: SongDraft) => void;
	readonly onBuild: () => void;
}

export function ProgressionBrowser({ onCreate, onBuild }: ProgressionBrowserProps): ReactNode {
	const [chosen, setChosen] = useState<Treatment | null>(null);
	const [choosing, setChoosing] = useState(false);
	const { play, follow, stop } = useServices().progressionPreview;
	const playing = useProgressionPreview();
	const loading = useIsBandLoading();
	const title = useUntitledName();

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
			<ProgressionFinder
				playing={playing?.progression}
				onChoose={choose}
				onPreview={(progression) => play(previewTreatment(progression))}
				onStop={stop}
				onBuild={onBuild}
			/>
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
	browser: { flex: 1 },
});
