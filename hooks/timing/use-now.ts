import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import type { Timestamp } from '@domain/units';

/** The time, renewed each minute, so that "2 minutes ago" does not stand still. */
export function useNow(): Timestamp {
	const [now, setNow] = useState(Date.now);
	useEffect(() => {
		const timer = setInterval(() => setNow(Date.now()), millisecondsInMinute);
		return () => clearInterval(timer);
	}, []);
	return now;
}
