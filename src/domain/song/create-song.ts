import type { ChartEntry } from '../theory/chord';
import type { Timestamp } from '../units';
import { withOneBand } from './band';
import { writeChart } from './edits/chord-edits';
import { withSections, type SectionDraft } from './sections/sections';
import {
	barBeats,
	MELODY_INSTRUMENTS,
	NORMAL_LEVELS,
	type Band,
	type NewId,
	type Song,
} from './song';

const EMPTY_SONG_BARS = 4;

export interface SongDraft extends Pick<
	Song,
	'title' | 'keyRoot' | 'scaleType' | 'tempo' | 'timeSig'
> {
	readonly band: Band;
	/** The chords to start with; without them the song has four empty bars. */
	readonly chart?: readonly ChartEntry[];
	readonly sections?: readonly SectionDraft[];
	readonly sourceProgressionId?: string | null;
	readonly loopOn?: boolean;
	readonly capo?: number;
}

/** For previews and auditions, which are never stored or edited by id. */
export const temporaryId: NewId = () => 'temporary';

export function createSong(draft: SongDraft, newId: NewId, now: Timestamp): Song {
	const { title, keyRoot, scaleType, tempo, timeSig, band, chart = [] } = draft;
	const bars = chart.length > 0 ? 1 : EMPTY_SONG_BARS;
	const empty: Song = {
		id: newId(),
		title,
		keyRoot,
		scaleType,
		tempo,
		timeSig,
		bars,
		loopStartBeat: 0,
		loopEndBeat: bars * barBeats(draft),
		loopOn: draft.loopOn ?? false,
		levels: NORMAL_LEVELS,
		melodyInstrument: MELODY_INSTRUMENTS[0],
		capo: draft.capo ?? 0,
		keyHintDismissed: false,
		sourceProgressionId: draft.sourceProgressionId ?? null,
		createdAt: now,
		updatedAt: now,
		chords: [],
		notes: [],
		takes: [],
		assignments: [],
		sections: [],
	};
	const song = writeChart(withOneBand(empty, band, newId), 0, chart, newId);
	// Drafts are built from bundled progressions, so one that does not fit is our fault.
	if (!song.ok) throw new RangeError(song.message);
	return withSections(song.value, draft.sections ?? [], newId);
}

/** The same music, sharing no id with the original. */
export function duplicateSong(song: Song, title: string, newId: NewId, now: Timestamp): Song {
	const songId = newId();
	const copy = <T>(entity: T): T => ({ ...entity, id: newId(), songId });
	const takes = song.takes.map(copy);
	const takeIds = Object.fromEntries(song.takes.map(({ id }, index) => [id, takes[index].id]));
	return {
		...song,
		id: songId,
		title,
		createdAt: now,
		updatedAt: now,
		chords: song.chords.map(copy),
		notes: song.notes.map((note) => ({ ...copy(note), takeId: takeIds[note.takeId] })),
		takes,
		assignments: song.assignments.map(copy),
		sections: song.sections.map(copy),
	};
}
