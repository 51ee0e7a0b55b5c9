import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FadeIn } from './fade-in';
import { useNotice } from '@/hooks/use-notice';
import { useServices } from '@/hooks/use-services';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { useSideMargin } from './app-size';
import { useDoubleTapGuard } from './double-tap-guard';
import { Text } from './text';
import { useToastClearance } from './toast-clearance';
import { Touchable } from './touchable';

const SHOWN_MS = 5000;
/** Clears a row of buttons at a screen's foot. */
const USUAL_LIFT = 82;
const GAP = 8;

/** Shows the current notice. Touches pass through it, so it never stands in the way of playing. */
export function Toast(): ReactNode {
	const styles = useStyles();
	const { bottom } = useSafeAreaInsets();
	const lift = Math.max(USUAL_LIFT, useToastClearance() + GAP);
	const side = useSideMargin() + GUTTER;
	const { notices } = useServices();
	const notice = useNotice();
	const { coverLastTap } = useDoubleTapGuard();

	useEffect(() => {
		if (!notice) return;
		AccessibilityInfo.announceForAccessibility(notice.message);
		if (notice.action) coverLastTap();
		const timer = setTimeout(notices.dismiss, SHOWN_MS);
		return () => clearTimeout(timer);
	}, [notice, notices, coverLastTap]);

	if (!notice) return null;
	const { message, action } = notice;
	return (
		<View style={[styles.place, { bottom: bottom + lift, left: side, right: side }]}>
			<View style={styles.message}>
				<FadeIn>
					<Text role="status" color="inverseOnSurface">
						{message}
					</Text>
				</FadeIn>
			</View>
			{action && (
				<Touchable
					style={styles.action}
					onPress={() => {
						notices.dismiss();
						action.run();
					}}
				>
					<Text variant="labelLarge" color="inversePrimary">
						{action.label}
					</Text>
				</Touchable>
			)}
		</View>
	);
}

const useStyles = themedStyles(({ colors, shadow }) => ({
	place: {
		position: 'absolute',
		flexDirection: 'row',
		borderRadius: RADIUS.medium,
		backgroundColor: colors.inverseSurface,
		boxShadow: shadow,
		pointerEvents: 'box-none',
	},
	message: { flex: 1, paddingHorizontal: GUTTER, paddingVertical: 14, pointerEvents: 'none' },
	action: { paddingHorizontal: GUTTER, justifyContent: 'center', borderRadius: RADIUS.medium },
}));
