import { clamp } from '@domain/numbers';
import { failure, success, type Result } from '@domain/result';
import type { Song } from '@domain/song/song';
import type { IncomingFile } from '../ports/file-picker';
import { linesOf } from './file-lines';
import { parseObject } from './json';
import { encodeSong, readSong, type SongReading } from './song-format';
import { SONG_FORMAT } from './stored-song';

export const SONG_FILE = { extension: 'chordlark', mimeType: 'application/octet-stream' };
export const MAX_FILE_BYTES = 1e9;
export const MAX_FILE_SIZE = `${MAX_FILE_BYTES / 1e9} GB`;

const APP = 'Chordlark';
/** Holds the first line and the start of the first song, so either can vouch for the file. */
const OPENING_BYTES = 1024;
const OUR_OPENING = /"app": ?"Chordlark".*\}|"format": ?\d+, ?"id".*"keyRoot"/;

const REFUSALS = {
	large: `This file is too large. Chordlark opens files of up to ${MAX_FILE_SIZE}.`,
	empty: 'This file is empty. If it was downloaded or copied, fetch it again.',
	foreign: `This is not a Chordlark song or backup file. Their names end in .${SONG_FILE.extension}.`,
	rewritten: 'Another program has changed this file’s layout or encoding. Open the original.',
	newer: 'A newer version of Chordlark made this file. Update the app to open it.',
};

export const UNREADABLE_FILE =
	'Could not read this file. Choose it again, or copy it to this device first.';

export function firstLine(): string {
	return `${JSON.stringify({ app: APP, format: SONG_FORMAT })}\n`;
}

/** Shows that the file was not cut short. */
export function lastLine(songs: number): string {
	return `${JSON.stringify({ songs })}\n`;
}

/** A stored song as one line of ASCII, which reads the same in whatever code page it is saved. */
export function songLine(json: string): string {
	const escape = (unit: string): string =>
		`\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
	const line = json.trim().replace(/[\t\r\n]/g, ' ');
	return `${line.replace(/[^ -~]/g, escape) || '{}'}\n`;
}

/** A file of one song. Null for a song that would not open again. */
export function encodeSongFile(song: Song): string | null {
	const json = encodeSong(song);
	return json && firstLine() + songLine(json) + lastLine(1);
}

/** Judges by the first bytes alone, so that a film is turned down as quickly as a letter. */
async function refusalOf(file: IncomingFile): Promise<string | null> {
	if (file.size > MAX_FILE_BYTES) return REFUSALS.large;
	if (file.size === 0) return REFUSALS.empty;
	const opening = new TextDecoder().decode(await file.read(0, OPENING_BYTES));
	if (OUR_OPENING.test(opening)) return null;
	const wasOurs = opening.replace(/[\s\0]/g, '').includes(`"app":"${APP}"`);
	return wasOurs ? REFUSALS.rewritten : REFUSALS.foreign;
}

interface SongVisitor {
	/** Answers whether to go on reading. `progress` runs from 0 to 1. */
	beforeLine(progress: number): Promise<boolean>;
	onSong(reading: SongReading): Promise<void>;
}

type FileReading = Result<{ readonly isWhole: boolean }>;

async function visitSongs(file: IncomingFile, visitor: SongVisitor): Promise<FileReading> {
	const refusal = await refusalOf(file);
	if (refusal) return failure(refusal);
	let found = 0;
	let nameless = 0;
	let promised: number | null = null;
	for await (const { text, progress } of linesOf(file)) {
		if (!(await visitor.beforeLine(progress))) break;
		const value = parseObject(text);
		if (value.app === APP) {
			if (Number(value.format) > SONG_FORMAT) return failure(REFUSALS.newer);
		} else if (typeof value.songs === 'number') {
			promised = (promised ?? 0) + value.songs;
		} else {
			const reading = readSong(value, text);
			if (reading.problem === 'damaged' && !reading.salvagedTitle) nameless += 1;
			else {
				found += 1;
				await visitor.onSong(reading);
			}
		}
	}
	// The count tells a song that lost its title from a stray line, such as a mail's signature.
	const lost = clamp((promised ?? 0) - found, 0, nameless);
	for (let told = 0; told < lost; told++) await visitor.onSong({ problem: 'damaged' });
	return success({ isWhole: promised !== null && found + lost >= promised });
}

/** Hands over the songs of a song file or a backup one at a time, damaged ones too. */
export function readSongFile(file: IncomingFile, visitor: SongVisitor): Promise<FileReading> {
	return visitSongs(file, visitor).catch(() => failure(UNREADABLE_FILE));
}
