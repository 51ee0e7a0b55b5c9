const FALLBACK_NAME = 'Song';
/** At four bytes a character, this stays under the 255 bytes that file systems allow. */
const MAX_CHARACTERS = 60;
const TYPED_EXTENSION = /\.midi?$/i;
const ALLOWED = /\p{L}\p{M}*|[\p{Nd}\s_-]/gu;

/** Keeps letters of any script, digits, spaces, "-" and "_": "../a:b" gives "ab.mid". */
export function midiFileName(typed: string): string {
	const allowed = typed.trim().replace(TYPED_EXTENSION, '').normalize('NFC').match(ALLOWED) ?? [];
	const words = allowed.join('').replace(/\s+/g, ' ').trim();
	const name = Array.from(words).slice(0, MAX_CHARACTERS).join('').trim();
	return `${name || FALLBACK_NAME}.mid`;
}
