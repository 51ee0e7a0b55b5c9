interface Path<T> {
	readonly last: T;
	readonly rest: Path<T> | null;
	readonly cost: number;
}

/** One option from each list, so that the costs of the steps add up to the least (Viterbi). */
export function bestPath<T>(
	options: readonly (readonly T[])[],
	costOf: (from: T | null, to: T) => number,
): T[] {
	let paths: Path<T>[] = [];
	for (const list of options) {
		const before = paths;
		paths = list.map((last) =>
			before.length === 0
				? { last, rest: null, cost: costOf(null, last) }
				: cheapest(
						before.map((rest) => ({
							last,
							rest,
							cost: rest.cost + costOf(rest.last, last),
						})),
					),
		);
	}
	const chosen: T[] = [];
	for (let path = paths.length > 0 ? cheapest(paths) : null; path; path = path.rest)
		chosen.push(path.last);
	return chosen.reverse();
}

function cheapest<T>(paths: readonly Path<T>[]): Path<T> {
	return paths.reduce((best, path) => (path.cost < best.cost ? path : best));
}
