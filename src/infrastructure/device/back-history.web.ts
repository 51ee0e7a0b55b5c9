/** Long enough for React to draw one step, and for a sheet that leads to another to open it. */
const SETTLE_MS = 50;

interface BackSteps {
	/** How many sheets and screens lie over the first screen. */
	count(): number;
	takeOne(): void;
}

const depthHere = (): number => history.state?.depth ?? 0;

/**
 * Keeps an entry in the browser's history for each step that Back can take, so only Back on the
 * first screen leaves the app. Forward is undone. Call the result when the steps have changed.
 */
export function mirrorInHistory(steps: BackSteps): () => void {
	let depth = depthHere();
	let deepestEntry = depth;
	let stepsOwed = 0;
	let isTravelling = false;
	// Browsers skip a page's entries once it adds one that no touch or key has led to.
	let mayAddEntries = false;
	let settling: ReturnType<typeof setTimeout> | undefined;

	function settle(): void {
		if (isTravelling) return;
		if (stepsOwed > 0) {
			stepsOwed -= 1;
			steps.takeOne();
			return update();
		}
		const wanted = Math.min(steps.count(), deepestEntry);
		if (wanted === depth) return;
		isTravelling = true;
		history.go(wanted - depth);
		depth = wanted;
	}

	function update(): void {
		while (mayAddEntries && !isTravelling && stepsOwed === 0 && depth < steps.count()) {
			deepestEntry = ++depth;
			history.pushState({ depth }, '');
		}
		clearTimeout(settling);
		settling = setTimeout(settle, SETTLE_MS);
	}

	window.addEventListener('popstate', () => {
		const pressesBack = depth - depthHere();
		if (pressesBack !== 0) mayAddEntries = false;
		stepsOwed += Math.max(0, pressesBack);
		depth = depthHere();
		isTravelling = false;
		update();
	});
	for (const type of ['pointerdown', 'keydown', 'click'])
		window.addEventListener(type, () => (mayAddEntries = true), true);
	update();
	return update;
}
