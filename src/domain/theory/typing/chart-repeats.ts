import { range } from '../../numbers';
import { success } from '../../result';
import { fault, type Attempt } from './reading';

/** The words that share a bar. */
export interface WrittenBar {
	readonly words: readonly string[];
	readonly line: number;
}

/** Repeats stay folded until they are known to fit, so that counting them costs nothing. */
export interface Repeat {
	readonly parts: readonly (WrittenBar | Repeat)[];
	readonly times: number;
}

export interface RepeatSign {
	readonly sign: 'open' | 'close' | 'ending';
	readonly written: string;
	readonly line: number;
	/** The "x3" after a closing sign, or the number of passes that take an ending. */
	readonly count?: number;
}

export type ChartItem = WrittenBar | Repeat | RepeatSign;

export function countBars(part: WrittenBar | Repeat): number {
	if ('words' in part) return 1;
	return part.times * part.parts.reduce((sum, inner) => sum + countBars(inner), 0);
}

export function unfold(part: WrittenBar | Repeat): WrittenBar[] {
	if ('words' in part) return [part];
	const once = part.parts.flatMap(unfold);
	return range(0, part.times).flatMap(() => once);
}

/** Follows repeat signs and numbered endings. A repeat that never opens goes back to the start. */
export function followSigns(items: readonly ChartItem[]): Attempt<Repeat> {
	const parts: (WrittenBar | Repeat)[] = [];
	let start = 0;
	let unclosed: RepeatSign | undefined;
	let ending: RepeatSign | undefined;
	let beforeEndings: Repeat | undefined;
	const refuse = ({ written, line }: RepeatSign, complaint: string): Attempt<Repeat> => ({
		...fault(written, `${complaint} Write a repeat like |: C | F |1. G :|2. C |.`),
		line,
	});

	for (const item of items) {
		if (!('sign' in item)) {
			parts.push(item);
		} else if (item.sign === 'close') {
			const times = ending
				? Math.max(ending.count ?? 1, (item.count ?? 2) - 1)
				: (item.count ?? 2);
			start = parts.push({ parts: parts.splice(start), times });
			unclosed = ending = undefined;
		} else if (item.sign === 'open') {
			if (unclosed) break;
			start = parts.length;
			unclosed = item;
			beforeEndings = ending = undefined;
		} else if (/^\D*1/.test(item.written)) {
			beforeEndings = { parts: parts.slice(start), times: 1 };
			unclosed = ending = item;
		} else if (beforeEndings && !unclosed) {
			start = parts.push(beforeEndings) - 1;
			ending = item;
		} else {
			return refuse(item, 'marks a later ending, but no first ending closes before it.');
		}
	}
	if (!unclosed) return success({ parts, times: 1 });
	const does = unclosed.sign === 'open' ? 'opens a repeat' : 'marks an ending';
	return refuse(unclosed, `${does} that never closes.`);
}
