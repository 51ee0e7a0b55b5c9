import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// On a phone `aria-live` does nothing on text, and nothing at all on iOS. A browser ignores these.

/** A slider that is dragged has only its last value read out. */
const SETTLE_MS = 300;

/** Has a screen reader say a message as it appears. */
export function useAnnouncement(message: string | null | undefined): void {
	useEffect(() => {
		if (message) AccessibilityInfo.announceForAccessibility(message);
	}, [message]);
}

/** Has a screen reader say a value each time that it changes, but not as it first shows. */
export function useChangeAnnouncement(value: string): void {
	const said = useRef(value);
	useEffect(() => {
		if (said.current === value) return;
		const timer = setTimeout(() => {
			said.current = value;
			AccessibilityInfo.announceForAccessibility(value);
		}, SETTLE_MS);
		return () => clearTimeout(timer);
	}, [value]);
}
