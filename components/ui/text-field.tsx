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

/** With `multiline` it fills the height that it is given. */
export function TextField({ label, error, ...props }: TextFieldProps): ReactNode {
	const styles = useStyles();
	const [focused, setFocused] = useState(false);
	useAnnouncement(error);
	return (
		<View style={[styles.field, props.multiline && styles.fill]}>
			<Text variant="titleSmall" color="onSurfaceVariant">
				{label}
			</Text>
			<TextInput
				aria-label={label}
				enterKeyHint={props.multiline ? 'enter' : 'done'}
				onFocus={() => setFocused(true)}
				onBlur={() => setFocused(false)}
				style={[
					styles.input,
					props.multiline && [styles.fill, styles.lines],
					focused && styles.focused,
					Boolean(error) && styles.invalid,
				]}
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
	fill: { flex: 1 },
	lines: { paddingVertical: 12, lineHeight: 24, textAlignVertical: 'top' },
	focused: { borderColor: colors.primary },
	invalid: { borderColor: colors.error },
}));
