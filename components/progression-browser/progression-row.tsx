import type { ReactNode } from 'react';
import { PlayableCover } from '@/components/ui/cover/playable-cover';
import { ListRow } from '@/components/ui/list-row';
import { outlineInC } from '@domain/song/progressions/progression';
import {
	describeHeardIn,
	progressionFacts,
	progressionNumerals,
} from '@domain/song/progressions/progression-text';
import type { ProgressionMatch } from '@domain/song/progressions/search/progression-match';

export interface RowActions {
	readonly onChoose: (match: ProgressionMatch) => void;
	readonly onPreview: (match: ProgressionMatch) => void;
	readonly onStop: () => void;
}

interface ProgressionRowProps extends RowActions {
	readonly match: ProgressionMatch;
	readonly playing: boolean;
}

/** A song that people know says more than numerals. Without one, plain words do. */
export function ProgressionRow({
	match,
	playing,
	onChoose,
	onPreview,
	onStop,
}: ProgressionRowProps): ReactNode {
	const { progression } = match;
	const recording = match.recording ?? progression.heardIn.at(0);
	return (
		<ListRow
			title={progression.name}
			titleColor={playing ? 'primary' : 'onSurface'}
			subtitle={recording ? describeHeardIn([recording]) : progression.about}
			caption={`${progressionFacts(progression)} · ${progressionNumerals(progression)}`}
			lines={2}
			leadingAction={
				<PlayableCover
					id={progression.id}
					chords={outlineInC(progression)}
					label={`${playing ? 'Stop' : 'Preview'} ${progression.name}`}
					playing={playing}
					onPress={playing ? onStop : () => onPreview(match)}
				/>
			}
			onPress={() => onChoose(match)}
		/>
	);
}
