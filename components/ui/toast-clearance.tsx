import {
	createContext,
	use,
	useEffect,
	useId,
	useRef,
	useState,
	type PropsWithChildren,
	type ReactNode,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

/** The height of each set of controls that is on screen. */
const Heights = createContext<StoreApi<Record<string, number>> | null>(null);

/** A covered screen stays mounted, but its controls are no longer in a toast's way. */
export const IsScreenInFront = createContext(true);

export function ToastClearanceProvider({ children }: PropsWithChildren): ReactNode {
	const [heights] = useState(() => createStore<Record<string, number>>(() => ({})));
	return <Heights value={heights}>{children}</Heights>;
}

export function useToastClearance(): number {
	return useStore(use(Heights)!, (heights) => Math.max(0, ...Object.values(heights)));
}

/** Gives a way to report the height of controls that a toast must show above while they are there. */
export function useKeepClear(isThere = true): (height: number) => void {
	const heights = use(Heights)!;
	const id = useId();
	const measured = useRef(0);
	useEffect(() => {
		if (!isThere) return;
		heights.setState({ [id]: measured.current });
		return () => heights.setState({ [id]: 0 });
	}, [heights, id, isThere]);
	return (height) => {
		measured.current = height;
		if (isThere) heights.setState({ [id]: height });
	};
}

/** Controls at a screen's foot that are taller than a row of buttons. */
export function ClearOfToast(props: ViewProps): ReactNode {
	const keepClear = useKeepClear(use(IsScreenInFront));
	return <View onLayout={({ nativeEvent }) => keepClear(nativeEvent.layout.height)} {...props} />;
}
