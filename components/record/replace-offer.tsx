import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCrowded } from '@/components/ui/app-size';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';
import { RADIUS, TOUCH_TARGET } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';

/** Lies over the chord cards, which no finger needs, so that nothing moves when it appears. */
export function ReplaceOffer(): ReactNode {
	const styles = useStyles();
	const { visit } = useServices().recorder;
	const isCrowded = useIsCrowded();
	return (
		<View style={styles.card}>
			<Text role="status" variant="titleSmall" maxFontSizeMultiplier={1.15}>
				This take plays over earlier notes.
			</Text>
			<View style={styles.buttons}>
				<Button
					kind="text"
					label="Keep both"
					style={styles.button}
					onPress={visit.keepEarlierNotes}
				/>
				<Button
					kind="neutral"
					label={isCrowded ? 'Replace them' : 'Replace the earlier notes'}
					style={[styles.button, styles.replace]}
					onPress={visit.replaceEarlierNotes}
				/>
			</View>
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	card: {
		position: 'absolute',
		inset: 0,
		paddingHorizontal: 8,
		borderRadius: RADIUS.large,
		alignItems: 'center',
		justifyContent: 'space-evenly',
		backgroundColor: colors.surfaceContainer,
	},
	buttons: { maxWidth: '100%', flexDirection: 'row', gap: 4 },
	button: { minHeight: TOUCH_TARGET, paddingHorizontal: 14, paddingVertical: 0 },
	replace: { flexShrink: 1 },
}));
