const FALLBACK_NAME = 'Song';
/** At four bytes a character, this stays under the 255 bytes that file systems allow. */
const MAX_CHARACTERS = 60;
const TYPED_EXTENSION = /\.(midi?|wav|txt|chordlark)$/i;
const ALLOWED = /\p{L}\p{M}*|[\p{Nd}\s_-]/gu;

/** Signs whose loss would change the meaning: "Blues in F#" is not "Blues in F". */
function spelledOut(text: string): string {
	return text
		.replace(/(?<![a-z])([a-g])[#♯＃]/gi, '$1 sharp ')
		.replace(/(?<![a-z])([a-g])♭/gi, '$1 flat ')
		.replace(/[&＆]/g, ' and ')
		.replace(/(\d)[./:](?=\d)/g, '$1-');
}

/** Keeps letters of any script, digits, spaces, "-" and "_": "../a:b" gives "ab.mid". */
export function fileName(typed: string, extension: string): string {
	const text = spelledOut(typed.trim().replace(TYPED_EXTENSION, '').normalize('NFC'));
	const words = (text.match(ALLOWED) ?? []).join('').replace(/\s+/g, ' ').trim();
	const name = Array.from(words).slice(0, MAX_CHARACTERS).join('').trim();
	return `${name || FALLBACK_NAME}.${extension}`;
}
