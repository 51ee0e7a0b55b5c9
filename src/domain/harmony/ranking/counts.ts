import { memoise } from '../../memoise';

/** Something that happens in songs: in this context, this outcome. */
export type Fact = readonly [context: string, outcome: string];

/** How many songs a fact was heard in, with jazz standards weighed against pop hits, from 0 to 1. */
export type Counts = (fact: Fact, jazz: number) => number;

/** An outcome's share of its context. Where songs are few it backs off to a coarser share. */
export type Share = (fact: Fact, coarser?: number) => number;

/** The outcome that holds the sum of a context's counts. */
export const TOTAL = '*';

/** How many songs it takes before a context's own counts outweigh the coarser estimate. */
const SMOOTHING = 16;

/** The share of an outcome about which nothing is known. */
const UNSEEN = 0.005;

/** A row is `context| outcome=pop,jazz outcome=pop,jazz ;`, and the rows are sorted. */
function findRow(table: string, context: string): string {
	const wanted = `${context}|`;
	let [low, high] = [0, table.length];
	while (low < high) {
		const start = table.lastIndexOf(';', ((low + high) >>> 1) - 1) + 1;
		const head = table.slice(start, start + wanted.length);
		if (head === wanted) return table.slice(start + wanted.length, table.indexOf(';', start));
		if (head < wanted) low = table.indexOf(';', start) + 1;
		else high = start;
	}
	return '';
}

/** The table is one text that is searched where it lies, so it costs nothing until it is asked. */
export function readCounts(table: string): Counts {
	const rowOf = memoise((context: string) => findRow(table, context));
	return (fact, jazz) => {
		const row = rowOf(fact[0]);
		const at = row === '' ? -1 : row.indexOf(` ${fact[1]}=`);
		if (at < 0) return 0;
		const both = row.slice(at + fact[1].length + 2, row.indexOf(' ', at + 1)).split(',');
		return (1 - jazz) * Number(both[0]) + jazz * Number(both[1] ?? 0);
	};
}

export function sharesIn(counts: Counts, jazz: number): Share {
	const totalOf = memoise((context: string) => counts([context, TOTAL], jazz));
	return (fact, coarser = UNSEEN) =>
		(counts(fact, jazz) + SMOOTHING * coarser) / (totalOf(fact[0]) + SMOOTHING);
}
