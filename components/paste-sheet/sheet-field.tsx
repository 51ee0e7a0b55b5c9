import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import type { SheetReading } from '@domain/song/sheet/read-sheet';
import { InkedInput } from './inked-input';

interface SheetFieldProps {
	readonly text: string;
	readonly reading: SheetReading;
	readonly onChangeText: (text: string) => void;
	readonly onPaste: () => void;
}

const EXAMPLE = `Paste or type a sheet:

[Verse]
G      D
Kettle on`;

export function SheetField({ text, reading, onChangeText, onPaste }: SheetFieldProps): ReactNode {
	const styles = useStyles();
	const [focused, setFocused] = useState(false);
	return (
		<View style={[styles.field, focused && styles.focused]}>
			<InkedInput
				aria-label="Chord sheet"
				placeholder={EXAMPLE}
				autoCapitalize="none"
				autoCorrect={false}
				spellCheck={false}
				value={text}
				reading={reading}
				onChangeText={onChangeText}
				onFocus={() => setFocused(true)}
				onBlur={() => setFocused(false)}
			/>
			{text === '' && (
				<Button
					icon={ClipboardPaste}
					label="Paste"
					onPress={onPaste}
					style={styles.paste}
				/>
			)}
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	field: {
		flex: 0.55,
		marginHorizontal: GUTTER,
		borderRadius: RADIUS.large,
		borderWidth: 2,
		borderColor: colors.surfaceContainer,
		backgroundColor: colors.surfaceContainer,
		overflow: 'hidden',
	},
	focused: { borderColor: colors.primary },
	paste: { position: 'absolute', bottom: 10, right: 10 },
}));
