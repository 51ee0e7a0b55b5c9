import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';
import { useAnnouncement } from './use-announcement';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
	readonly label: string;
	readonly error?: string | null;
}

export function TextField({ label, error, ...props }: TextFieldProps): ReactNode {
	const styles = useStyles();
	const [focused, setFocused] = useState(false);
	useAnnouncement(error);
	return (
		<View style={styles.field}>
			<Text variant="titleSmall" color="onSurfaceVariant">
				{label}
			</Text>
			<TextInput
				aria-label={label}
				enterKeyHint="done"
				onFocus={() => setFocused(true)}
				onBlur={() => setFocused(false)}
				style={[styles.input, focused && styles.focused, Boolean(error) && styles.invalid]}
				{...props}
			/>
			{error ? (
				<Text role="alert" variant="bodySmall" color="error">
					{error}
				</Text>
			) : null}
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	field: { gap: 8 },
	input: {
		minHeight: 52,
		paddingHorizontal: 14,
		borderRadius: RADIUS.medium,
		borderWidth: 2,
		borderColor: colors.outlineVariant,
		backgroundColor: colors.surfaceRaised,
	},
	focused: { borderColor: colors.primary },
	invalid: { borderColor: colors.error },
}));
