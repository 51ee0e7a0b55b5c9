import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { LayerProps } from './layer';

interface FocusChange {
	readonly target: HTMLElement;
}

/** Out of reach, it is closed to screen readers and the Tab key, which later resumes where it was. */
export function Layer({ inReach, ...props }: LayerProps): ReactNode {
	const keyed = useRef<HTMLElement | null>(null);
	const focused = useRef<HTMLElement | null>(null);
	const takesFocus = inReach && !props['aria-hidden'];
	useLayoutEffect(() => {
		if (takesFocus) keyed.current?.focus();
		else focused.current?.blur();
	}, [takesFocus]);
	const browserProps = {
		inert: !inReach,
		onFocus: ({ target }: FocusChange) => void (focused.current = target),
		onKeyDownCapture: ({ target }: FocusChange) => void (keyed.current = target),
		onPointerDown: () => void (keyed.current = null),
	};
	return <View {...(browserProps as object)} {...props} />;
}
