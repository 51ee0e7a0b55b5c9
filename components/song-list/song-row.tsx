import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { coverRadius } from '@/components/ui/cover/cover';
import { PlayableCover, ROW_COVER_SIZE } from '@/components/ui/cover/playable-cover';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { useLibrary, useVerifiedSong } from '@/hooks/use-library';
import { useServices } from '@/hooks/use-services';
import { themedStyles } from '@/lib/theme/theme';
import { describeKeyAndTempo } from '@domain/song/describe-song';
import { describeUntitled, type LibraryEntry, type SongProblem } from '@domain/song/library-entry';
import { keyOf } from '@domain/song/song';
import { timeAgo } from '@domain/time-ago';
import type { Timestamp } from '@domain/units';
import { PROBLEM_WORDS } from './problem-words';

interface SongRowProps {
	readonly entry: LibraryEntry;
	readonly now: Timestamp;
	readonly playing: boolean;
	readonly onOpen: (id: string) => void;
	readonly onMenu: (id: string) => void;
}

function ProblemCover({ problem }: { readonly problem: SongProblem }): ReactNode {
	return (
		<View style={useStyles().cover}>
			<Icon icon={PROBLEM_WORDS[problem].icon} size={24} color="error" />
		</View>
	);
}

function linesOf(entry: LibraryEntry, status: string): [subtitle: string, caption?: string] {
	if (entry.problem !== null) return [PROBLEM_WORDS[entry.problem].summary];
	const facts = describeKeyAndTempo(keyOf(entry), entry.tempo);
	const progression = describeUntitled(entry);
	return progression ? [progression, `${facts} · ${status}`] : [facts, status];
}

export function SongRow({ entry, now, playing, onOpen, onMenu }: SongRowProps): ReactNode {
	const { id, title } = entry;
	const { library, songPreview } = useServices();
	const unsaved = useLibrary(({ unsavedIds }) => unsavedIds.includes(id));
	useVerifiedSong(id);
	const readAhead = (): void => void library.read(id);
	const [subtitle, caption] = linesOf(
		entry,
		unsaved ? 'Not saved yet' : timeAgo(entry.updatedAt, now),
	);
	return (
		<ListRow
			title={title}
			titleColor={playing ? 'primary' : 'onSurface'}
			subtitle={subtitle}
			caption={caption}
			leading={entry.problem && <ProblemCover problem={entry.problem} />}
			leadingAction={
				entry.problem === null && (
					<PlayableCover
						id={id}
						chords={entry.mainChords}
						label={`${playing ? 'Stop' : 'Play'} ${title}`}
						playing={playing}
						onPress={playing ? songPreview.stop : () => songPreview.play(id)}
						onLand={readAhead}
					/>
				)
			}
			onPress={() => onOpen(id)}
			onLand={readAhead}
			action={
				<IconButton
					icon={EllipsisVertical}
					label={`Options for ${title}`}
					onPress={() => onMenu(id)}
				/>
			}
		/>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	cover: {
		width: ROW_COVER_SIZE,
		height: ROW_COVER_SIZE,
		marginRight: 2,
		borderRadius: coverRadius(ROW_COVER_SIZE),
		alignItems: 'center',
		justifyContent: 'center',
		backgroundColor: colors.surfaceContainerHighest,
	},
}));
