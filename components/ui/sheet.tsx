import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLingering } from '@/hooks/timing/use-lingering';
import { DURATION } from '@/lib/theme/motion';
import { GUTTER } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { Frozen } from './frozen';
import { SHEET_HANDLE_HEIGHT, SheetFrame, type OverlayProps } from './sheet-frame';
import { SheetHeader, type SheetHeaderProps } from './sheet-header';
import { useKeepClear } from './toast-clearance';
import { TAP_SLOP } from './touchable';

export interface SheetProps extends OverlayProps, SheetHeaderProps {
	/** For rows that run from edge to edge; otherwise children get gutters and gaps. */
	readonly flush?: boolean;
	readonly children: ReactNode;
}

// A sideways drag belongs to a slider or a row of chips, not to the sheet.
const SLOP: [number, number] = [-TAP_SLOP, TAP_SLOP];
/** What a toast needs above a sheet, given that it may lie over the handle. */
const TOAST_ROOM = 52;

/** A titled sheet as tall as its content, which scrolls if it must. Mounted only while open. */
export function Sheet({ open, flush, children, ...header }: SheetProps): ReactNode {
	const styles = useStyles();
	const { top, bottom } = useSafeAreaInsets();
	const tallestUnderToast = useWindowDimensions().height - top - TOAST_ROOM;
	const keepClear = useKeepClear(open);
	const [hidesRows, setHidesRows] = useState(false);

	function measure(_width: number, contentHeight: number): void {
		const height = contentHeight + SHEET_HANDLE_HEIGHT;
		setHidesRows(Boolean(flush) && height - GUTTER > tallestUnderToast);
		if (height < tallestUnderToast - SHEET_HANDLE_HEIGHT) keepClear(height - bottom);
		else keepClear(flush ? tallestUnderToast - SHEET_HANDLE_HEIGHT - bottom : 0);
	}

	if (!useLingering(open, DURATION.long)) return null;
	return (
		<Portal>
			<SheetFrame
				open={open}
				onClose={header.onClose}
				label={header.title}
				// Rows scroll, so a sheet of them leaves room for the toast that one may bring.
				maxDynamicContentSize={flush ? tallestUnderToast : undefined}
				activeOffsetY={SLOP}
				failOffsetX={SLOP}
			>
				<Frozen when={!open}>
					<BottomSheetScrollView
						keyboardShouldPersistTaps="handled"
						stickyHeaderIndices={[0]}
						onContentSizeChange={measure}
						onScroll={({ nativeEvent }) =>
							nativeEvent.contentOffset.y > 0 && setHidesRows(false)
						}
					>
						<View style={styles.header}>
							<SheetHeader {...header} />
						</View>
						<View style={[!flush && styles.padded, { paddingBottom: bottom + GUTTER }]}>
							{children}
						</View>
					</BottomSheetScrollView>
					<View style={[styles.homeBar, hidesRows && styles.fade, { height: bottom }]} />
				</Frozen>
			</SheetFrame>
		</Portal>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	header: { backgroundColor: colors.surfaceContainer },
	padded: { paddingHorizontal: GUTTER, paddingTop: 4, gap: 16 },
	// A sheet that happens to end between two rows would otherwise look complete.
	fade: { boxShadow: `0 0 28px 28px ${colors.surfaceContainer}` },
	homeBar: {
		position: 'absolute',
		bottom: 0,
		width: '100%',
		backgroundColor: colors.surfaceContainer,
	},
}));
