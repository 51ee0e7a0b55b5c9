// Says what a progression does. Every word is worked out from its chords.
import { modulo } from '../numbers';
import { bassOf, rootInterval, withoutRepeats, type Chord } from '../theory/chord';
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

function comesHomeFrom(how: string, ...degrees: Semitones[]): Trait {
	return (chords, key) => {
		const [approach, last] = chords.slice(-2);
		const [from, to] = [approach, last].map((chord) => chordSymbol(chord, key));
		return (
			last.root === key.root &&
			degrees.includes(rootInterval(key, approach)) &&
			`${from} ${how} ${to}`
		);
	};
}

function startsAs(role: Role, words: string): Trait {
	return ([first], key) => chordRole(first, key) === role && words;
}

const CLOSES: Readonly<Record<string, Trait>> = {
	'A firm close': comesHomeFrom('resolves to', TONE.fifth),
	'A gentle close': comesHomeFrom('settles on', TONE.fourth),
	'Rises to rest': comesHomeFrom('steps up to', TONE.minorSeventh, TONE.majorSeventh),
	'Sinks to rest': comesHomeFrom('steps down to', 1, TONE.second),
};

/** The most telling come first. */
const TRAITS: Readonly<Record<string, Trait>> = {
	Climbs: (chords) => bassMoves(chords, 1, 2) && 'The bass rises by step',
	'Steps down': (chords) => bassMoves(chords, -1, -2) && 'The bass falls by step',
	'Tumbles on': (chords) => bassMoves(chords, TONE.fourth) && 'One chord sets off the next',
	'To and fro': (chords) =>
		chords.length > 3 &&
		new Set(chords.map(({ root }) => root)).size === 2 &&
		'Rocks between two chords',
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
};

function wordsFor(played: readonly Chord[], key: Key, isEnding: boolean): IdeaWords[] {
	const chords = withoutRepeats(played);
	const [first, last] = [chords[0], chords[chords.length - 1]];
	const ends = last.root === key.root ? 'ends at home' : ENDS[chordRole(last, key)];
	const plain: Record<string, Trait> = {
		[`By way of ${chordSymbol(chords[1], key)}`]: () => `Opens on ${chordSymbol(first, key)}`,
	};
	return Object.entries({ ...(isEnding && CLOSES), ...TRAITS, ...plain }).flatMap(
		([title, trait]) => {
			const words = trait(chords, key);
			if (!words) return [];
			return {
				title,
				detail: title in CLOSES ? words : `${words}, ${ends}`,
			};
		},
	);
}

/** Words for progressions that are shown together, each under a title of its own if it can have one. */
export function describeIdeas(
	progressions: readonly (readonly Chord[])[],
	key: Key,
	isEnding: boolean,
): IdeaWords[] {
	const said: IdeaWords[] = [];
	for (const chords of progressions) {
		const choices = wordsFor(chords, key, isEnding);
		said.push(
			choices.find(({ title }) => said.every((other) => other.title !== title)) ?? choices[0],
		);
	}
	return said;
}
