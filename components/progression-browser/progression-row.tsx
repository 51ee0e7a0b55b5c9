import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { memo, type ReactNode } from 'react';
import { Cover } from '@/components/ui/cover/cover';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { outlineInC, type Progression } from '@domain/song/progressions/progression';
import type { ProgressionMatch } from '@domain/song/progressions/progression-search';
import {
	describeHeardIn,
	progressionFacts,
	progressionNumerals,
} from '@domain/song/progressions/progression-text';

export interface RowActions {
	readonly onChoose: (progression: Progression) => void;
	readonly onPreview: (progression: Progression) => void;
	readonly onStop: () => void;
}

interface ProgressionRowProps extends ProgressionMatch, RowActions {
	readonly playing: boolean;
}

export const ProgressionRow = memo(function ProgressionRow({
	progression,
	recording,
	playing,
	onChoose,
	onPreview,
	onStop,
}: ProgressionRowProps): ReactNode {
	const facts = progressionFacts(progression);
	return (
		<ListRow
			title={progression.name}
			titleColor={playing ? 'primary' : 'onSurface'}
			subtitle={progressionNumerals(progression)}
			caption={recording ? `${facts}\n${describeHeardIn([recording])}` : facts}
			lines={recording ? 3 : 2}
			leading={<Cover id={progression.id} chords={outlineInC(progression)} size={52} />}
			action={
				<IconButton
					icon={playing ? Square : Play}
					label={`${playing ? 'Stop' : 'Preview'} ${progression.name}`}
					kind={playing ? 'accent' : 'neutral'}
					onPress={playing ? onStop : () => onPreview(progression)}
				/>
			}
			onPress={() => onChoose(progression)}
		/>
	);
});
