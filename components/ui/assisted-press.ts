import type { ViewProps } from 'react-native';

/**
 * Lets a keyboard or a screen reader press a view that handles fingers in its own way. VoiceOver
 * sends a tap of its own. TalkBack and Android's keyboards send a click that has no pointer.
 */
export function assistedPress(onPress: () => void): ViewProps {
	const onClick = ({ nativeEvent }: { nativeEvent?: { pointerType?: string } }): void => {
		if (!nativeEvent?.pointerType) onPress();
	};
	return { tabIndex: 0, onAccessibilityTap: onPress, onClick } as ViewProps;
}
