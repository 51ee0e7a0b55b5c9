import { range } from '@domain/numbers';

const FOLDS = 5;

interface Fold<Item> {
	readonly heldOut: readonly Item[];
	readonly others: readonly Item[];
}

/** Every song is held out once. */
export function foldsOf<Item>(songs: readonly Item[]): Fold<Item>[] {
	return range(0, FOLDS).map((fold) => ({
		heldOut: songs.filter((_, index) => index % FOLDS === fold),
		others: songs.filter((_, index) => index % FOLDS !== fold),
	}));
}
