import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLingering } from '@/hooks/use-lingering';
import { DURATION } from '@/lib/theme/motion';
import { GUTTER } from '@/lib/theme/shapes';
import { Frozen } from './frozen';
import { IconButton } from './icon-button';
import { TAP_SLOP } from './instant-touchable';
import { SheetFrame, type OverlayProps } from './sheet-frame';
import { Text } from './text';

export interface SheetProps extends OverlayProps {
	readonly title: string;
	readonly subtitle?: string;
	/** For rows that run from edge to edge; otherwise children get gutters and gaps. */
	readonly flush?: boolean;
	readonly children: ReactNode;
}

// A sideways drag belongs to a slider or a row of chips, not to the sheet.
const SLOP: [number, number] = [-TAP_SLOP, TAP_SLOP];

/** A titled sheet as tall as its content, which scrolls if it must. Mounted only while open. */
export function Sheet({ open, onClose, title, subtitle, flush, children }: SheetProps): ReactNode {
	const { bottom } = useSafeAreaInsets();
	if (!useLingering(open, DURATION.long)) return null;
	return (
		<Portal>
			<SheetFrame
				open={open}
				onClose={onClose}
				label={title}
				activeOffsetY={SLOP}
				failOffsetX={SLOP}
			>
				<Frozen when={!open}>
					<BottomSheetScrollView keyboardShouldPersistTaps="handled">
						<View style={styles.header}>
							<View style={styles.titles}>
								<Text
									role="heading"
									aria-level={2}
									variant="titleLarge"
									numberOfLines={2}
								>
									{title}
								</Text>
								{subtitle ? <Text color="onSurfaceVariant">{subtitle}</Text> : null}
							</View>
							<IconButton icon={X} label="Close" onPress={onClose} />
						</View>
						<View style={[!flush && styles.padded, { paddingBottom: bottom + GUTTER }]}>
							{children}
						</View>
					</BottomSheetScrollView>
				</Frozen>
			</SheetFrame>
		</Portal>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: 'row', paddingLeft: GUTTER, paddingRight: 8, paddingBottom: 8 },
	titles: { flex: 1, justifyContent: 'center' },
	padded: { paddingHorizontal: GUTTER, paddingTop: 4, gap: 16 },
});
