import type { ReactNode } from 'react';
import { LongList } from '@/components/ui/long-list';
import type { Progression } from '@domain/song/progressions/progression';
import type { ProgressionMatch } from '@domain/song/progressions/search/progression-match';
import { ProgressionRow, type RowActions } from './progression-row';

interface ProgressionListProps extends RowActions {
	readonly matches: readonly ProgressionMatch[];
	readonly playing?: Progression;
}

const ROOM_FOR_PLAYER = { paddingBottom: 184 };

const idOf = ({ progression }: ProgressionMatch): string => progression.id;

export function ProgressionList({
	matches,
	playing,
	onChoose,
	onPreview,
	onStop,
}: ProgressionListProps): ReactNode {
	return (
		<LongList
			items={matches}
			idOf={idOf}
			renderRow={(match) => (
				<ProgressionRow
					match={match}
					playing={match.progression === playing}
					onChoose={onChoose}
					onPreview={onPreview}
					onStop={onStop}
				/>
			)}
			showsTopFor={matches}
			keyboardDismissMode="on-drag"
			contentContainerStyle={ROOM_FOR_PLAYER}
		/>
	);
}
