// Says what a progression does. Every word is worked out from its chords.
import { modulo } from '../numbers';
import { bassOf, chordId, rootInterval, withoutRepeats, type Chord } from '../theory/chord';
import { isBuiltOn } from '../theory/chord-shape';
import { isMinorKey, type Key } from '../theory/key';
import { chordSymbol } from '../theory/naming/spelling';
import { TONE } from '../theory/quality';
import { chordRole, type Role } from '../theory/role';
import type { Semitones } from '../units';

export interface IdeaWords {
	readonly title: string;
	readonly detail: string;
}

/** The words, or false where they would not be true. */
type Trait = (chords: readonly Chord[], key: Key) => string | false;

const ENDS: Readonly<Record<Role, string>> = {
	home: 'ends near home',
	away: 'ends away from home',
	pull: 'ends ready for more',
	outside: 'ends outside the key',
};

/** Three moves running, each by one of these steps up, or down where the step is negative. */
function bassMoves(chords: readonly Chord[], ...steps: Semitones[]): boolean {
	const taken = chords.map(
		(chord, place) =>
			place > 0 &&
			steps.some((step) => modulo(bassOf(chords[place - 1]) + step, 12) === bassOf(chord)),
	);
	return taken.some((_, place) => taken[place] && taken[place + 1] && taken[place + 2]);
}

function startsAs(role: Role, words: string): Trait {
	return ([first], key) => chordRole(first, key) === role && words;
}

/** By how far above the tonic an ending's last chord but one lies. */
const CLOSES: Readonly<Record<Semitones, readonly [title: string, verb: string]>> = {
	1: ['Sinks to rest', 'slides down to'],
	[TONE.second]: ['Sinks to rest', 'steps down to'],
	[TONE.fourth]: ['A gentle close', 'settles on'],
	[TONE.fifth]: ['A classic close', 'resolves to'],
	[TONE.minorSeventh]: ['Rises to rest', 'steps up to'],
	[TONE.majorSeventh]: ['Rises to rest', 'slides up to'],
};

/** The most telling come first. */
const TRAITS: Readonly<Record<string, Trait>> = {
	Climbs: (chords) => bassMoves(chords, 1, 2) && 'The bass rises by step',
	'Steps down': (chords) => bassMoves(chords, -1, -2) && 'The bass falls by step',
	'Tumbles on': (chords) => bassMoves(chords, TONE.fourth) && 'One chord sets off the next',
	'To and fro': (chords) =>
		chords.length > 3 && new Set(chords.map(chordId)).size === 2 && 'Rocks between two chords',
	'Adds colour': (chords, key) => {
		const outside = chords.find((chord) => chordRole(chord, key) === 'outside');
		return !!outside && `${chordSymbol(outside, key)} leaves the key`;
	},
	'Holds back': (chords, key) =>
		chords.every((chord) => chordRole(chord, key) !== 'home') && 'Keeps clear of home',
	'Starts dark': ([first], key) =>
		!isMinorKey(key) && isBuiltOn(first, 'm') && 'Opens on a minor chord',
	'Starts bright': ([first], key) =>
		isMinorKey(key) && isBuiltOn(first, 'maj') && 'Opens on a major chord',
	'Lifts off': startsAs('away', 'Starts away from home'),
	'Leans in': startsAs('pull', 'Starts with a pull'),
	Grounded: ([first], key) => first.root === key.root && 'Starts at home',
	Brightens: (chords) =>
		isBuiltOn(chords[0], 'm') &&
		chords.slice(-2).every((chord) => isBuiltOn(chord, 'maj')) &&
		'Goes from minor to major',
	Sunny: (chords) => chords.every((chord) => isBuiltOn(chord, 'maj')) && 'Only major chords',
	'Light and shade': (chords) =>
		(['maj', 'm'] as const).every((triad) => chords.some((chord) => isBuiltOn(chord, triad))) &&
		'Mixes major and minor',
	'Eases in': startsAs('home', 'Opens on a restful chord'),
};

function traitWords(chords: readonly Chord[], key: Key): IdeaWords[] {
	const last = chords[chords.length - 1];
	const ends = last.root === key.root ? 'ends at home' : ENDS[chordRole(last, key)];
	return Object.entries(TRAITS).flatMap(([title, trait]) => {
		const words = trait(chords, key);
		return words ? { title, detail: `${words}, ${ends}` } : [];
	});
}

function closeWords(chords: readonly Chord[], key: Key): IdeaWords {
	const [approach, last] = chords.slice(-2);
	const [title, verb] = CLOSES[rootInterval(last, approach)] ?? ['Comes home', 'leads to'];
	return { title, detail: `${chordSymbol(approach, key)} ${verb} ${chordSymbol(last, key)}` };
}

/** The best first, and last of all titles that name one of its chords. */
function wordsFor(chords: readonly Chord[], key: Key, isEnding: boolean): IdeaWords[] {
	const words = isEnding ? [closeWords(chords, key)] : traitWords(chords, key);
	const byWays = chords
		.filter(({ root }) => root !== key.root)
		.map((chord) => ({ ...words[0], title: `By way of ${chordSymbol(chord, key)}` }));
	return [...words, ...byWays];
}

/** Words for progressions that are shown together, each under a title of its own if it can have one. */
export function describeIdeas(
	progressions: readonly (readonly Chord[])[],
	key: Key,
	isEnding: boolean,
): IdeaWords[] {
	const said: IdeaWords[] = [];
	for (const chords of progressions) {
		const choices = wordsFor(withoutRepeats(chords), key, isEnding);
		said.push(
			choices.find(({ title }) => said.every((other) => other.title !== title)) ?? choices[0],
		);
	}
	return said;
}
