import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useBackPress } from '@/hooks/use-back-press';
import { SCRIM_OPACITY, useFadeIn } from '@/lib/theme/motion';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { Button } from './button';
import { ModalLayer } from './layers';
import type { OverlayProps } from './sheet-frame';
import { Text } from './text';

interface DialogProps extends OverlayProps {
	readonly title: string;
	readonly children: ReactNode;
}

/** A question in the middle of the screen. A stray tap outside does not dismiss it. */
export function Dialog({ open, onClose, title, children }: DialogProps): ReactNode {
	const styles = useStyles();
	const fadeIn = useFadeIn();
	useBackPress(open, onClose);
	if (!open) return null;
	return (
		<Portal>
			<ModalLayer open label={title} onClose={onClose}>
				<Animated.View style={[StyleSheet.absoluteFill, fadeIn]}>
					<View style={[StyleSheet.absoluteFill, styles.scrim]} />
					<KeyboardAvoidingView behavior="padding" style={styles.centre}>
						<View style={styles.card}>
							<Text role="heading" aria-level={2} variant="titleLarge">
								{title}
							</Text>
							{children}
						</View>
					</KeyboardAvoidingView>
				</Animated.View>
			</ModalLayer>
		</Portal>
	);
}

export interface DialogButtonsProps {
	readonly confirmLabel: string;
	readonly destructive?: boolean;
	readonly onConfirm: () => void;
	readonly onClose: () => void;
}

export function DialogButtons({
	confirmLabel,
	destructive,
	onConfirm,
	onClose,
}: DialogButtonsProps): ReactNode {
	return (
		<View style={useStyles().buttons}>
			<Button label="Cancel" kind="text" onPress={onClose} />
			<Button
				label={confirmLabel}
				kind={destructive ? 'danger' : 'filled'}
				onPress={onConfirm}
			/>
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	scrim: { backgroundColor: colors.scrim, opacity: SCRIM_OPACITY },
	centre: { flex: 1, paddingHorizontal: 24, alignItems: 'center', justifyContent: 'center' },
	card: {
		width: '100%',
		maxWidth: 400,
		padding: 24,
		gap: 16,
		borderRadius: RADIUS.extraLarge,
		backgroundColor: colors.surfaceContainerHigh,
	},
	buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
}));
