/** Keeps every answer of a pure function, so use it only where the possible inputs are few. */
export function memoise<Input, Output>(
	compute: (input: Input) => Output,
	identify: (input: Input) => unknown = (input) => input,
): (input: Input) => Output {
	const answers = new Map<unknown, Output>();
	return (input) => {
		const id = identify(input);
		if (!answers.has(id)) answers.set(id, compute(input));
		return answers.get(id) as Output;
	};
}
