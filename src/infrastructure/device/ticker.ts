const TICK_MS = 25;

/** Timers are held back after a touch and frames stop while hidden, so each covers for the other. */
export function startTicking(tick: () => void): () => void {
	const timer = setInterval(tick, TICK_MS);
	let frame = requestAnimationFrame(function onFrame() {
		frame = requestAnimationFrame(onFrame);
		tick();
	});
	return () => {
		clearInterval(timer);
		cancelAnimationFrame(frame);
	};
}
