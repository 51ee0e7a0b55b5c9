/** A long calculation that pauses often, so that its caller can let the band play in between. */
export type Work<T = void> = Generator<void, T, void>;

/** Runs it through without a break. */
export function runToEnd<T>(work: Work<T>): T {
	for (;;) {
		const step = work.next();
		if (step.done) return step.value;
	}
}
