import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput, type TextInputProps } from './text-input';

interface SearchFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
	/** What a screen reader says; also the placeholder unless one is given. */
	readonly label: string;
	readonly value: string;
	readonly onChangeText: (text: string) => void;
	readonly style?: ViewProps['style'];
}

export function SearchField({ label, style, ...props }: SearchFieldProps): ReactNode {
	const styles = useStyles();
	const [focused, setFocused] = useState(false);
	return (
		<View style={[styles.field, focused && styles.focused, style]}>
			<View style={styles.firstLine}>
				<Icon icon={Search} size={20} color="onSurfaceVariant" />
			</View>
			<TextInput
				role="searchbox"
				aria-label={label}
				placeholder={label}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				onFocus={() => setFocused(true)}
				onBlur={() => setFocused(false)}
				style={styles.input}
				{...props}
			/>
			{props.value !== '' && (
				<View style={styles.firstLine}>
					<IconButton icon={X} label="Clear" onPress={() => props.onChangeText('')} />
				</View>
			)}
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	field: {
		paddingLeft: 14,
		borderRadius: RADIUS.extraLarge,
		borderWidth: 2,
		borderColor: colors.surfaceContainerHighest,
		backgroundColor: colors.surfaceContainerHighest,
		flexDirection: 'row',
	},
	firstLine: { maxHeight: 52, justifyContent: 'center' },
	focused: { borderColor: colors.primary },
	input: { flex: 1, maxHeight: 110, paddingHorizontal: 10, paddingVertical: 12 },
}));
