import { useEffect, useState } from 'react';

/** True while `active`, and for a time after it, so that what leaves can animate out. */
export function useLingering(active: boolean, milliseconds: number): boolean {
	const [lingering, setLingering] = useState(active);
	if (active && !lingering) setLingering(true);
	useEffect(() => {
		if (active) return;
		const timer = setTimeout(() => setLingering(false), milliseconds);
		return () => clearTimeout(timer);
	}, [active, milliseconds]);
	return lingering;
}
