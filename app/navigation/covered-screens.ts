import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** A phone keeps a covered screen laid out by itself. */
export function coverOptions(_isFocused: boolean): NativeStackNavigationOptions {
	return {};
}
