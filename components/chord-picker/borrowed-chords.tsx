import type { ReactNode } from 'react';
import { borrowedChords, type BorrowedKind } from '@domain/theory/catalogue/borrowed';
import { tonicName } from '@domain/theory/key';
import { ChordList, type ChordListProps } from './chord-list';
import { GroupLine } from './group-line';

export function BorrowedChords(list: ChordListProps): ReactNode {
	const { songKey } = list;
	const titles: Record<BorrowedKind, string> = {
		dominant: 'A stronger pull home',
		parallel: `From other scales on ${tonicName(songKey)}`,
		secondary: 'Pointing at a chord (secondary dominants)',
		tritone: 'Sliding down to a chord (tritone subs)',
		passing: 'Stepping up to a chord (passing chords)',
	};
	const groups = Object.entries(titles).map(([kind, title]) => ({
		title,
		columns: 3,
		tiles: borrowedChords(songKey)
			.filter((borrowed) => borrowed.kind === kind)
			.map(({ chord, mood }) => ({ chord, caption: mood })),
	}));
	const header = <GroupLine>Chords from other keys, for a surprise.</GroupLine>;
	return <ChordList header={header} groups={groups} {...list} />;
}
