import { separateUnlike } from './sections/separate';
import type { Song } from './song';
import { copyName, isCopyName } from './title';
import { versionsDiffer } from './undo-steps';

const VERSION_MARK = '~';

/** A version that is kept beside a song carries that song's id, so a file finds it again. */
export function originalId(id: string): string {
	return id.split(VERSION_MARK)[0];
}

/** Not random, so that the preview draws the cover which the song will have. */
export function versionId(song: Song, attempt: number): string {
	return [originalId(song.id), song.updatedAt, attempt].join(VERSION_MARK);
}

function withId(song: Song, id: string): Song {
	if (id === song.id) return song;
	const moved = <T>(entity: T): T => ({ ...entity, songId: id });
	return {
		...song,
		id,
		chords: song.chords.map(moved),
		notes: song.notes.map(moved),
		takes: song.takes.map(moved),
		assignments: song.assignments.map(moved),
		sections: song.sections.map(moved),
	};
}

/** Whether a song that is here already is the one in a file, perhaps kept earlier as a copy. */
export function isSameVersion(held: Song, arriving: Song): boolean {
	const isItsCopy = held.id !== arriving.id && isCopyName(held.title, arriving.title);
	if (held.title !== arriving.title && !isItsCopy) return false;
	return !versionsDiffer(held, { ...withId(arriving, held.id), title: held.title });
}

/** A song from a file whose id is taken. It keeps its title unless that is taken too. */
export function asSecondVersion(song: Song, id: string, titles: readonly string[]): Song {
	const title = titles.includes(song.title) ? copyName(song.title, titles) : song.title;
	return { ...withId(song, id), title };
}

/** A file that was edited outside may call sections alike that are not. They part the same way each time. */
export function withTrueLikeness(song: Song): Song {
	const ids = song.sections.map(({ id }) => `apart-${id}`);
	return separateUnlike(song, () => ids.pop()!);
}
