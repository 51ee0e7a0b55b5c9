import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Cover } from '@/components/ui/cover/cover';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { useLibrary, useVerifiedSong } from '@/hooks/use-library';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import type { LibraryEntry, SongProblem } from '@domain/song/library-entry';
import { keyOf } from '@domain/song/song';
import { keyName } from '@domain/theory/key';
import { timeAgo } from '@domain/time-ago';
import type { Timestamp } from '@domain/units';
import { PROBLEM_WORDS } from './problem-words';

export const ARTWORK_SIZE = 56;

interface SongRowProps {
	readonly entry: LibraryEntry;
	readonly now: Timestamp;
	readonly onOpen: (id: string) => void;
	readonly onMenu: (id: string) => void;
}

function ProblemArtwork({ problem }: { readonly problem: SongProblem }): ReactNode {
	return (
		<View style={useStyles().artwork}>
			<Icon icon={PROBLEM_WORDS[problem].icon} size={24} color="error" />
		</View>
	);
}

function contentOf(entry: LibraryEntry, now: Timestamp): Partial<ListRowProps> {
	if (entry.problem !== null) {
		return {
			leading: <ProblemArtwork problem={entry.problem} />,
			subtitle: PROBLEM_WORDS[entry.problem].summary,
		};
	}
	const { id, mainChords, tempo, updatedAt } = entry;
	return {
		leading: <Cover id={id} chords={mainChords} size={ARTWORK_SIZE} />,
		subtitle: `${keyName(keyOf(entry))} · ${tempo}\u00a0BPM`,
		caption: timeAgo(updatedAt, now),
	};
}

export const SongRow = memo(function SongRow({
	entry,
	now,
	onOpen,
	onMenu,
}: SongRowProps): ReactNode {
	const { id, title } = entry;
	const unsaved = useLibrary(({ unsavedIds }) => unsavedIds.includes(id));
	useVerifiedSong(id);
	const { caption, ...content } = contentOf(entry, now);
	return (
		<ListRow
			{...content}
			title={title}
			caption={unsaved ? 'Not saved yet' : caption}
			onPress={() => onOpen(id)}
			action={
				<IconButton
					icon={EllipsisVertical}
					label={`Options for ${title}`}
					onPress={() => onMenu(id)}
				/>
			}
		/>
	);
});

const useStyles = themedStyles(({ colors }) => ({
	artwork: {
		width: ARTWORK_SIZE,
		height: ARTWORK_SIZE,
		borderRadius: RADIUS.medium,
		alignItems: 'center',
		justifyContent: 'center',
		backgroundColor: colors.surfaceContainerHighest,
	},
}));
