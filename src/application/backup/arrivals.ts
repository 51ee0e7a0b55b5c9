import { failure, success, type Result } from '@domain/result';
import {
	asSecondVersion,
	isSameVersion,
	originalId,
	versionId,
	withTrueLikeness,
} from '@domain/song/arrival';
import type { FileContents } from '@domain/song/file-contents';
import { summarise, type SongSummary } from '@domain/song/library-entry';
import type { Song } from '@domain/song/song';
import type { Library } from '../library/library';
import { createPacer } from '../pacer';
import type { Device } from '../ports/device';
import type { IncomingFile } from '../ports/file-picker';
import { readSongFile } from '../storage/song-file';

export interface ArrivalNeeds {
	readonly library: Pick<Library, 'store' | 'whole'>;
	readonly device: Pick<Device, 'now'>;
}

interface ArrivalVisitor {
	/** Answers whether to go on. */
	onProgress(progress: number): boolean;
	/** Given each song that the library lacks, under an id that is free. */
	onMissing?(song: Song): Promise<void>;
}

async function freeId(library: Library['whole'], song: Song): Promise<string> {
	let attempt = 1;
	while (await library.latest(versionId(song, attempt))) attempt++;
	return versionId(song, attempt);
}

/** Compares each song of a file with the library. The preview and the adding both go through this. */
export async function sortArrivals(
	{ library, device }: ArrivalNeeds,
	file: IncomingFile,
	visitor: ArrivalVisitor,
): Promise<Result<FileContents>> {
	const ids = await library.whole.ids();
	if (!ids) return failure('Could not read your songs, so nothing was added. Try again.');
	const versions = new Map<string, string[]>();
	const versionsOf = (id: string): string[] => versions.get(originalId(id)) ?? [];
	const register = (id: string): void =>
		void versions.set(originalId(id), [...versionsOf(id), id]);
	ids.forEach(register);
	const { entries } = library.store.getState();
	const titles = entries.filter(({ problem }) => !problem).map(({ title }) => title);
	const pace = createPacer(device);
	const contents = {
		toAdd: [] as SongSummary[],
		differing: [] as string[],
		alreadyHere: 0,
		damaged: [] as (string | undefined)[],
		newer: [] as (string | undefined)[],
	};

	async function sort(arriving: Song): Promise<void> {
		let isIdTaken = false;
		for (const id of new Set([arriving.id, ...versionsOf(arriving.id)])) {
			const held = await library.whole.latest(id);
			if (held?.song && isSameVersion(held.song, arriving))
				return void contents.alreadyHere++;
			isIdTaken ||= held !== null && id === arriving.id;
		}
		const song = isIdTaken
			? asSecondVersion(arriving, await freeId(library.whole, arriving), titles)
			: arriving;
		if (isIdTaken) contents.differing.push(arriving.title);
		contents.toAdd.push(summarise(song));
		titles.push(song.title);
		register(song.id);
		await visitor.onMissing?.(song);
	}

	const read = await readSongFile(file, {
		beforeLine: (progress) => pace().then(() => visitor.onProgress(progress)),
		async onSong(reading) {
			if (reading.problem === null) return sort(withTrueLikeness(reading.song));
			contents[reading.problem === 'newer' ? 'newer' : 'damaged'].push(reading.salvagedTitle);
		},
	});
	return read.ok ? success({ ...contents, ...read.value }) : read;
}
