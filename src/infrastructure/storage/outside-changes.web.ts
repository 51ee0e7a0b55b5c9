export function onOutsideChange(listener: (key: string | null) => void): void {
	window.addEventListener('storage', ({ key }) => listener(key));
	// A page that comes back from the browser's history has heard nothing meanwhile.
	window.addEventListener('pageshow', ({ persisted }) => persisted && listener(null));
}
