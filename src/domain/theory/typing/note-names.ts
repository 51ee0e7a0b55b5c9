const SYLLABLES = ['la', 'si', 'do', 're', 'mi', 'fa', 'sol'];
const LETTERS = 'abcdefg';

/** Fadd9, Faug and Falt only start like Fa. */
export const SOLFEGE_NOTE = '(?:d[oó](?!n)|r[eé]|mi|f[aá](?!dd|ug|lt)|sol|l[aá]|si)';
/** Asus4 and Esus2 only start like As and Es. */
export const GERMAN_NOTE = '(?:[a-h]is|[bcdfg]es|[ae]s(?!us)|h)';

const SOLFEGE = new RegExp(`(^|/)(${SOLFEGE_NOTE})`, 'gi');
const GERMAN = new RegExp(`(^|/)(${GERMAN_NOTE})`, 'gi');

/** "Do7" is also D, with an o for diminished. */
export function mayBeDo(word: string): boolean {
	return /^do7?(\/[a-g][b#]?)?$/i.test(word);
}

export function isSolfegeWord(word: string): boolean {
	return word.search(SOLFEGE) === 0 && !mayBeDo(word);
}

export function isGermanWord(word: string): boolean {
	return word.search(GERMAN) >= 0;
}

/** "Sol7/Si" is "G7/B". A small first letter stays small, since it may mean minor. */
export function fromSolfege(word: string): string {
	return word.replace(SOLFEGE, (_, before: string, name: string) => {
		const syllable = name.toLowerCase().normalize('NFD').replace(/\W/g, '');
		return before + inCaseOf(name, LETTERS[SYLLABLES.indexOf(syllable)]);
	});
}

/** "Fis7" is "F#7", "H" is "B" and "La menor" is "Lam". What a plain B means is left to the caller. */
export function inEnglish(word: string): string {
	return word
		.replace(GERMAN, (_, before: string, name: string) => {
			const letter = /^h/i.test(name) ? inCaseOf(name, 'b') : name[0];
			if (name.length === 1) return before + letter;
			return before + letter + (/is$/i.test(name) ? '#' : 'b');
		})
		.replace(/ ?b[eé]mol/i, 'b')
		.replace(/[ -]?(dur|mayor|maior|majeur|maggiore)/i, 'maj')
		.replace(/[ -]?(moll?|menor|mineur|minore)/i, 'm');
}

function inCaseOf(name: string, letter: string): string {
	return /^[A-Z]/.test(name) ? letter.toUpperCase() : letter;
}
