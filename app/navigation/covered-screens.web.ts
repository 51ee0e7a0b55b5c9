import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { SET_ASIDE } from '@/lib/theme/browser-styles';

/**
 * Keeps a covered screen laid out. Under the stack's own `display: none` its rows measure as
 * nothing, so a list draws every one of them and loses its place.
 */
export function coverOptions(isFocused: boolean): NativeStackNavigationOptions {
	return { presentation: 'transparentModal', contentStyle: isFocused ? null : SET_ASIDE };
}
