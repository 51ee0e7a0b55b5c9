import type { Result } from '../result';
import { barCount, describeBars } from '../song/bar-range';
import { temporaryId } from '../song/create-song';
import type { Progression } from '../song/progressions/progression';
import { barForSection, sectionsOfKind } from '../song/sections/placing';
import { addSection, playAgain } from '../song/sections/section-edits';
import { sectionKind, type SectionKind } from '../song/sections/section-kind';
import { distinctSections, sectioned, sectionLabel } from '../song/sections/sections';
import {
	barBeats,
	keyOf,
	spanOfBars,
	type BarRange,
	type NewId,
	type Section,
	type Song,
} from '../song/song';
import { notesIn } from '../song/spans';
import { chartBeats, type ChartEntry } from '../theory/chord';
import { chartIn } from './charts';
import { chartOfHalfBars } from './half-bars';
import { describeIdeas, type IdeaWords } from './idea-words';
import { IDEA_COUNT, sectionIdeas, usualBars } from './section-ideas';
import { SHORT_BARS } from './section-shape';

/** One way to fill a new section. */
export interface SectionChoice extends IdeaWords {
	readonly name: string;
	readonly chart: readonly ChartEntry[];
	/** Set where it plays one of the song's sections again. */
	readonly again?: Section;
	readonly famous?: Progression;
}

/** The commonest first. */
const OFFERED_KINDS: readonly SectionKind[] = [
	'Verse',
	'Chorus',
	'Bridge',
	'Intro',
	'Ending',
	'Pre-chorus',
	'Solo',
];

/** The kinds, then the names of the user's own. */
export function offeredNames({ sections }: Song): string[] {
	const own = sections.map(({ name }) => name).filter((name) => !sectionKind(name));
	return [...OFFERED_KINDS, ...new Set(own)];
}

export function againChoice(song: Song, again: Section): SectionChoice {
	const { name, alikeId } = again;
	const hasRival = song.sections.some(
		(other) => other.name === name && other.alikeId !== alikeId,
	);
	const hasMelody = notesIn(song, spanOfBars(song, again)).length > 0;
	return {
		name,
		again,
		chart: chartIn(song, again),
		title: `${hasRival ? sectionLabel(song, again) : name} again`,
		detail: `As in ${describeBars(again)}${hasMelody ? ', with the melody' : ''}`,
	};
}

/** Most intros and solos borrow the verse's chords. Its last bars already lead into its first. */
function borrowedChoices(song: Song, name: string): SectionChoice[] {
	const [verse] = sectionsOfKind(sectioned(song, temporaryId), 'Verse');
	if (!verse || (name !== 'Intro' && name !== 'Solo')) return [];
	const isCut = name === 'Intro' && barCount(verse) > SHORT_BARS;
	const chart = chartIn(song, isCut ? { ...verse, fromBar: verse.toBar - SHORT_BARS } : verse);
	if (chart.some(({ chord }) => !chord)) return [];
	const title = name === 'Intro' ? 'A taste of the verse' : 'Over the verse';
	return [
		{
			name,
			chart,
			title,
			detail: isCut ? 'The verse’s last four bars' : 'The verse’s own chords',
		},
	];
}

/** Three progressions, best first. A name of the user's own gets a verse's. */
export function newChoices(song: Song, name: string, bars?: number): SectionChoice[] {
	const kind = sectionKind(name) ?? 'Verse';
	const borrowed = borrowedChoices(song, name);
	const ideas = sectionIdeas(song, kind, bars).slice(0, IDEA_COUNT - borrowed.length);
	const fresh = describeIdeas(ideas, keyOf(song), kind === 'Ending').map((words, place) => ({
		name,
		chart: chartOfHalfBars(ideas[place], barBeats(song)),
		...words,
	}));
	return [...borrowed, ...fresh];
}

export function sectionChoices(song: Song, name: string): SectionChoice[] {
	const played = song.sections.filter(
		(section) => (sectionKind(section.name) ?? section.name) === name,
	);
	const again = distinctSections(played).map((section) => againChoice(song, section));
	return [...again, ...newChoices(song, name)];
}

export function emptyChoice(song: Song, name: string): SectionChoice {
	const bars = usualBars(song, sectionKind(name) ?? 'Verse');
	const chart = [{ chord: null, beats: bars * barBeats(song) }];
	return { name, chart, title: 'Empty bars', detail: `${bars} bars to fill yourself` };
}

/** The bars that it will have in the song. */
export function choiceBars(song: Song, { name, chart }: SectionChoice): BarRange {
	const fromBar = barForSection(song, name);
	return { fromBar, toBar: fromBar + chartBeats(chart) / barBeats(song) };
}

export function withChoice(
	song: Song,
	{ name, chart, again }: SectionChoice,
	newId: NewId,
): Result<Song> {
	return again ? playAgain(song, again, newId) : addSection(song, name, chart, newId);
}
