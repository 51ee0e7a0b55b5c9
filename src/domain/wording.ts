/** `counted(1, 'bar')` is "1 bar"; `counted(8, 'bar')` is "8 bars". */
export function counted(count: number, noun: string): string {
	return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function capitalised(text: string): string {
	return text.charAt(0).toUpperCase() + text.slice(1);
}
