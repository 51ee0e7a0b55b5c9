import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeptKey } from '@/hooks/forms/use-kept-key';
import { useUntitledName } from '@/hooks/use-library';
import { useProgressionPreview } from '@/hooks/use-progression-preview';
import { useServices } from '@/hooks/use-services';
import {
	previewSetup,
	progressionDraft,
	setupOf,
	type ProgressionSetup,
} from '@domain/accompaniment/progression-song';
import type { SongDraft } from '@domain/song/create-song';
import type { ProgressionMatch } from '@domain/song/progressions/search/progression-match';
import type { PitchClass } from '@domain/units';
import { PreviewPlayer } from './preview-player';
import { ProgressionFinder } from './progression-finder';
import { SetupSheet } from './setup-sheet';

interface ProgressionBrowserProps {
	readonly onCreate: (draft: SongDraft) => void;
	readonly onBuild: () => void;
}

export function ProgressionBrowser({ onCreate, onBuild }: ProgressionBrowserProps): ReactNode {
	const [chosen, setChosen] = useState<ProgressionSetup | null>(null);
	const [choosing, setChoosing] = useState(false);
	const { play, follow, stop } = useServices().progressionPreview;
	const playing = useProgressionPreview();
	const title = useUntitledName();
	const keptKey = useKeptKey();

	function changeSetup(setup: ProgressionSetup): void {
		follow(setup);
		keptKey.keep(setup.keyRoot);
		setChosen(setup);
	}

	function choose(match: ProgressionMatch, keyRoot: PitchClass): void {
		changeSetup(setupOf(match.progression, keyRoot));
		setChoosing(true);
	}

	return (
		<View style={styles.browser}>
			<ProgressionFinder
				playing={playing?.progression}
				onChoose={(match) => choose(match, keptKey.rootFor(match))}
				onPreview={(match) => play(previewSetup(match.progression, keptKey.rootFor(match)))}
				onStop={stop}
				onBuild={onBuild}
			/>
			{playing && !choosing && (
				<PreviewPlayer
					setup={playing}
					onPlayFrom={(beat) => play(playing, beat)}
					onUse={() => choose(playing, playing.keyRoot)}
				/>
			)}
			{chosen && (
				<SetupSheet
					open={choosing}
					onClose={() => {
						stop();
						setChoosing(false);
					}}
					setup={chosen}
					playing={playing !== null}
					onChange={changeSetup}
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
