import { useState } from 'react';
import { leadingGenre, type Genre } from '@domain/accompaniment/patterns/pattern-library';
import { bandAt, setBand } from '@domain/song/band';
import { steadyParts } from '@domain/song/band-sections';
import { allBars, type Band, type BarRange, type Part, type Song } from '@domain/song/song';
import { useBandPreview } from './use-band-preview';
import { useEditorState } from './use-editor';
import { useServices } from './use-services';

/** What the user has touched since the sheet opened. The song supplies the rest. */
interface Draft {
	readonly chosen: Partial<Band>;
	readonly part: Part;
	readonly genre?: Genre;
	readonly bars?: BarRange;
}

export interface PatternSelection {
	readonly song: Song;
	readonly bars: BarRange;
	/** The band of those bars once applied. A part that would still vary in them is left out. */
	readonly band: Partial<Band>;
	/** The genre and the part whose patterns are listed. */
	readonly genre: Genre;
	readonly part: Part;
	readonly showGenre: (genre: Genre) => void;
	readonly showPart: (part: Part) => void;
	readonly setBars: (bars: BarRange) => void;
	readonly choose: (patterns: Partial<Band>) => void;
	readonly togglePreview: () => void;
	/** Writes the chosen parts, and only those, as one undo step. */
	readonly apply: () => void;
}

const UNTOUCHED: Draft = { chosen: {}, part: 'drums' };

/** While closed it keeps the song that it last saw, so that it costs an edit nothing. */
export function usePatternSelector(open: boolean): PatternSelection | null {
	const { editor } = useServices();
	const [song, setSong] = useState(editor.store.getState().song);
	const current = useEditorState((state) => (open ? state.song : song));
	if (current !== song) setSong(current);
	const preview = useBandPreview(open);
	const [draft, setDraft] = useState(UNTOUCHED);
	if (!open && draft !== UNTOUCHED) setDraft(UNTOUCHED);
	if (!song) return null;

	const bars = draft.bars ?? allBars(song);
	const change = (changes: Partial<Draft>): void => setDraft((last) => ({ ...last, ...changes }));

	return {
		song,
		bars,
		band: { ...steadyParts(song, bars), ...draft.chosen },
		genre: draft.genre ?? leadingGenre(bandAt(song, bars.fromBar)),
		part: draft.part,
		showGenre: (genre) => change({ genre }),
		showPart: (part) => change({ part }),
		setBars: (next) => {
			preview.follow(song, next.fromBar, draft.chosen);
			change({ bars: next });
		},
		choose: (patterns) => {
			const chosen = { ...draft.chosen, ...patterns };
			preview.hear(song, bars.fromBar, chosen);
			change({ chosen });
		},
		togglePreview: () => preview.toggle(song, bars.fromBar, draft.chosen),
		apply: () => editor.apply((current, newId) => setBand(current, bars, draft.chosen, newId)),
	};
}
