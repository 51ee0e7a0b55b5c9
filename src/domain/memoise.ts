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

/** For inputs without end, such as typed text: it forgets all its answers once it holds `most`. */
export function memoiseUpTo<Input, Output>(
	most: number,
	compute: (input: Input) => Output,
): (input: Input) => Output {
	const answers = new Map<Input, Output>();
	return (input) => {
		if (answers.size >= most) answers.clear();
		if (!answers.has(input)) answers.set(input, compute(input));
		return answers.get(input) as Output;
	};
}

/** Keeps each answer for as long as the object that it is about lives. */
export function memoiseWeakly<Input extends object, Output>(
	compute: (input: Input) => Output,
): (input: Input) => Output {
	const answers = new WeakMap<Input, Output>();
	return (input) => {
		if (!answers.has(input)) answers.set(input, compute(input));
		return answers.get(input) as Output;
	};
}
