/** Long enough for React to draw one step before the next is taken. */
const STEP_MS = 50;

interface BackSteps {
	/** How many sheets and screens lie over the first screen. */
	count(): number;
	takeOne(): void;
}

const depthHere = (): number => history.state?.depth ?? 0;

/**
 * Keeps an entry in the browser's history for each step that Back can take, so only Back on the
 * first screen leaves the app. Spare entries stay for the next sheet, since going back over them
 * would cancel a reload. Call the result when the steps have changed.
 */
export function mirrorInHistory(steps: BackSteps): () => void {
	let depth = depthHere();
	let deepestEntry = depth;
	let stepsOwed = 0;
	// Browsers skip a page's entries once it adds one that no touch or key has led to.
	let mayAddEntries = false;
	let nextStep: ReturnType<typeof setTimeout> | undefined;

	function settle(): void {
		if (stepsOwed > 0) {
			stepsOwed -= 1;
			steps.takeOne();
			return update();
		}
		// A Back that closed nothing, but asked a question, gives its entry back.
		const missing = Math.min(steps.count(), deepestEntry) - depth;
		if (missing > 0) history.go(missing);
	}

	function update(): void {
		while (mayAddEntries && stepsOwed === 0 && depth < steps.count()) {
			deepestEntry = ++depth;
			history.pushState({ depth }, '');
		}
		clearTimeout(nextStep);
		nextStep = setTimeout(settle, STEP_MS);
	}

	window.addEventListener('popstate', () => {
		const presses = depth - depthHere();
		depth = depthHere();
		if (presses <= 0) return;
		// On the first screen, Back goes on over the spare entries, and then out of the app.
		if (steps.count() === 0) return history.go(-Math.max(1, depth));
		mayAddEntries = false;
		stepsOwed += presses;
		update();
	});
	for (const type of ['pointerdown', 'keydown', 'click'])
		window.addEventListener(type, () => (mayAddEntries = true), true);
	return update;
}
