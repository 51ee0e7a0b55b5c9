import { startTransition, useEffect, useState } from 'react';

/** Turns true this long after mounting, in a render that gives way to touches and to the band. */
export function useElapsed(milliseconds: number): boolean {
	const [elapsed, setElapsed] = useState(false);
	useEffect(() => {
		const timer = setTimeout(() => startTransition(() => setElapsed(true)), milliseconds);
		return () => clearTimeout(timer);
	}, [milliseconds]);
	return elapsed;
}
