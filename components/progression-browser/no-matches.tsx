import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { ProgressionStyle } from '@domain/song/progressions/progression-style';
import { counted } from '@domain/wording';

interface NoMatchesProps {
	readonly chosenStyle: ProgressionStyle | null;
	readonly inAllStyles: number;
	readonly onAllStyles: () => void;
	readonly onShowAll: () => void;
	readonly onBuild?: () => void;
}

export function NoMatches({
	chosenStyle,
	inAllStyles,
	onAllStyles,
	onShowAll,
	onBuild,
}: NoMatchesProps): ReactNode {
	if (chosenStyle && inAllStyles > 0) {
		return (
			<EmptyState
				icon={SearchX}
				title={`Nothing in ${chosenStyle}`}
				message={`This search finds ${counted(inAllStyles, 'progression')} in other styles.`}
			>
				<Button label="Search all styles" kind="neutral" onPress={onAllStyles} />
			</EmptyState>
		);
	}
	return (
		<EmptyState
			icon={SearchX}
			title="No progressions found"
			message="Try a mood (sad), a style (blues) or a few chords (C G Am F, or 1 5 6 4). Only some hits from before 1992 can be found by title."
		>
			<Button label="Show all progressions" kind="neutral" onPress={onShowAll} />
			{onBuild && <Button label="Build my own" kind="text" onPress={onBuild} />}
		</EmptyState>
	);
}
