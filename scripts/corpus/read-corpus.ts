// Reads songs in the McGill Billboard corpus's public `salami_chords.txt` format.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Note } from 'tonal';
import type { PitchClass } from '@domain/units';
import { type CorpusChord, readHarteChord } from './harte-chord';

export interface CorpusBar {
	/** As written: "4/4", "12/8". */
	readonly metre: string;
	/** Equal shares of the bar, so a held chord repeats; null where no chord sounds. */
	readonly chords: readonly (CorpusChord | null)[];
}

export interface CorpusSection {
	/** Sections with one letter are the same music. */
	readonly letter: string;
	/** "verse", "chorus", "intro"; empty when unnamed. */
	readonly name: string;
	/** One for each line of the file, with its repeats written out. */
	readonly phrases: readonly (readonly CorpusBar[])[];
}

export interface CorpusSong {
	readonly title: string;
	readonly artist: string;
	/** The opening tonic. Each chord is relative to the tonic in force where it sounds. */
	readonly tonic: PitchClass;
	readonly mode: 'major' | 'minor';
	/** The opening metre. */
	readonly metre: string;
	/** It fades out, so its last chord is no ending. */
	readonly fades: boolean;
	readonly sections: readonly CorpusSection[];
	/** Every bar of every section, in order. */
	readonly bars: readonly CorpusBar[];
}

const HEADER = /^# (\w+): (.*)$/;
const SECTION = /^[\d.e-]+\s+([A-Z])'*,\s*([a-z][a-z -]*)?/;
const BAR_METRE = /^\((\d+\/\d+)\)$/;
const REPEATS = /^\s*x(\d+)/;

function readBar(text: string, metre: string, tonic: PitchClass): CorpusBar {
	const words = text.trim().split(/\s+/);
	const ownMetre = BAR_METRE.exec(words[0])?.[1];
	const chords: (CorpusChord | null)[] = [];
	for (const word of words.slice(ownMetre ? 1 : 0)) {
		chords.push(word === '.' ? (chords.at(-1) ?? null) : readHarteChord(word, tonic));
	}
	return { metre: ownMetre ?? metre, chords };
}

function readPhrases(line: string, metre: string, tonic: PitchClass): CorpusBar[][] {
	const cells = line.split('|');
	if (cells.length < 3) return [];
	const bars = cells.slice(1, -1).map((cell) => readBar(cell, metre, tonic));
	const times = Number(REPEATS.exec(cells[cells.length - 1])?.[1] ?? 1);
	return Array.from({ length: times }, () => bars);
}

/** The files name no mode: a song is minor when its minor tonic chords outlast its major ones. */
function modeOf(bars: readonly CorpusBar[]): CorpusSong['mode'] {
	let minorLead = 0;
	for (const { chords } of bars) {
		for (const chord of chords) {
			if (chord?.root !== 0) continue;
			if (chord.intervals.includes(4)) minorLead -= 1 / chords.length;
			else if (chord.intervals.includes(3)) minorLead += 1 / chords.length;
		}
	}
	return minorLead > 0 ? 'minor' : 'major';
}

export function readCorpusSong(text: string): CorpusSong {
	const opening: Record<string, string> = {};
	const current: Record<string, string> = {};
	const sections: { letter: string; name: string; phrases: CorpusBar[][] }[] = [];

	for (const line of text.split(/\r\n?|\n/)) {
		const header = HEADER.exec(line.trim());
		if (header) {
			current[header[1]] = header[2];
			opening[header[1]] ??= header[2];
			continue;
		}
		const section = SECTION.exec(line);
		if (section) sections.push({ letter: section[1], name: section[2] ?? '', phrases: [] });
		const phrases = readPhrases(line, current.metre, Note.chroma(current.tonic));
		sections.at(-1)?.phrases.push(...phrases);
	}

	const bars = sections.flatMap(({ phrases }) => phrases.flat());
	return {
		title: opening.title,
		artist: opening.artist,
		tonic: Note.chroma(opening.tonic),
		mode: modeOf(bars),
		metre: opening.metre,
		fades: /\bfade ?out\b/.test(text),
		sections: sections.filter(({ phrases }) => phrases.length > 0),
		bars,
	};
}

/** Every `.txt` file under a folder, in name order. A song that charted twice is kept once. */
export function readCorpus(folder: string, read = readCorpusSong): CorpusSong[] {
	const songs = readdirSync(folder, { recursive: true, encoding: 'utf8' })
		.filter((file) => file.endsWith('.txt'))
		.sort()
		.map((file) => read(readFileSync(join(folder, file), 'utf8')))
		.filter(({ bars }) => bars.length > 0);
	return [...new Map(songs.map((song) => [`${song.artist}: ${song.title}`, song])).values()];
}
