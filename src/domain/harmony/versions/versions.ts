import type { ChordEvent, Song, Span } from '../../song/song';
import { chordsIn } from '../../song/spans';
import { chordId, type Chord } from '../../theory/chord';
import { exposedNotes, rubbingNotes } from '../melody-fit';
import { placeOf, type Place } from '../place';
import { proposalsFor, type Proposal } from '../proposals';
import { rank, type Ranked } from '../substitutes';
import { alikeChords } from './alike-chords';
import { flows, type Step } from './flow';
import { RECIPES, type Recipe } from './recipes';

export interface SongVersion {
	readonly name: string;
	readonly words: string;
	/** The new chord for each one that changes, by id. Never empty. */
	readonly changes: ReadonlyMap<string, Chord>;
}

/** Chords that change together or not at all. */
interface Group {
	readonly chords: ReadonlySet<ChordEvent>;
	/** That of its first chord, under the melody notes of them all. */
	readonly place: Place;
	/** Every step into or out of one of its chords. */
	readonly steps: readonly Step[];
	readonly closes: boolean;
}

interface Option {
	readonly group: Group;
	readonly proposal: Ranked;
	readonly merit: number;
}

/** The versions of a span's chords that differ from the song and from each other. */
export function songVersions(song: Song, span: Span): SongVersion[] {
	const groups = groupsOf(song, chordsIn(song, span));
	const versions = RECIPES.map((recipe) => ({
		name: recipe.name,
		words: recipe.words,
		changes: choose(groups.flatMap((group) => optionsFor(group, recipe))),
	})).filter(({ changes }) => changes.size > 0);

	const outlines = versions.map(({ changes }) =>
		song.chords.map((chord) => chordId(changes.get(chord.id) ?? chord)).join(),
	);
	return versions.filter((_, index) => outlines.indexOf(outlines[index]) === index);
}

function groupsOf(song: Song, chords: readonly ChordEvent[]): Group[] {
	const steps = stepsAround(song, chords);
	return alikeChords(chords).map((members) => ({
		chords: new Set(members),
		place: {
			...placeOf(song, members[0]),
			melody: [...new Set(members.flatMap((chord) => exposedNotes(song, chord)))],
		},
		steps: members.flatMap((chord) => steps.get(chord) ?? []),
		closes: members.at(-1) === chords.at(-1),
	}));
}

/** Each chord's ways in and out: straight through the song, and round from the last to the first. */
function stepsAround(song: Song, chords: readonly ChordEvent[]): Map<ChordEvent, Step[]> {
	const steps = song.chords.slice(1).map((to, index): Step => [song.chords[index], to]);
	if (chords.length > 1) steps.push([chords[chords.length - 1], chords[0]]);
	const around = new Map(chords.map((chord): [ChordEvent, Step[]] => [chord, []]));
	for (const step of steps) step.forEach((chord) => around.get(chord)?.push(step));
	return around;
}

function optionsFor(group: Group, recipe: Recipe): Option[] {
	const { place, closes } = group;
	const rubbedBefore = rubbingNotes(place.chord, place.melody, place.key);
	const isWanted = (proposal: Proposal): boolean => recipe.merit(place, proposal) > 0;
	const addsNoClash = ({ chord }: Proposal): boolean =>
		rubbingNotes(chord, place.melody, place.key).every((note) => rubbedBefore.includes(note));
	const keepsTheClose = ({ chord, rules }: Proposal): boolean =>
		!closes || (chord.root === place.chord.root && rules.some(({ leadsOn }) => !leadsOn));

	const proposals = proposalsFor(place, recipe.rules).filter(
		(proposal) => isWanted(proposal) && addsNoClash(proposal) && keepsTheClose(proposal),
	);
	return rank(place, proposals).map((proposal) => ({
		group,
		proposal,
		merit: recipe.merit(place, proposal),
	}));
}

/** Takes the most wanted changes first, each only if it flows with those already taken. */
function choose(options: readonly Option[]): Map<string, Chord> {
	const chosen = new Map<ChordEvent, Proposal>();
	const settled = new Set<Group>();
	const byMerit = [...options].sort(
		(a, b) => b.merit - a.merit || b.proposal.score - a.proposal.score,
	);

	for (const { group, proposal } of byMerit) {
		if (settled.has(group)) continue;
		const tried = (chord: ChordEvent): Proposal | undefined =>
			group.chords.has(chord) ? proposal : chosen.get(chord);
		if (!group.steps.every((step) => flows(step, tried, group.place.key))) continue;
		settled.add(group);
		for (const chord of group.chords) chosen.set(chord, proposal);
	}
	return new Map([...chosen].map(([{ id }, { chord }]) => [id, chord]));
}
