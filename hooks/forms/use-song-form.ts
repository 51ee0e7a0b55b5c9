import { useState } from 'react';
import { defaultBand } from '@domain/accompaniment/patterns/pattern-library';
import { success, type Result } from '@domain/result';
import type { SongDraft } from '@domain/song/create-song';
import { DEFAULT_TEMPO } from '@domain/song/song';
import { readTitle, tidyLine } from '@domain/song/title';
import { useUntitledName } from '../use-library';

type Fields = Pick<SongDraft, 'title' | 'keyRoot' | 'scaleType' | 'tempo' | 'timeSig'>;

export interface SongFormState {
	readonly fields: Fields;
	readonly change: (fields: Partial<Fields>) => void;
	/** The title of a song that is given none. */
	readonly untitled: string;
	readonly hasTypedTitle: boolean;
	readonly draft: Result<SongDraft>;
}

export function useSongForm(): SongFormState {
	const untitled = useUntitledName();
	const [changes, setChanges] = useState<Partial<Fields>>({});
	const fields: Fields = {
		title: untitled,
		keyRoot: 0,
		scaleType: 'major',
		tempo: DEFAULT_TEMPO,
		timeSig: '4/4',
		...changes,
	};
	const hasTypedTitle = !['', untitled].includes(tidyLine(fields.title));
	const title = readTitle(hasTypedTitle ? fields.title : untitled);
	return {
		fields,
		change: (more) => setChanges((before) => ({ ...before, ...more })),
		untitled,
		hasTypedTitle,
		draft: title.ok
			? success({ ...fields, title: title.value, band: defaultBand(fields.timeSig) })
			: title,
	};
}
