import { memoise } from '../../../memoise';
import { searchWords } from '../../../search-text';
import { counted } from '../../../wording';
import { progressionBars, type Progression, type FamousRecording } from '../progression';
import { PROGRESSIONS } from '../progression-library';
import { PROGRESSION_MOODS } from '../progression-mood';
import { styleFacts } from '../progression-style';
import { NEAR_STYLES } from './near-styles';
import { phrasesOf, usualSpelling } from './phrases';

/** Some names, ready to be searched. Each phrase has a space on both sides. */
export interface Field {
	readonly wholes: string;
	readonly parts: string;
}

export interface IndexEntry {
	readonly progression: Progression;
	readonly names: Field;
	/** Its style, moods and metre. */
	readonly kinds: Field;
	/** Its band, scale, chords and length. */
	readonly facts: Field;
	readonly recordings: readonly (Field & { readonly recording: FamousRecording })[];
	readonly about: Field;
	readonly near: Field;
}

const METRE_NAMES = { '4/4': ['4/4'], '3/4': ['3/4', 'waltz'], '6/8': ['6/8'] };

const fieldOf = memoise(
	(names: readonly string[]): Field => ({
		wholes: ` ${names.map((name) => phrasesOf(name).whole).join(' ')} `,
		parts: names.map((name) => phrasesOf(name).parts).join(''),
	}),
	(names) => names.join(),
);

/** A label counts only whole: "good" is not "feel good", nor "pop" K-pop. */
function labels(...lists: string[]): Field {
	const wholes = lists.map(wholesOf).join('');
	return { wholes, parts: wholes };
}

const wholesOf = memoise((list: string): string => fieldOf(list.split(', ')).wholes);

/** An artist is also found by the last name alone. */
const nearField = memoise((list: string): Field =>
	labels(list, ...(list.match(/[A-Z]\w{4,}(?=,|$)/g) ?? [])),
);

function entryOf(progression: Progression): IndexEntry {
	const {
		name,
		alsoCalled,
		style,
		genre = '',
		moods,
		timeSig,
		defaultScaleType,
		degrees,
	} = progression;
	const { alsoCalled: styleNames = [] } = styleFacts(style);
	const chords = new Set(degrees.map(({ degree, quality }) => degree + quality)).size;
	const moodNames = moods.flatMap((mood) => [mood, PROGRESSION_MOODS[mood]]);
	return {
		progression,
		names: fieldOf([name, ...alsoCalled]),
		kinds: labels(style, ...styleNames, ...METRE_NAMES[timeSig], ...moodNames),
		facts: labels(
			...[genre, defaultScaleType].flatMap((fact) => [fact, ...searchWords(fact)]),
			degrees.every(({ quality }) => quality.includes('7')) ? '7th, seventh' : '',
			counted(progressionBars(progression), 'bar'),
			counted(chords, 'chord'),
		),
		recordings: progression.heardIn.map((recording) => ({
			recording,
			...fieldOf([recording.title, recording.artist]),
		})),
		about: {
			wholes: '',
			parts: ` ${searchWords(progression.about).map(usualSpelling).join(' ')} `,
		},
		near: nearField(NEAR_STYLES[style]),
	};
}

interface SearchIndex {
	readonly entries: readonly IndexEntry[];
	/** Every whole name, label, title and artist. */
	readonly wholes: ReadonlySet<string>;
	/** Those, and every run of their words. */
	readonly parts: ReadonlySet<string>;
	/** The words of the descriptions. */
	readonly prose: ReadonlySet<string>;
}

const phrasesIn = (texts: readonly string[]): Set<string> =>
	new Set([...new Set(texts)].join('').match(/\S+/g));

/** Built by the first search. */
export const searchIndex = memoise<void, SearchIndex>(() => {
	const entries = PROGRESSIONS.map(entryOf);
	const fields = [
		...entries.flatMap(({ kinds, facts, near }) => [kinds, facts, near]),
		...entries.flatMap(({ names, recordings }) => [names, ...recordings]),
	];
	return {
		entries,
		wholes: phrasesIn(fields.map(({ wholes }) => wholes)),
		parts: phrasesIn(fields.map(({ parts }) => parts)),
		prose: phrasesIn(entries.map(({ about }) => about.parts)),
	};
});
