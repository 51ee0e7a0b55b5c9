import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';
import type { Progression } from '@domain/song/progressions/progression';
import type { ProgressionMatch } from '@domain/song/progressions/progression-search';
import { ProgressionRow, type RowActions } from './progression-row';

interface ProgressionListProps extends RowActions {
	readonly matches: readonly ProgressionMatch[];
	readonly playing?: Progression;
}

const ROOM_FOR_PLAYER = { paddingBottom: 184 };
/** New results are read from the top, so the list must not hold on to an old row. */
const NO_ANCHOR = { disabled: true };

const idOf = ({ progression }: ProgressionMatch): string => progression.id;

export const ProgressionList = memo(function ProgressionList({
	matches,
	playing,
	onChoose,
	onPreview,
	onStop,
}: ProgressionListProps): ReactNode {
	const list = useRef<FlashListRef<ProgressionMatch>>(null);
	useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [matches]);

	const renderRow = useCallback<ListRenderItem<ProgressionMatch>>(
		({ item: { progression, recording } }) => (
			<ProgressionRow
				progression={progression}
				recording={recording}
				playing={progression === playing}
				onChoose={onChoose}
				onPreview={onPreview}
				onStop={onStop}
			/>
		),
		[playing, onChoose, onPreview, onStop],
	);

	return (
		<FlashList
			ref={list}
			data={matches}
			renderItem={renderRow}
			keyExtractor={idOf}
			maintainVisibleContentPosition={NO_ANCHOR}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={ROOM_FOR_PLAYER}
		/>
	);
});
