import { useEffect } from 'react';
import { TAP_SLOP } from '@/components/ui/touchable';

const OVERFLOWS = {
	overflowX: (element: Element) => element.scrollWidth > element.clientWidth,
	overflowY: (element: Element) => element.scrollHeight > element.clientHeight,
};

function listAround(element: Element | null, axis: keyof typeof OVERFLOWS): Element | null {
	if (!element) return null;
	const scrolls = getComputedStyle(element)[axis] === 'auto' && OVERFLOWS[axis](element);
	return scrolls ? element : listAround(element.parentElement, axis);
}

/** The wheel belongs to an upright list, where there is one. */
function turn({ target, deltaX, deltaY, ctrlKey }: WheelEvent): void {
	if (deltaX !== 0 || ctrlKey || listAround(target as Element, 'overflowY')) return;
	const list = listAround(target as Element, 'overflowX');
	if (list) list.scrollLeft += deltaY;
}

function grab({ target, pointerType, button, clientX: fromX }: PointerEvent): void {
	if (pointerType !== 'mouse' || button !== 0) return;
	// What a finger cannot scroll by, such as a note, is there to be dragged.
	if (getComputedStyle(target as Element).touchAction === 'none') return;
	// A press on the list itself is on its scroll bar.
	const list = listAround((target as Element).parentElement, 'overflowX');
	if (!list) return;
	const fromOffset = list.scrollLeft;
	const held = new AbortController();
	let dragging = false;
	const drag = ({ clientX }: PointerEvent): void => {
		dragging ||= Math.abs(clientX - fromX) > TAP_SLOP;
		if (dragging) list.scrollLeft = fromOffset + fromX - clientX;
	};
	const { signal } = held;
	document.addEventListener('pointermove', drag, { signal });
	document.addEventListener('pointerup', () => held.abort(), { signal });
	document.addEventListener('pointercancel', () => held.abort(), { signal });
}

/** A plain mouse cannot scroll sideways, so dragging and the wheel do it, in every such list. */
export function useMouseScrolling(): void {
	useEffect(() => {
		const mounted = new AbortController();
		const options = { signal: mounted.signal, capture: true, passive: true };
		document.addEventListener('wheel', turn, options);
		document.addEventListener('pointerdown', grab, options);
		return () => mounted.abort();
	}, []);
}
