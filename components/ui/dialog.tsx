import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { FadeIn } from './fade-in';
import { useBackPress } from '@/hooks/use-back-press';
import { themedStyles } from '@/lib/theme/theme';
import { Button } from './button';
import { ModalLayer } from './layers';
import type { OverlayProps } from './sheet-frame';
import { StopButton } from './stop-button';
import { Text } from './text';

interface DialogProps extends OverlayProps {
	readonly title: string;
	readonly children: ReactNode;
}

/** A question in the middle of the screen. A stray tap outside does not dismiss it. */
export function Dialog({ open, onClose, title, children }: DialogProps): ReactNode {
	const styles = useStyles();
	useBackPress(open, onClose);
	if (!open) return null;
	return (
		<Portal>
			<ModalLayer open label={title} onClose={onClose}>
				<FadeIn style={StyleSheet.absoluteFill}>
					<KeyboardAvoidingView behavior="padding" style={styles.fill}>
						<View style={styles.fill}>
							<PaperDialog
								visible
								dismissable={false}
								dismissableBackButton
								onDismiss={onClose}
								style={styles.card}
							>
								<View style={styles.content}>
									<View style={styles.titleLine}>
										<Text
											role="heading"
											aria-level={2}
											variant="titleLarge"
											style={styles.title}
										>
											{title}
										</Text>
										<StopButton />
									</View>
									{children}
								</View>
							</PaperDialog>
						</View>
					</KeyboardAvoidingView>
				</FadeIn>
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
	fill: { flex: 1 },
	card: {
		width: '88%',
		maxWidth: 400,
		marginHorizontal: 0,
		alignSelf: 'center',
		backgroundColor: colors.surfaceContainerHigh,
	},
	content: { margin: 24, gap: 16 },
	titleLine: { flexDirection: 'row', marginVertical: -8, marginRight: -8 },
	title: { flex: 1, paddingVertical: 8 },
	buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
}));
