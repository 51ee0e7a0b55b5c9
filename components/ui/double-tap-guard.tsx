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

interface Tap {
	readonly pageX: number;
	readonly pageY: number;
	readonly at: number;
}

interface Guard {
	readonly covered: StoreApi<Tap | null>;
	noteTap(event: GestureResponderEvent): false;
	coverLastTap(): void;
}

const DOUBLE_TAP_MS = 300;
/** A change that comes later than this after a tap was not its doing. */
const CAUSE_MS = 1000;
const REACH = 24;

const CoverLastTap = createContext(() => {});

function createGuard(): Guard {
	const covered = createStore<Tap | null>(() => null);
	let last: Tap | null = null;
	return {
		covered,
		noteTap: ({ nativeEvent: { pageX, pageY } }) => {
			last = { pageX, pageY, at: Date.now() };
			return false;
		},
		coverLastTap: () => {
			if (last && Date.now() - last.at < CAUSE_MS) covered.setState(last, true);
			last = null;
		},
	};
}

function Cover({ covered }: Pick<Guard, 'covered'>): ReactNode {
	const tap = useStore(covered);
	useEffect(() => {
		if (!tap) return;
		const timer = setTimeout(() => covered.setState(null, true), DOUBLE_TAP_MS);
		return () => clearTimeout(timer);
	}, [tap, covered]);
	return (
		tap && (
			<View
				collapsable={false}
				style={[styles.cover, { left: tap.pageX - REACH, top: tap.pageY - REACH }]}
			/>
		)
	);
}

/**
 * Fills the window. When a tap changes what lies under the finger, the second tap of a double tap
 * would press something that the user has not seen, so that spot alone is covered for a moment.
 */
export function DoubleTapGuard({
	style,
	children,
}: PropsWithChildren<Pick<ViewProps, 'style'>>): ReactNode {
	const [{ covered, noteTap, coverLastTap }] = useState(createGuard);
	return (
		<View style={style} onStartShouldSetResponderCapture={noteTap}>
			<CoverLastTap value={coverLastTap}>{children}</CoverLastTap>
			<Cover covered={covered} />
		</View>
	);
}

/** Call it as a screen, a sheet or a dialog comes or goes. */
export function useCoverLastTap(): () => void {
	return use(CoverLastTap);
}

const styles = StyleSheet.create({
	cover: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, userSelect: 'none' },
});
