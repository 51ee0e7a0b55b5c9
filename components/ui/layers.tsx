import {
	createContext,
	use,
	useDeferredValue,
	useEffect,
	useId,
	useState,
	type PropsWithChildren,
	type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useLingering } from '@/hooks/timing/use-lingering';
import { DURATION } from '@/lib/theme/motion';
import { useDoubleTapGuard } from './double-tap-guard';
import { Layer } from './layer';

/** The ids of the open sheets and dialogs, the front one last. */
const OpenLayers = createContext<StoreApi<readonly string[]> | null>(null);

/** Holds the screens, and over them every `ModalLayer` that is sent through a `Portal`. */
export function LayerHost({ children }: PropsWithChildren): ReactNode {
	const [layers] = useState(() => createStore<readonly string[]>(() => []));
	const inReach = useDeferredValue(useStore(layers, (ids) => ids.length === 0));
	return (
		<OpenLayers value={layers}>
			<Portal.Host>
				<Layer inReach={inReach} style={styles.screens}>
					{children}
				</Layer>
			</Portal.Host>
		</OpenLayers>
	);
}

interface ModalLayerProps extends PropsWithChildren {
	readonly open: boolean;
	readonly label: string;
	readonly onClose: () => void;
}

/** A sheet's or a dialog's place over the app. While it is open, nothing behind it can be reached. */
export function ModalLayer({ open, label, onClose, children }: ModalLayerProps): ReactNode {
	const layers = use(OpenLayers)!;
	const id = useId();
	const covered = useStore(layers, (ids) => ids.slice(0, -1).includes(id));
	const { coverLastTap } = useDoubleTapGuard();
	// A change of reach restyles a whole layer, so what a closing sheet has done is drawn first.
	const takesTouches = useDeferredValue(open) || open;
	// A closed sheet stays where the window's foot was, and would show once the window grows.
	const isSeen = useLingering(open, DURATION.long);

	useEffect(() => {
		if (!open) return;
		coverLastTap();
		return coverLastTap;
	}, [open, coverLastTap]);

	useEffect(() => {
		if (!open) return;
		// Putting a screen out of reach restyles all of it, so that waits until the layer has come in.
		const timer = setTimeout(() => layers.setState((ids) => [...ids, id], true), DURATION.long);
		return () => {
			clearTimeout(timer);
			layers.setState((ids) => ids.filter((other) => other !== id), true);
		};
	}, [open, id, layers]);

	return (
		<Layer
			role="dialog"
			aria-label={label}
			aria-modal={open && !covered}
			aria-hidden={!open || undefined}
			inReach={takesTouches && !covered}
			onAccessibilityEscape={onClose}
			style={[
				StyleSheet.absoluteFill,
				styles.modal,
				!takesTouches && styles.closed,
				!isSeen && styles.unseen,
			]}
		>
			{children}
		</Layer>
	);
}

const styles = StyleSheet.create({
	screens: { flex: 1 },
	modal: { overflow: 'hidden' },
	closed: { pointerEvents: 'none' },
	unseen: { opacity: 0 },
});
