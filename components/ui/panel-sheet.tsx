import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useElapsed } from '@/hooks/timing/use-elapsed';
import { useIsPastFirstPaint } from '@/hooks/timing/use-is-past-first-paint';
import { useLingering } from '@/hooks/timing/use-lingering';
import { SET_ASIDE } from '@/lib/theme/browser-styles';
import { DURATION } from '@/lib/theme/motion';
import { useIsShortScreen } from './app-size';
import { SHEET_HANDLE_HEIGHT, SHEET_TOP_GAP, SheetFrame, type OverlayProps } from './sheet-frame';

interface PanelSheetProps extends OverlayProps {
	/** What a screen reader calls the sheet. */
	readonly label: string;
	/** How much of the screen behind stays in view. A small phone gives the sheet all of it. */
	readonly peek?: number;
	readonly children: ReactNode;
}

const FULL_HEIGHT = ['100%'];
/** On a tablet the song stays in view above the sheet. */
const MAX_HEIGHT = 860;
/** The content is laid out off screen once, ahead of its first opening. */
const FIRST_LAYOUT_MS = 500;

const PanelOpen = createContext(false);

/** Children ask this instead of taking a prop, so that opening does not render the sheet itself. */
export function useIsPanelOpen(): boolean {
	return use(PanelOpen);
}

/** A closed panel's content is first drawn in a render that gives way to touches and to the band. */
export function useIsPanelDrawn(): boolean {
	const open = useIsPanelOpen();
	return useIsPastFirstPaint() || open;
}

function Content({ topInset, children }: PropsWithChildren<{ topInset: number }>): ReactNode {
	const { bottom } = useSafeAreaInsets();
	const shown = useLingering(useIsPanelOpen(), DURATION.long);
	const laidOut = useElapsed(FIRST_LAYOUT_MS);
	return (
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={topInset + SHEET_HANDLE_HEIGHT}
			style={[styles.fill, laidOut && !shown && SET_ASIDE]}
		>
			<View style={[styles.fill, { marginBottom: bottom }]}>{children}</View>
		</KeyboardAvoidingView>
	);
}

/**
 * A tall sheet whose children fill it, with their own header, footer and plain scrolling lists.
 * It stays mounted while closed, so that it opens at once, and it clears the keyboard.
 */
export function PanelSheet({
	open,
	onClose,
	label,
	peek = SHEET_TOP_GAP,
	children,
}: PanelSheetProps): ReactNode {
	const { top } = useSafeAreaInsets();
	const spare = useWindowDimensions().height - MAX_HEIGHT;
	const topInset = Math.max(spare, top + (useIsShortScreen() ? SHEET_TOP_GAP : peek));
	const [firstIndex] = useState(open ? 0 : -1);
	return (
		<Portal>
			<PanelOpen value={open}>
				<SheetFrame
					open={open}
					onClose={onClose}
					label={label}
					index={firstIndex}
					topInset={topInset}
					snapPoints={FULL_HEIGHT}
					enableDynamicSizing={false}
					enableContentPanningGesture={false}
				>
					<Content topInset={topInset}>{children}</Content>
				</SheetFrame>
			</PanelOpen>
		</Portal>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
