import type { KeyboardEvent, MouseEvent } from 'react';
import type { ViewProps } from 'react-native';

/** After a touch the browser imitates a mouse, which would move the focus to whatever is now there. */
function ignoreGhostClick(): void {
	const untilNextPointer = new AbortController();
	const options = { capture: true, signal: untilNextPointer.signal };
	document.addEventListener('mousedown', (event) => event.preventDefault(), options);
	document.addEventListener('pointerdown', () => untilNextPointer.abort(), options);
}

/** Lets a keyboard or a screen reader press a view that handles fingers in its own way. */
export function assistedPress(onPress: () => void): ViewProps {
	const onClick = (event: MouseEvent<HTMLElement, PointerEvent>): void => {
		if (event.detail || event.nativeEvent.pointerType) return;
		event.stopPropagation();
		onPress();
	};
	// A browser turns these keys into a click on a button, but not on a tab, a radio or a switch.
	const onKeyDown = (event: KeyboardEvent<HTMLElement>): void => {
		if (!(event.target instanceof HTMLDivElement) || !['Enter', ' '].includes(event.key))
			return;
		event.preventDefault();
		event.stopPropagation();
		onPress();
	};
	return { tabIndex: 0, onClick, onKeyDown, onTouchEnd: ignoreGhostClick } as ViewProps;
}
