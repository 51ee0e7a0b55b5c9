import { heardNotes } from '@domain/song/heard-notes';
import { range } from '@domain/numbers';
import { bandsIn } from '@domain/song/band';
import { chordAt } from '@domain/song/blocks';
import {
	barBeats,
	endOf,
	MAX_BARS,
	MAX_NOTES,
	MIN_CHORD_BEATS,
	PARTS,
	songBeats,
	spanOfBars,
	type Song,
	type Span,
} from '@domain/song/song';

/** Thirds of a beat do not add up exactly. */
const ROUNDING = 1e-9;

const apart = (spans: readonly Span[]) =>
	spans.every(
		(span, index) => index === 0 || endOf(spans[index - 1]) <= span.startBeat + ROUNDING,
	);

const inside = (song: Song, spans: readonly Span[]) =>
	spans.every((span) => span.startBeat >= 0 && endOf(span) <= songBeats(song) + ROUNDING);

const entitiesOf = (song: Song) => [
	...song.chords,
	...song.notes,
	...song.takes,
	...song.assignments,
	...song.sections,
];

function playedIn(song: Song, section) {
	const { startBeat, lengthBeats } = spanOfBars(song, section);
	const chords = range(0, 2 * lengthBeats).map((eighth) => {
		const chord = chordAt(song, startBeat + eighth / 2);
		return chord && [chord.root, chord.quality, chord.bass, chord.voicingOctave];
	});
	return JSON.stringify([section.energy, chords, bandsIn(song, section)]);
}

const RULES: Record<string, (song: Song) => boolean> = {
	'the song keeps to its limits': ({ bars, notes }) =>
		bars >= 1 && bars <= MAX_BARS && notes.length <= MAX_NOTES,
	'chords never overlap': ({ chords }) => apart(chords),
	'chords last half a beat or more': ({ chords }) =>
		chords.every(({ lengthBeats }) => lengthBeats >= MIN_CHORD_BEATS),
	'chords and heard notes stay inside the song': (song) =>
		inside(song, [...song.chords, ...heardNotes(song)]),
	'every note starts inside the song': (song) =>
		song.notes.every(({ startBeat }) => startBeat >= 0 && startBeat < songBeats(song)),
	'notes are in time order': ({ notes }) =>
		apart(notes.map(({ startBeat }) => ({ startBeat, lengthBeats: 0 }))),
	'every note has a length': ({ notes }) =>
		notes.every(({ lengthBeats }) => lengthBeats > ROUNDING),
	'heard notes of one pitch never overlap': (song) =>
		[...new Set(song.notes.map(({ pitch }) => pitch))].every((pitch) =>
			apart(heardNotes(song).filter((note) => note.pitch === pitch)),
		),
	'the loop is whole bars of the song': (song) =>
		[song.loopStartBeat, song.loopEndBeat].every((beat) => beat % barBeats(song) === 0) &&
		song.loopStartBeat >= 0 &&
		song.loopStartBeat < song.loopEndBeat &&
		song.loopEndBeat <= songBeats(song),
	'take counts are true': ({ takes, notes }) =>
		takes.every(
			({ id, noteCount }) =>
				noteCount > 0 && noteCount === notes.filter(({ takeId }) => takeId === id).length,
		) && takes.reduce((sum, { noteCount }) => sum + noteCount, 0) === notes.length,
	'a part has one pattern at a time, inside the song': (song) =>
		PARTS.every((part) => {
			const spans = song.assignments
				.filter((assignment) => assignment.part === part)
				.map((bars) => spanOfBars(song, bars));
			return apart(spans) && inside(song, spans);
		}),
	'sections tile the song': ({ sections, bars }) =>
		sections.every(
			({ fromBar, toBar }, index) =>
				fromBar < toBar && toBar === (sections[index + 1]?.fromBar ?? bars),
		) && !sections[0]?.fromBar,
	'alike sections have the same length, chords and band': (song) =>
		song.sections.every((section) => {
			const first = song.sections.find(({ alikeId }) => alikeId === section.alikeId);
			return first === section || playedIn(song, first) === playedIn(song, section);
		}),
	'ids are unique': (song) =>
		new Set(entitiesOf(song).map(({ id }) => id)).size === entitiesOf(song).length,
	'everything belongs to the song': (song) =>
		entitiesOf(song).every(({ songId }) => songId === song.id),
};

export function brokenRules(song: Song): string[] {
	return Object.keys(RULES).filter((rule) => !RULES[rule](song));
}
