import BottomSheet, {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	type BottomSheetBackgroundProps,
	type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { useBackPress } from '@/hooks/use-back-press';
import { OFTEN_MOVED } from '@/lib/theme/browser-styles';
import { CURVE, DURATION, SCRIM_OPACITY } from '@/lib/theme/motion';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { useSideMargin } from './app-size';
import { ModalLayer } from './layers';

export const SHEET_HANDLE_HEIGHT = 20;
/** Between the status bar and the tallest sheet. */
export const SHEET_TOP_GAP = 8;

const CLOSED = -1;
/** A sheet that has not moved down for this many frames has no earlier closing still to come. */
const SURE_FRAMES = 6;

// Reanimated skips these when the system asks for reduced motion.
const ENTER = { duration: DURATION.long, easing: Easing.bezier(...CURVE.enter) };
const EXIT = { duration: DURATION.medium, easing: Easing.bezier(...CURVE.exit) };

export interface OverlayProps {
	readonly open: boolean;
	readonly onClose: () => void;
}

interface SheetFrameProps extends OverlayProps, Omit<BottomSheetProps, 'onClose'> {
	readonly label: string;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
	return (
		<BottomSheetBackdrop
			{...props}
			style={[props.style, OFTEN_MOVED]}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			opacity={SCRIM_OPACITY}
			accessibilityLabel="Close sheet"
			accessibilityHint="Returns to the screen behind"
		/>
	);
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
	return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.handle}>
			<View style={styles.grip} />
		</View>
	);
}

/** What every sheet shares: its look, its motion and the ways of closing it. */
export function SheetFrame({ open, onClose, label, ...props }: SheetFrameProps): ReactNode {
	const sheet = useRef<BottomSheet>(null);
	const position = useSharedValue(CLOSED);
	const { top } = useSafeAreaInsets();
	const marginHorizontal = useSideMargin();
	const steadyFrames = useRef(0);

	// A sheet reports its closing late: by then `onClose` may belong to the next sheet, or this one
	// may have been opened again.
	const dismiss = useLatestCallback(
		() => open && steadyFrames.current >= SURE_FRAMES && onClose(),
	);

	useBackPress(open, onClose);
	useEffect(() => {
		if (!open) return sheet.current?.close(EXIT);
		let frame = 0;
		// A sheet ignores this before its layout and as it starts to close, so it is asked until it obeys.
		function raise(last: number): void {
			const now = position.get();
			steadyFrames.current = now > CLOSED && now >= last ? steadyFrames.current + 1 : 0;
			sheet.current?.snapToIndex(0);
			if (steadyFrames.current < SURE_FRAMES) frame = requestAnimationFrame(() => raise(now));
		}
		raise(CLOSED);
		return () => {
			cancelAnimationFrame(frame);
			steadyFrames.current = 0;
		};
	}, [open, position]);
	// A layout effect ends before a dialog that the sheet leads to can take the keyboard.
	useLayoutEffect(() => {
		if (!open) return;
		Keyboard.dismiss();
		return () => Keyboard.dismiss();
	}, [open]);

	return (
		<ModalLayer open={open} label={label} onClose={onClose}>
			<BottomSheet
				ref={sheet}
				accessible={false}
				accessibilityRole={null}
				accessibilityLabel={null}
				topInset={top + SHEET_TOP_GAP}
				style={{ ...OFTEN_MOVED, marginHorizontal }}
				animatedIndex={position}
				animationConfigs={ENTER}
				enablePanDownToClose
				enableOverDrag={false}
				overDragResistanceFactor={0}
				backdropComponent={Backdrop}
				backgroundComponent={Background}
				handleComponent={Handle}
				onAnimate={(_from, to) => to === CLOSED && dismiss()}
				onClose={dismiss}
				{...props}
			/>
		</ModalLayer>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	background: {
		backgroundColor: colors.surfaceContainer,
		borderTopLeftRadius: RADIUS.extraLarge,
		borderTopRightRadius: RADIUS.extraLarge,
	},
	handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
	grip: {
		width: 36,
		height: 4,
		borderRadius: RADIUS.full,
		backgroundColor: colors.outlineVariant,
	},
}));
