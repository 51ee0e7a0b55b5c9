/** Gives each browser tab its own way into one storage. A frozen tab hears of no other's writes. */
export function createBrowserTabs(storage) {
	const tabs = [];
	return function newTab() {
		const listeners = [];
		const announced = (write) => async (key, json) => {
			const outcome = await write(key, json);
			if (outcome === 'written')
				for (const other of tabs)
					if (other !== tab && !other.frozen) setTimeout(other.tell, 0, key);
			return outcome;
		};
		const tab = {
			...storage,
			frozen: false,
			tell: (key) => listeners.forEach((listener) => listener(key)),
			setItem: announced(storage.setItem),
			removeItem: announced(storage.removeItem),
			onOutsideChange: (listener) => void listeners.push(listener),
		};
		tabs.push(tab);
		return tab;
	};
}
