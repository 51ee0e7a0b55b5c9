import type { BackButton } from './back-button';
import { mirrorInHistory } from './back-history.web';

interface Taker {
	readonly listener: () => void;
	readonly takesEscape: boolean;
}

export function createBackButton(): BackButton {
	let takers: readonly Taker[] = [];
	const updateHistory = mirrorInHistory({
		count: () => takers.length,
		takeOne: () => takers.at(-1)?.listener(),
	});
	document.addEventListener('keyup', ({ key }) => {
		const newest = takers.at(-1);
		if (key === 'Escape' && newest?.takesEscape) newest.listener();
	});

	function take(taker: Taker): () => void {
		takers = [...takers, taker];
		updateHistory();
		return () => {
			takers = takers.filter((other) => other !== taker);
			updateHistory();
		};
	}

	return {
		takeBackPress: (listener) => take({ listener, takesEscape: true }),
		takeBrowserBack: (listener) => take({ listener, takesEscape: false }),
	};
}
