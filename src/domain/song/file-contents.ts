import { counted, listed } from '../wording';
import type { SongSummary } from './library-entry';

const MOST_NAMED = 10;

/** Undefined for a song whose title is lost. */
type Titles = readonly (string | undefined)[];

/** A song file or a backup, as it compares with the library. */
export interface FileContents {
	readonly toAdd: readonly SongSummary[];
	/** Those to add that are another version of a song that is here. */
	readonly differing: Titles;
	readonly alreadyHere: number;
	readonly damaged: Titles;
	readonly newer: Titles;
	readonly isWhole: boolean;
}

/** “Night Bus”, “Last Orders” and 3 other songs. */
function nameSongs(titles: Titles): string {
	const named = titles.filter(Boolean).slice(0, MOST_NAMED);
	const others = titles.length - named.length;
	const rest = others > 0 ? [counted(others, named.length > 0 ? 'other song' : 'song')] : [];
	return listed([...named.map((title) => `“${title}”`), ...rest]);
}

function said(titles: Titles, ofOne: string, ofSeveral: string): string[] {
	if (titles.length === 0) return [];
	return [`${nameSongs(titles)} ${titles.length === 1 ? ofOne : ofSeveral}.`];
}

/** How the file's songs meet those that are here. */
export function overlapsOf({ alreadyHere, differing }: FileContents): string {
	const skipped = `${counted(alreadyHere, 'song')} in this file ${alreadyHere === 1 ? 'is' : 'are'} already here.`;
	return [
		...(alreadyHere > 0 ? [skipped] : []),
		...said(
			differing,
			'differs from yours, so both versions are kept',
			'differ from yours, so both versions are kept',
		),
	].join(' ');
}

/** What cannot come in, and why. */
export function faultsOf({ damaged, newer, isWhole }: FileContents): string {
	return [
		...said(damaged, 'is damaged and cannot be added', 'are damaged and cannot be added'),
		...said(newer, 'needs a newer Chordlark', 'need a newer Chordlark'),
		...(isWhole ? [] : ['Part of the file is missing, so it may have held more songs.']),
	].join(' ');
}

/** What a backup lacks, or null where it is whole. */
export function backupWarning(unread: Titles, unopened: Titles): string | null {
	const sentences = [
		...said(
			unread,
			'could not be read and is not in the backup',
			'could not be read and are not in the backup',
		),
		...said(
			unopened,
			'cannot be opened here, and was copied as it is',
			'cannot be opened here, and were copied as they are',
		),
	];
	return sentences.length > 0 ? `The backup was made, but ${sentences.join(' ')}` : null;
}
