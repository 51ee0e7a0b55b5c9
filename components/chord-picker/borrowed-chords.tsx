import { useMemo, type ReactNode } from 'react';
import { borrowedChords, type BorrowedKind } from '@domain/theory/catalogue/borrowed';
import { ChordList, type ChordListProps } from './chord-list';

const KIND_TITLES: Readonly<Record<BorrowedKind, string>> = {
	dominant: 'A stronger pull home',
	parallel: 'From another mood',
	secondary: 'Pointing at a chord (secondary dominants)',
	tritone: 'Sliding down to a chord (tritone subs)',
	passing: 'Creeping up to a chord (passing chords)',
};

export function BorrowedChords(list: ChordListProps): ReactNode {
	const { songKey } = list;
	const sections = useMemo(
		() =>
			Object.entries(KIND_TITLES).map(([kind, title]) => ({
				title,
				columns: 3,
				tiles: borrowedChords(songKey)
					.filter((borrowed) => borrowed.kind === kind)
					.map(({ chord, origin }) => ({ chord, caption: origin })),
			})),
		[songKey],
	);
	return <ChordList sections={sections} {...list} />;
}
