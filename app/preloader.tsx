import { useEffect, useState, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { EditorDock } from '@/components/editor/editor-dock';
import { LoopStrip } from '@/components/editor/loop-strip';
import { TransportBar } from '@/components/editor/transport-bar';
import { Timeline } from '@/components/timeline/timeline';
import { Dialog } from '@/components/ui/dialog';
import { FadeIn } from '@/components/ui/fade-in';
import { SheetFrame } from '@/components/ui/sheet-frame';
import { useLibrary } from '@/hooks/use-library';
import { EditorScreen } from './screens/editor-screen';

/** Naming a component runs its module. Gestures and animation start up as the first one mounts. */
const STEPS: readonly (() => ReactNode)[] = [
	() => null,
	() => void FadeIn,
	() => <FadeIn />,
	() => (
		<GestureDetector gesture={Gesture.Tap()}>
			<FadeIn />
		</GestureDetector>
	),
	() => void Dialog,
	() => void [EditorScreen, Timeline, TransportBar, LoopStrip, EditorDock],
	() => void SheetFrame,
];

/**
 * Draws nothing. A module runs when it is first used, so this runs the heavy ones of the Editor and
 * the sheets while the user is still reading the Song List.
 */
export function Preloader(): ReactNode {
	const isListed = useLibrary(({ status }) => status === 'ready');
	const [step, setStep] = useState(0);
	useEffect(() => {
		if (!isListed || step === STEPS.length) return;
		// One step a frame, so that the list is painted first and touches get through.
		const frame = requestAnimationFrame(() => setStep(step + 1));
		return () => cancelAnimationFrame(frame);
	}, [isListed, step]);
	return STEPS.at(step)?.();
}
