import {
	createContext,
	use,
	useEffect,
	useState,
	type PropsWithChildren,
	type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { UNSEEN_GROUND } from '@/lib/theme/colors';

/** A place in the window. */
export interface TouchPoint {
	readonly pageX: number;
	readonly pageY: number;
}

interface Guard {
	readonly covered: StoreApi<TouchPoint | null>;
	readonly noteTap: (event: GestureResponderEvent) => false;
	readonly cover: (spot: TouchPoint) => void;
	/** Call it as a screen, a sheet, a dialog or a toast comes or goes, whatever brought that about. */
	readonly coverLastTap: () => void;
	readonly isCovered: (spot: TouchPoint) => boolean;
}

const DOUBLE_TAP_MS = 350;
/** A change that comes later than this after a tap was not its doing. */
const CAUSE_MS = 1000;
const REACH = 24;

const GuardContext = createContext<Guard | null>(null);

function createGuard(): Guard {
	const covered = createStore<TouchPoint | null>(() => null);
	const cover = ({ pageX, pageY }: TouchPoint): void => covered.setState({ pageX, pageY }, true);
	let last: (TouchPoint & { readonly at: number }) | null = null;
	return {
		covered,
		cover,
		noteTap: ({ nativeEvent: { pageX, pageY } }) => {
			last = { pageX, pageY, at: Date.now() };
			return false;
		},
		coverLastTap: () => {
			if (last && Date.now() - last.at < CAUSE_MS) cover(last);
			last = null;
		},
		isCovered: ({ pageX, pageY }) => {
			const spot = covered.getState();
			if (!spot) return false;
			return Math.max(Math.abs(pageX - spot.pageX), Math.abs(pageY - spot.pageY)) < REACH;
		},
	};
}

function Cover({ covered }: Pick<Guard, 'covered'>): ReactNode {
	const spot = useStore(covered);
	useEffect(() => {
		if (!spot) return;
		const timer = setTimeout(() => covered.setState(null, true), DOUBLE_TAP_MS);
		return () => clearTimeout(timer);
	}, [spot, covered]);
	return (
		spot && (
			<View style={[styles.cover, { left: spot.pageX - REACH, top: spot.pageY - REACH }]} />
		)
	);
}

/**
 * Fills the window. The second tap of a double tap would act twice, or press something that the
 * user has not yet seen, so after a tap that spot alone is covered for a moment.
 */
export function DoubleTapGuard({
	style,
	children,
}: PropsWithChildren<Pick<ViewProps, 'style'>>): ReactNode {
	const [guard] = useState(createGuard);
	return (
		<View style={[styles.window, style]} onStartShouldSetResponderCapture={guard.noteTap}>
			<GuardContext value={guard}>{children}</GuardContext>
			<Cover covered={guard.covered} />
		</View>
	);
}

export function useDoubleTapGuard(): Guard {
	return use(GuardContext)!;
}

const styles = StyleSheet.create({
	window: { overflow: 'hidden' },
	cover: {
		position: 'absolute',
		width: 2 * REACH,
		height: 2 * REACH,
		// Android's gestures, a sheet's backdrop among them, look through a view with no ground.
		backgroundColor: UNSEEN_GROUND,
		userSelect: 'none',
	},
});
