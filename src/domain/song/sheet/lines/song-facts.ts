import { plainSymbols } from '../../../theory/typing/typed-text';
import { areAllChords } from './chord-looks';
import { FACT_PATTERNS } from './fact-patterns';
import { tidyWords, type LineContent, type SongFacts } from './sheet-line';

/** "I V vi IV in G". */
const NUMBERS_IN_KEY = /^([b#]?[1-7ivIV].*[ -].*) in ([A-G].{0,16})$/;
const EDGES = /^[\s,;·•:.)\]-]+|[\s,;·•()[\]-]+$/g;

/** "Capo 2", "Key: G | 90 BPM | 3/4", or "Kettle Song (capo 2)". Null for a line that says none. */
export function readFacts(line: string): LineContent | null {
	const text = tidyWords(plainSymbols(line)).replace(/\*|__/g, '');
	const [, numbers, key] = NUMBERS_IN_KEY.exec(text) ?? [];
	const keyed = numbers && areAllChords(numbers) && readFacts(`Key: ${key}`);
	if (keyed) return { ...keyed, unsorted: numbers };
	// In a number chart, 5/4 is a chord over a bass note.
	if (/^[^A-H]*\d[ |]+[b#]?\d[^A-H]*$/.test(text) && areAllChords(text)) return null;

	const { facts, start, rest } = takeFacts(text);
	if (rest === text) return null;
	const before = text.slice(0, start);
	const others = rest.replace(/\([^()]*\)/g, '').replace(EDGES, '');
	if (/\p{L}/u.test(before)) {
		const isAside = /^[([]/.test(text.slice(start)) || /\s-\s*$/.test(before);
		// "Medium swing 132 bpm" or "Waltz 3/4".
		const followsStyle = facts.tempo
			? others.split(' ').length <= 3
			: facts.timeSig && /^\p{L}+$/u.test(others);
		return (isAside || followsStyle) && !areAllChords(before)
			? { facts, unsorted: others }
			: null;
	}
	if (/[\s|]/.test(others) && areAllChords(others))
		return { facts, unsorted: rest.replace(/\( *\)/g, '').replace(/^[\s,;:-]+/, '') };
	// "Key of a kingdom" and "3/4 time is all I need" are sung.
	const isSung = /^[a-z]/.test(others) && !/[:=]/.test(text) && facts.capo === undefined;
	return isSung && (facts.key || others.split(' ').length > 2) ? null : { facts };
}

/** The facts in a line, where the first one starts, and the line without them. */
function takeFacts(text: string): { facts: SongFacts; start: number; rest: string } {
	let facts: SongFacts = {};
	let start = text.length;
	let rest = text;
	for (const [pattern, read] of FACT_PATTERNS) {
		const [found, ...values] = pattern.exec(rest) ?? [];
		if (found === undefined) continue;
		facts = { ...facts, ...read(values.find(Boolean) ?? '', found) };
		start = Math.min(start, Math.max(0, text.indexOf(found.trim())));
		rest = rest.replace(found, found.startsWith('|') ? '|' : ' ');
	}
	return { facts, start, rest };
}
