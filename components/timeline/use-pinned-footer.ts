import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { OWN_SCROLL_MS, USER_HOLDS_MS, type Viewport } from '@/components/lead-sheet/viewport';

export interface PinnedFooter {
	/** The height that the footer needs so that the view can scroll far enough. */
	readonly minHeight: number | undefined;
	readonly onLayout: (event: LayoutChangeEvent) => void;
	/** Call it with an edit that was made from the footer. */
	readonly pin: () => void;
}

/**
 * Keeps the footer under the finger while it adds rows: the song moves up instead, as paper does in
 * a typewriter. A short song slides back down once the tapping has stopped.
 */
export function usePinnedFooter(viewport: Viewport, footerTop: number): PinnedFooter {
	const [pinned, setPinned] = useState<{ readonly minHeight: number } | null>(null);
	const ownHeight = useRef(0);

	const slideBack = useLatestCallback(() => {
		const furthest = footerTop + ownHeight.current - viewport.height();
		if (viewport.top() > Math.max(0, furthest)) viewport.moveTo(furthest);
	});

	useEffect(() => {
		if (!pinned) return;
		const timers = [
			setTimeout(slideBack, USER_HOLDS_MS),
			setTimeout(() => setPinned(null), USER_HOLDS_MS + OWN_SCROLL_MS),
		];
		return () => timers.forEach(clearTimeout);
	}, [pinned, slideBack]);

	return {
		minHeight: pinned?.minHeight,
		onLayout: ({ nativeEvent }) => {
			ownHeight.current = nativeEvent.layout.height;
		},
		pin: () => {
			viewport.pinFooter();
			setPinned({ minHeight: viewport.top() + viewport.height() - footerTop });
		},
	};
}
