import type { ViewProps } from 'react-native';

interface Click {
	readonly nativeEvent: { readonly detail?: number; readonly pointerType?: string };
}

interface KeyPress {
	readonly key: string;
	readonly target: { readonly tagName: string };
	preventDefault(): void;
}

/** Lets a keyboard or a screen reader press a view that handles fingers in its own way. */
export function assistedPress(onPress: () => void): ViewProps {
	const onClick = ({ nativeEvent }: Click): void => {
		const byPointer = nativeEvent.detail || nativeEvent.pointerType;
		if (!byPointer) onPress();
	};
	// A browser turns these keys into a click on a button, but not on a tab, a radio or a switch.
	const onKeyDown = (event: KeyPress): void => {
		if (event.target.tagName !== 'DIV' || !['Enter', ' '].includes(event.key)) return;
		event.preventDefault();
		onPress();
	};
	return { tabIndex: 0, onAccessibilityTap: onPress, onClick, onKeyDown } as ViewProps;
}
