import { patternById } from '../accompaniment/patterns/pattern-library';
import { heardNotes } from '../song/heard-notes';
import { spanOfBars, type Part, type Song } from '../song/song';
import { chordsIn } from '../song/spans';
import { counted } from '../wording';
import type { ExportTrack } from '../midi/export-tracks';

interface TrackContents {
	readonly isEmpty: boolean;
	/** What the track holds, or why it holds nothing. */
	readonly words: string;
}

const NO_CHORDS: TrackContents = { isEmpty: true, words: 'No chords yet' };

function partContents(song: Song, part: Part): TrackContents {
	const assigned = song.assignments.filter((assignment) => assignment.part === part);
	if (assigned.length === 0) return { isEmpty: true, words: 'Not in this song' };
	const heard = assigned.filter(
		(bars) => part === 'drums' || chordsIn(song, spanOfBars(song, bars)).length > 0,
	);
	const patterns = [...new Set(heard.map(({ patternId }) => patternById(patternId)))];
	if (patterns.length === 0) return NO_CHORDS;
	const words = patterns.length === 1 ? patterns[0].name : counted(patterns.length, 'pattern');
	return { isEmpty: false, words };
}

function contentsOf(song: Song, track: ExportTrack): TrackContents {
	if (track === 'melody') {
		const isEmpty = song.notes.length === 0;
		return {
			isEmpty,
			words: isEmpty ? 'No melody yet' : counted(heardNotes(song).length, 'note'),
		};
	}
	if (track !== 'chords') return partContents(song, track);
	return song.chords.length === 0
		? NO_CHORDS
		: { isEmpty: false, words: 'Plain held piano chords' };
}

/** Tells what a track would hold without arranging the song, and why one starts unticked. */
export function trackContents(song: Song, track: ExportTrack): TrackContents {
	const { isEmpty, words } = contentsOf(song, track);
	const isOff = !isEmpty && track !== 'chords' && song.levels[track] === 'off';
	return { isEmpty, words: isOff ? `${words} · Off in this song` : words };
}
