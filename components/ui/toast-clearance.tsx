import {
	createContext,
	use,
	useEffect,
	useId,
	useState,
	type PropsWithChildren,
	type ReactNode,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

/** The height of each set of controls that is on screen. */
const Heights = createContext<StoreApi<Record<string, number>> | null>(null);

export function ToastClearanceProvider({ children }: PropsWithChildren): ReactNode {
	const [heights] = useState(() => createStore<Record<string, number>>(() => ({})));
	return <Heights value={heights}>{children}</Heights>;
}

export function useToastClearance(): number {
	return useStore(use(Heights)!, (heights) => Math.max(0, ...Object.values(heights)));
}

/** Controls at a screen's foot that are taller than a row of buttons. A toast shows above them. */
export function ClearOfToast(props: ViewProps): ReactNode {
	const heights = use(Heights)!;
	const id = useId();
	useEffect(() => () => heights.setState({ [id]: 0 }), [heights, id]);
	return (
		<View
			onLayout={({ nativeEvent }) => heights.setState({ [id]: nativeEvent.layout.height })}
			{...props}
		/>
	);
}
