import { startTransition, useEffect, useState } from 'react';

/** The last value that stayed the same for this long, or null until one has. */
export function useAfterPause<T>(value: T, milliseconds: number): T | null {
	const [rested, setRested] = useState<T | null>(null);
	useEffect(() => {
		const timer = setTimeout(() => startTransition(() => setRested(value)), milliseconds);
		return () => clearTimeout(timer);
	}, [value, milliseconds]);
	return rested;
}
