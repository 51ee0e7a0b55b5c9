export type JsonObject = Readonly<Record<string, unknown>>;

/** Anything but a JSON object reads as an empty one, which each format then judges for itself. */
export function parseObject(json: string | null): JsonObject {
	try {
		const value: unknown = JSON.parse(json ?? '{}');
		return typeof value === 'object' && value !== null && !Array.isArray(value)
			? (value as JsonObject)
			: {};
	} catch {
		return {};
	}
}
