/** One entry a line, so that a diff shows which of them changed. */
export function listJson(entries: readonly object[]): string {
	return `[\n${entries.map((entry) => JSON.stringify(entry)).join(',\n')}\n]`;
}
