import equal from 'fast-deep-equal';
import { useState } from 'react';

/** Gives the same object until its contents change, so that what is drawn from it is left alone. */
export function useSameWhileEqual<T extends object>(value: T): T {
	const [kept, setKept] = useState(value);
	if (equal(kept, value)) return kept;
	setKept(value);
	return value;
}
