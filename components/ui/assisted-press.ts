import type { ViewProps } from 'react-native';

interface Click {
	readonly nativeEvent: { readonly detail?: number; readonly pointerType?: string };
}

/** Lets a keyboard or a screen reader press a view that handles fingers in its own way. */
export function assistedPress(onPress: () => void): ViewProps {
	const onClick = ({ nativeEvent }: Click): void => {
		const byPointer = nativeEvent.detail || nativeEvent.pointerType;
		if (!byPointer) onPress();
	};
	return { tabIndex: 0, onAccessibilityTap: onPress, onClick } as ViewProps;
}
