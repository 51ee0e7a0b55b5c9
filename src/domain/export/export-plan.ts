import { wavSize } from '../audio/wav';
import { frames } from '../audio/waveform';
import {
	defaultTracks,
	EXPORT_TRACKS,
	exportLevel,
	TRACK_NAMES,
	type ExportTrack,
} from '../midi/export-tracks';
import type { ExportFormat } from '../settings';
import { describeBars } from '../song/bar-range';
import { describeDuration } from '../song/describe-song';
import { setLevel } from '../song/levels';
import { loopBars, loopsWholeSong } from '../song/loop';
import { TRACKS, type Song } from '../song/song';
import { songSeconds } from '../song/tempo';
import type { Seconds } from '../units';
import { trackContents } from './track-contents';

/** Audio may play a song more than once if it is no longer than this. */
const LONGEST_REPEATED: Seconds = 75;
const MAX_AUDIO_MINUTES = 15;
/** About how long the last notes take to die away. */
const USUAL_TAIL: Seconds = 1;

/** What the user has changed. The rest follows the song. */
export interface ExportChoices {
	readonly name: string | null;
	readonly ticks: Readonly<Partial<Record<ExportTrack, boolean>>>;
	readonly times: number;
}

export const NO_CHOICES: ExportChoices = { name: null, ticks: {}, times: 1 };

/** Audio is what is heard, and the plain held chords never are. */
export const FORMAT_TRACKS: Readonly<Record<ExportFormat, readonly ExportTrack[]>> = {
	audio: EXPORT_TRACKS.filter((track) => track !== 'chords'),
	midi: EXPORT_TRACKS,
	sheet: [],
	song: [],
};

export interface ExportPlan {
	readonly song: Song;
	readonly format: ExportFormat;
	/** As it was typed. */
	readonly name: string;
	/** The ticked tracks. One that would be empty is never among them. */
	readonly tracks: readonly ExportTrack[];
	/** How many times its audio plays the song. */
	readonly times: number;
}

export function mayRepeat(song: Song): boolean {
	return songSeconds(song) <= LONGEST_REPEATED;
}

function tracksWithNotes(song: Song, format: ExportFormat): ExportTrack[] {
	return FORMAT_TRACKS[format].filter((track) => !trackContents(song, track).isEmpty);
}

export function planExport(song: Song, format: ExportFormat, choices: ExportChoices): ExportPlan {
	const tracks = tracksWithNotes(song, format).filter(
		(track) => choices.ticks[track] ?? defaultTracks(song).includes(track),
	);
	const times = mayRepeat(song) ? choices.times : 1;
	return { song, format, name: choices.name ?? song.title, tracks, times };
}

/** What the user must do before there is anything to put in the file. */
export function missingStep({ song, format, tracks }: ExportPlan): string | null {
	if (format === 'song' || tracks.length > 0) return null;
	if (format === 'sheet') {
		const isBlank = song.chords.length === 0 && song.sections.every(({ words }) => !words);
		return isBlank ? 'Add a chord first' : null;
	}
	if (tracksWithNotes(song, format).length > 0) return 'Tick at least one track';
	return song.chords.length > 0 ? 'Choose a pattern first' : 'Add a chord or a melody first';
}

export function lengthRefusal({ song, format }: ExportPlan): string | null {
	return format === 'audio' && Math.round(songSeconds(song)) > MAX_AUDIO_MINUTES * 60
		? `Audio can be up to ${MAX_AUDIO_MINUTES} minutes long, and this song lasts ${describeDuration(song)}. Shorten it, or export MIDI.`
		: null;
}

/** For someone who has just heard only some bars go round, and may expect those. */
export function loopReminder(song: Song): string | null {
	return song.loopOn && !loopsWholeSong(song)
		? `Whole song, not just looped ${describeBars(loopBars(song))}`
		: null;
}

/** The song with only the ticked tracks to be heard. */
export function mixedSong({ song, tracks }: ExportPlan): Song {
	return TRACKS.reduce(
		(mixed, track) =>
			setLevel(mixed, track, tracks.includes(track) ? exportLevel(song, track) : 'off'),
		song,
	);
}

/** "19 MB", which no line break parts. */
export function describeAudioSize({ song, times }: ExportPlan): string {
	const bytes = wavSize(frames(times * songSeconds(song) + USUAL_TAIL));
	return `${Math.max(1, Math.round(bytes / 1e6))}\u00a0MB`;
}

/** "All tracks" for all that can be heard; otherwise their names. */
export function describeTracks({ song, tracks }: ExportPlan): string {
	const isAll = tracks.length > 1 && String(tracks) === String(tracksWithNotes(song, 'audio'));
	return isAll
		? 'All tracks'
		: tracks.map((track) => TRACK_NAMES[track]).join(', ') || 'No tracks';
}
