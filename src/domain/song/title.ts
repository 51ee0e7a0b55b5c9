import { failure, success, type Result } from '../result';
import { MAX_TITLE_LENGTH, type Song } from './song';

/** Not a space, a joiner, a filler, a direction mark or braille's empty cell. */
const VISIBLE = /[^\s\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;
const COPY_SUFFIX = / copy( \d+)?$/;

/** Typed text as one line, with single spaces. It is empty if nothing of it would show. */
export function tidyLine(text: string): string {
	const line = text
		.normalize('NFC')
		.replace(/[\s\p{Cc}]+/gu, ' ')
		.trim();
	return VISIBLE.test(line) ? line : '';
}

/** Length counts characters, so an emoji is one. */
export function readTitle(text: string): Result<string> {
	const title = tidyLine(text);
	if (title === '') return failure('Give the song a title.');
	if ([...title].length > MAX_TITLE_LENGTH)
		return failure(`A title holds up to ${MAX_TITLE_LENGTH} characters.`);
	return success(title);
}

export function renameSong(song: Song, text: string): Result<Song> {
	const title = readTitle(text);
	if (!title.ok) return title;
	return success(title.value === song.title ? song : { ...song, title: title.value });
}

function firstFree(titles: readonly string[], candidate: (count: number) => string): string {
	const taken = new Set(titles);
	let count = 1;
	while (taken.has(candidate(count))) count++;
	return candidate(count);
}

export function untitledName(titles: readonly string[]): string {
	return firstFree(titles, (count) => `Untitled ${count}`);
}

/** Whether the app chose the title, also for a copy. */
export function isUntitled(title: string): boolean {
	return /^Untitled \d+$/.test(title.replace(COPY_SUFFIX, ''));
}

/** A long title is shortened to make room. */
function withSuffix(title: string, suffix: string): string {
	const original = [...title.replace(COPY_SUFFIX, '')].slice(0, MAX_TITLE_LENGTH - suffix.length);
	return original.join('').trimEnd() + suffix;
}

/** "Night Bus copy", then "Night Bus copy 2". */
export function copyName(title: string, titles: readonly string[]): string {
	return firstFree(titles, (count) =>
		withSuffix(title, count === 1 ? ' copy' : ` copy ${count}`),
	);
}

export function isCopyName(name: string, title: string): boolean {
	const suffix = COPY_SUFFIX.exec(name);
	return suffix !== null && name === withSuffix(title, suffix[0]);
}
