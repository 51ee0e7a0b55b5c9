/** A failure that a user can meet, in the words that they see. */
export interface Failure {
	readonly ok: false;
	readonly message: string;
}

export type Result<T> = { readonly ok: true; readonly value: T } | Failure;

export function success<T>(value: T): Result<T> {
	return { ok: true, value };
}

export function failure(message: string): Failure {
	return { ok: false, message };
}

/** Takes a step for each item, until one fails. */
export function inTurn<Item, T>(
	items: readonly Item[],
	first: Result<T>,
	step: (value: T, item: Item) => Result<T>,
): Result<T> {
	return items.reduce((result, item) => (result.ok ? step(result.value, item) : result), first);
}
