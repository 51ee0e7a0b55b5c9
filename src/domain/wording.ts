/** `counted(1, 'bar')` is "1 bar"; `counted(8, 'bar')` is "8 bars". */
export function counted(count: number, noun: string): string {
	return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function capitalised(text: string): string {
	return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Verse, Chorus and Bridge" */
export function listed(items: readonly string[]): string {
	return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

/** Rounded down, so that "100%" means done. */
export function percentage(share: number): string {
	return `${Math.floor(share * 100)}%`;
}
