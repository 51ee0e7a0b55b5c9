import type { Fault, Meaning } from '../../theory/typing/reading';
import { plainSymbols, splitLines } from '../../theory/typing/typed-text';
import { looksOf } from './lines/chord-looks';
import { asWords } from './lines/sheet-line';

export function lineOf(text: string, line: number): string {
	return splitLines(text)[line - 1];
}

export function withLine(text: string, line: number, mended: string): string {
	return splitLines(text)
		.map((old, index) => (index === line - 1 ? mended : old))
		.join('\n');
}

/** A line with other text for the part at fault. Null where that part cannot be found as written. */
export function withPart(line: string, written: string, replacement: string): string | null {
	const spelled = [...written.replace(/\s/g, '')].map((mark) =>
		mark.replace(/[^\p{L}\d]/u, (sign) => `\\u{${sign.codePointAt(0)?.toString(16)}}`),
	);
	const part = new RegExp(`(^|[^\\p{L}\\d#])${spelled.join('[\\s,;]*')}(?![\\p{L}\\d#])`, 'gu');
	const found = [line, plainSymbols(line)].find((form) => form.search(part) >= 0);
	return found?.replace(part, (_, before: string) => before + replacement) ?? null;
}

/** The whole sheet as it would read with each thing that a fault may have meant. */
export function mendings(text: string, { line, written, meanings = [] }: Fault): Meaning[] {
	if (line === undefined || written === undefined) return [];
	const old = lineOf(text, line);
	const lines = meanings.map(({ label, text: part }) => ({
		label,
		text: withPart(old, written, part),
	}));
	const mayBeSung =
		meanings.length === 0 &&
		!old.includes('[') &&
		old.trim() !== text.trim() &&
		looksOf(written).some(({ style, isSure }) => !style && !isSure);
	if (mayBeSung) lines.push(asWords(old));
	return lines.flatMap(({ label, text: mended }) =>
		mended === null ? [] : { label, text: withLine(text, line, mended) },
	);
}
