import { isPatternId, patternById } from '@domain/accompaniment/patterns/pattern-library';
import type { SongProblem } from '@domain/song/library-entry';
import type { Song } from '@domain/song/song';
import { isQuality } from '@domain/theory/quality';
import { parseObject, type JsonObject } from './json';
import { asStoredSong, SONG_FORMAT, storedTitle, type StoredSong } from './stored-song';
import { upgraded } from './upgrade';

export type SongReading =
	| { readonly problem: null; readonly song: Song }
	| { readonly problem: SongProblem; readonly salvagedTitle?: string };

function pack({ chords, notes, takes, assignments, sections, ...header }: Song): StoredSong {
	const takeIndexes = new Map(takes.map(({ id }, index) => [id, index]));
	return {
		format: SONG_FORMAT,
		...header,
		chords: chords.map((chord) => [
			chord.id,
			chord.startBeat,
			chord.lengthBeats,
			chord.root,
			chord.quality,
			chord.bass,
			chord.voicingOctave,
		]),
		notes: notes.map((note) => [
			note.id,
			note.startBeat,
			note.lengthBeats,
			note.pitch,
			note.velocity,
			takeIndexes.get(note.takeId) ?? -1,
		]),
		takes: takes.map((take) => [take.id, take.createdAt, take.transposedBy]),
		addedBars: takes.flatMap(({ id, addedBars: bars }) =>
			bars ? [[id, bars.fromBar, bars.toBar, bars.contents, bars.band]] : [],
		),
		tiedIds: [...chords, ...notes].filter(({ tied }) => tied).map(({ id }) => id),
		assignments: assignments.map((assignment) => [
			assignment.id,
			assignment.part,
			assignment.patternId,
			assignment.fromBar,
			assignment.toBar,
		]),
		sections: sections.map((section) => [
			section.id,
			section.name,
			section.fromBar,
			section.toBar,
			section.energy,
			section.alikeId,
			section.words,
		]),
	};
}

function unpack({
	format: _format,
	chords,
	notes,
	takes,
	addedBars,
	tiedIds,
	assignments,
	sections,
	...header
}: StoredSong): Song {
	const songId = header.id;
	const takeIds = takes.map(([id]) => id);
	const noteCounts = takes.map(() => 0);
	const ties = new Set(tiedIds);
	const tie = <T extends { id: string }>(held: T): T =>
		ties.has(held.id) ? { ...held, tied: true } : held;
	const barsOfTakes = new Map(
		addedBars.map(([takeId, fromBar, toBar, contents, band]) => [
			takeId,
			{ fromBar, toBar, contents, band },
		]),
	);
	const melody = notes.map(([id, startBeat, lengthBeats, pitch, velocity, takeIndex]) => {
		noteCounts[takeIndex] += 1;
		return { id, songId, startBeat, lengthBeats, pitch, velocity, takeId: takeIds[takeIndex] };
	});
	return {
		...header,
		chords: chords.map(([id, startBeat, lengthBeats, root, quality, bass, voicingOctave]) => {
			return tie({ id, songId, startBeat, lengthBeats, root, quality, bass, voicingOctave });
		}),
		notes: melody.map(tie),
		takes: takes
			.map(([id, createdAt, transposedBy], index) => ({
				id,
				songId,
				createdAt,
				noteCount: noteCounts[index],
				transposedBy,
				addedBars: barsOfTakes.get(id) ?? null,
			}))
			.filter((take) => take.noteCount > 0),
		assignments: assignments.map(([id, part, patternId, fromBar, toBar]) => {
			return { id, songId, part, patternId, fromBar, toBar };
		}),
		sections: sections.map(([id, name, fromBar, toBar, energy, alikeId, words]) => {
			return { id, songId, name, fromBar, toBar, energy, alikeId, words };
		}),
	};
}

function validate(value: JsonObject): StoredSong | SongProblem {
	if (typeof value.format === 'number' && value.format > SONG_FORMAT) return 'newer';
	const stored = asStoredSong(value);
	if (!stored) return 'damaged';
	// No quality or pattern is ever removed, so an unknown name comes from a later release.
	const knowsEveryName =
		stored.chords.every(([, , , , quality]) => isQuality(quality)) &&
		stored.assignments.every(([, , patternId]) => isPatternId(patternId));
	if (!knowsEveryName) return 'newer';
	const partsMatch = stored.assignments.every(([, part, id]) => patternById(id).part === part);
	return partsMatch ? stored : 'damaged';
}

/** Looks in the text itself, which may no longer be JSON. */
function salvageTitle(json: string): string | undefined {
	const [field = ''] = /"title":\s*"(?:[^"\\]|\\.){1,1000}"/.exec(json) ?? [];
	return storedTitle.safeParse(parseObject(`{${field}}`).title).data;
}

/** Null for a song that would not open again, so that a faulty edit cannot replace a good copy. */
export function encodeSong(song: Song): string | null {
	const stored = validate(pack(song));
	return typeof stored === 'string' ? null : JSON.stringify(stored);
}

/** The one reader of stored songs and of those in a file. `value` is what `json` parsed to. */
export function readSong(value: JsonObject, json: string): SongReading {
	const stored = validate(upgraded(value));
	return typeof stored === 'string'
		? { problem: stored, salvagedTitle: salvageTitle(json) }
		: { problem: null, song: unpack(stored) };
}

export function decodeSong(id: string, json: string | null): SongReading {
	// The key decides the id, or saving a song found under the wrong key would replace another.
	return readSong({ ...parseObject(json), id }, json ?? '');
}
