import { z } from 'zod/v3';
import {
	barBeats,
	ENERGIES,
	LEVELS,
	MAX_BARS,
	MAX_CAPO,
	MAX_NOTES,
	MAX_SECTION_NAME_LENGTH,
	MAX_TEMPO,
	MAX_TITLE_LENGTH,
	MAX_WORDS_LENGTH,
	MELODY_INSTRUMENTS,
	MIN_CHORD_BEATS,
	MIN_TEMPO,
	PARTS,
	songBeats,
	VOICING_OCTAVES,
	type Energy,
	type Part,
} from '@domain/song/song';
import { SCALE_TYPES } from '@domain/theory/key';
import { TIME_SIGS } from '@domain/theory/meter';
import type { Beats, Pitch, PitchClass, Semitones, Timestamp } from '@domain/units';
import {
	integer,
	number,
	oneOf,
	orNull,
	pitchClass,
	table,
	text,
	textUpTo,
	timestamp,
} from './table';

export const SONG_FORMAT = 2;

type ChordRow = [
	id: string,
	startBeat: Beats,
	lengthBeats: Beats,
	root: PitchClass,
	quality: string,
	bass: PitchClass | null,
	voicingOctave: number,
];
type NoteRow = [
	id: string,
	startBeat: Beats,
	lengthBeats: Beats,
	pitch: Pitch,
	velocity: number,
	takeIndex: number,
];
type TakeRow = [id: string, createdAt: Timestamp, transposedBy: Semitones];
type AddedBarsRow = [
	takeId: string,
	fromBar: number,
	toBar: number,
	contents: string,
	band: string,
];
type AssignmentRow = [id: string, part: Part, patternId: string, fromBar: number, toBar: number];
type SectionRow = [
	id: string,
	name: string,
	fromBar: number,
	toBar: number,
	energy: Energy,
	alikeId: string,
	words: string,
];

export const storedTitle = z
	.string()
	.min(1)
	.refine((title) => [...title].length <= MAX_TITLE_LENGTH);

const level = z.enum(LEVELS);

const storedSong = z.object({
	format: z.literal(SONG_FORMAT),
	id: z.string().min(1),
	title: storedTitle,
	keyRoot: z.custom<PitchClass>(pitchClass),
	scaleType: z.enum(SCALE_TYPES),
	tempo: z.number().int().min(MIN_TEMPO).max(MAX_TEMPO),
	timeSig: z.enum(TIME_SIGS),
	bars: z.number().int().min(1).max(MAX_BARS),
	loopStartBeat: z.number().min(0),
	loopEndBeat: z.number(),
	loopOn: z.boolean(),
	levels: z.object({ melody: level, drums: level, bass: level, harmony: level }),
	melodyInstrument: z.enum(MELODY_INSTRUMENTS),
	capo: z.number().int().min(0).max(MAX_CAPO),
	keyHintDismissed: z.boolean(),
	sourceProgressionId: z.string().nullable(),
	createdAt: z.custom<Timestamp>(timestamp),
	updatedAt: z.custom<Timestamp>(timestamp),
	chords: table<ChordRow>(
		text,
		number(0),
		number(MIN_CHORD_BEATS),
		pitchClass,
		text,
		orNull(pitchClass),
		oneOf<number>(VOICING_OCTAVES),
	),
	notes: table<NoteRow>(
		text,
		number(0),
		number(Number.MIN_VALUE),
		integer(0, 127),
		integer(1, 127),
		integer(0),
	),
	takes: table<TakeRow>(text, timestamp, integer(-127, 127)),
	addedBars: table<AddedBarsRow>(text, integer(0), integer(1), text, text),
	tiedIds: z.array(z.string()),
	assignments: table<AssignmentRow>(text, oneOf(PARTS), text, integer(0), integer(1)),
	sections: table<SectionRow>(
		text,
		textUpTo(MAX_SECTION_NAME_LENGTH),
		integer(0),
		integer(1),
		oneOf(ENERGIES),
		text,
		textUpTo(MAX_WORDS_LENGTH),
	),
});

export type StoredSong = z.infer<typeof storedSong>;

function loopFits(song: StoredSong): boolean {
	const { loopStartBeat, loopEndBeat } = song;
	const onBarLines = [loopStartBeat, loopEndBeat].every((beat) => beat % barBeats(song) === 0);
	return onBarLines && loopStartBeat < loopEndBeat && loopEndBeat <= songBeats(song);
}

function chordsFit(song: StoredSong): boolean {
	return song.chords.every(([, startBeat, lengthBeats], index, chords) => {
		const nextStart = chords[index + 1]?.[1] ?? songBeats(song);
		return startBeat + lengthBeats <= nextStart;
	});
}

function notesFit(song: StoredSong): boolean {
	const endBeat = songBeats(song);
	let lastStart = 0;
	for (const [, startBeat, , , , takeIndex] of song.notes) {
		const inPlace = startBeat >= lastStart && startBeat < endBeat;
		if (!inPlace || takeIndex >= song.takes.length) return false;
		lastStart = startBeat;
	}
	return song.notes.length <= MAX_NOTES;
}

function bandFits({ assignments, bars }: StoredSong): boolean {
	const freeFrom = { drums: 0, bass: 0, harmony: 0 };
	return assignments.every(([, part, , fromBar, toBar]) => {
		const isFree = fromBar >= freeFrom[part];
		freeFrom[part] = toBar;
		return isFree && fromBar < toBar && toBar <= bars;
	});
}

function idsDiffer({ chords, notes, takes, assignments, sections }: StoredSong): boolean {
	const ids = [...chords, ...notes, ...takes, ...assignments, ...sections].map((row) => row[0]);
	return new Set(ids).size === ids.length;
}

function sectionsTile({ sections, bars }: StoredSong): boolean {
	return sections.every(
		([, , fromBar, toBar], index) =>
			fromBar === (sections[index - 1]?.[3] ?? 0) &&
			fromBar < toBar &&
			(index < sections.length - 1 || toBar === bars),
	);
}

const RULES = [loopFits, chordsFit, notesFit, bandFits, sectionsTile, idsDiffer];

/** Null unless every check passes. Fields that are no part of a song are left behind. */
export function asStoredSong(value: unknown): StoredSong | null {
	const { success, data } = storedSong.safeParse(value);
	return success && RULES.every((holds) => holds(data)) ? data : null;
}
