import { bandsIn } from '../band';
import { temporaryId } from '../create-song';
import {
	spanOfBars,
	type BarRange,
	type ChordEvent,
	type NewId,
	type Section,
	type Song,
} from '../song';
import { chordsIn, notesIn, shifted, within } from '../spans';
import { ticksOf } from '../ticks';

/** A section's chords, cut at its ends and timed from its start. */
export function sectionChords(song: Song, section: Section): ChordEvent[] {
	const span = spanOfBars(song, section);
	return shifted(within(chordsIn(song, span), span, temporaryId), -span.startBeat);
}

/** The same text for sections of one length, with the same chords and the same band. */
export function backingText(song: Song, section: Section): string {
	const chords = sectionChords(song, section).map(
		({ startBeat, lengthBeats, root, quality, bass, voicingOctave }) =>
			`${startBeat} ${lengthBeats} ${root} ${quality} ${bass} ${voicingOctave}`,
	);
	return JSON.stringify([section.energy, chords, bandsIn(song, section)]);
}

/** The same text for sections in which the same notes sound; empty where none does. */
export function melodyText(song: Song, section: BarRange): string {
	const span = spanOfBars(song, section);
	return shifted(within(notesIn(song, span), span, temporaryId), -span.startBeat)
		.map((note) => `${ticksOf(note.startBeat)} ${ticksOf(note.lengthBeats)} ${note.pitch}`)
		.sort()
		.join();
}

/** The sections that are played more than once, a list for each. */
export function alikeGroups({ sections }: Song): Section[][] {
	const groups = new Map<string, Section[]>();
	for (const section of sections)
		groups.set(section.alikeId, [...(groups.get(section.alikeId) ?? []), section]);
	return [...groups.values()].filter((group) => group.length > 1);
}

export function isBackingChanged(before: Song, edited: Song, section: Section): boolean {
	const old = before.sections.find(({ id }) => id === section.id);
	return !old || backingText(before, old) !== backingText(edited, section);
}

/** Alike sections stay so only where they are on the same side. */
export function divideGroups(
	song: Song,
	sideOf: (section: Section) => unknown,
	newId: NewId,
): Song {
	const alikeIds = new Map<Section, string>();
	for (const group of alikeGroups(song)) {
		const sides = group.map(sideOf);
		for (const side of [...new Set(sides)].slice(1)) {
			const alikeId = newId();
			for (const section of group.filter((_, place) => sides[place] === side))
				alikeIds.set(section, alikeId);
		}
	}
	if (alikeIds.size === 0) return song;
	const sections = song.sections.map((section) => {
		const alikeId = alikeIds.get(section);
		return alikeId ? { ...section, alikeId } : section;
	});
	return { ...song, sections };
}
