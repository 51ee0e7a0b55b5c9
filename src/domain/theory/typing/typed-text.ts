const MAX_QUOTED_LENGTH = 24;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** Chords typed on a Russian keyboard look the same, but are other characters. */
const CYRILLIC_NOTE = /[АВСЕН](?![\u0400-\u04ff])/g;

export function splitLines(text: string): string[] {
	return text.split(LINE_BREAK);
}

/** Swaps the look-alikes that keyboards and web pages produce for one plain form of each. */
export function plainSymbols(text: string): string {
	return text
		.replace(/[º˚]/g, '°')
		.normalize('NFKC')
		.replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufe0e\ufe0f\ufeff]/g, '')
		.replace(CYRILLIC_NOTE, (letter) => 'ABCEH'['АВСЕН'.indexOf(letter)])
		.replace(/♭/g, 'b')
		.replace(/♯/g, '#')
		.replace(/𝄫/gu, 'bb')
		.replace(/𝄪/gu, '##')
		.replace(/[∆△▵]/g, 'Δ')
		.replace(/[Ø∅⌀]/g, 'ø')
		.replace(/[\u2010-\u2015\u2212\u2500]/g, '-')
		.replace(/[⁄∕]/g, '/')
		.replace(/[¦‖│┃∣]/g, '|')
		.replace(/𝄆/gu, '|:')
		.replace(/𝄇/gu, ':|')
		.replace(/[×✕]/g, 'x');
}

/** A user's words for a message, cut short where they would fill the screen. */
export function quoted(text: string): string {
	const letters = Array.from(
		text
			.trim()
			.replace(/\s+/g, ' ')
			.slice(0, MAX_QUOTED_LENGTH * 2 + 1),
	);
	const ending = letters.length > MAX_QUOTED_LENGTH ? '…' : '';
	return `“${letters.slice(0, MAX_QUOTED_LENGTH).join('')}${ending}”`;
}
