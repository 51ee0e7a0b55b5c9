import { isMinorKey, SCALE_TYPES, type ScaleType } from '../../../theory/key';
import { readKey } from '../../../theory/typing/key-reader';
import type { PitchClass } from '../../../units';
import { progressionKey, type Progression } from '../progression';

export interface TypedKey {
	readonly root: PitchClass;
	/** "In E" leaves it open. */
	readonly scale: ScaleType | null;
	/** The query without its key. */
	readonly rest: string;
}

const SCALES = [...SCALE_TYPES, 'maj', 'min', 'm'].join('|');
const KEY = `([a-g](?:[#b]|[ -](?:sharp|flat))?)(?:[ -]?(${SCALES}))?(?=[ ,.?!)]|$)`;

const STATED = new RegExp(`\\b(?:(?:in )?(?:the )?key(?: of|:)?|in) ${KEY}`, 'i');
const LEADING = new RegExp(`^${KEY}`, 'i');
const TRAILING = new RegExp(` ${KEY}$`, 'i');

function keyBy(pattern: RegExp, text: string): TypedKey | null {
	const match = pattern.exec(text);
	if (!match) return null;
	const [whole, tonic, scale = ''] = match;
	const [before, after] = [text.slice(0, match.index), text.slice(match.index + whole.length)];
	const isArticle = /^a$/i.test(tonic) && (scale ? /^ key/i : /\w/).test(after);
	const key = readKey(tonic.replace(/.sharp/i, '#').replace(/.flat/i, 'b') + ` ${scale}`);
	if (isArticle || !key.ok) return null;
	const rest = `${before}${after}`.trim();
	return { root: key.value.root, scale: scale ? key.value.scale : null, rest };
}

/** "blues in E", "key of F sharp minor" */
export function statedKey(text: string): TypedKey | null {
	return keyBy(STATED, text);
}

/** "E blues" or "sad Am". In "G-funk" or "Am F" the letter is something else, so this is tried last. */
export function bareKey(text: string): TypedKey | null {
	return keyBy(LEADING, text) ?? keyBy(TRAILING, text);
}

/** "Minor" takes in every scale with a minor third, and "major" all the others. */
export function isInScale(progression: Progression, scale: ScaleType | null): boolean {
	if (scale === 'major' || scale === 'minor')
		return isMinorKey(progressionKey(progression)) === (scale === 'minor');
	return scale === null || scale === progression.defaultScaleType;
}
