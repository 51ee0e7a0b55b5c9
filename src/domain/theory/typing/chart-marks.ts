import { plainSymbols } from './typed-text';

const NUMBER_WORDS = ['two', 'three', 'four', 'five', 'six', 'seven', 'eight'];
const COUNT = `[1-9]\\d?|${NUMBER_WORDS.join('|')}`;
const TIMES_WORD = 'x|times|vezes|veces|volte|fois|mal|keer|razy|раза?|回|번|遍';
/** "x2", "(2x)", "[3 times]", "play twice", "(repeat)", "bis". */
const TIMES = new RegExp(
	`(^|[\\s|:)\\]]|(?=[([]))[([]?(?:(?:repeat|play) )?(?:[x*] ?(${COUNT})|(${COUNT}) ?(?:${TIMES_WORD})|twice|bis|repeat)[)\\]]?(?=$|[\\s|:\\]])`,
	'gi',
);

/** Quotes, arrows, bullets, and the signs for a push, a stab or a chord left to ring. */
const DECORATION =
	/(^|\W)['‘’]|['‘’](?!\w)|["“”`→⇒•·・、。*!?~〜↓↑<◇♦]|[-=]?>|(^|\s)\^|\p{Extended_Pictographic}|𝄐/gu;
/** A remark with one of these may name a chord or a length, so it is never passed over. */
const TELLING =
	'\\b(?:[A-H][b#]?m?|bars?|beats?)\\b|maj|min|dim|aug|sus|alt|bass|flat|sharp|measure|half|double';
/** "(let ring)", "(spoken)", "<- softly". */
const REMARK = new RegExp(
	`(?!^)\\((?![^)]*(?:${TELLING}))(?=[^)]*[a-z]{4})[A-Za-z .,!'-]{4,40}\\)|<-+ ?[a-z][a-z ]{3,}$`,
	'g',
);

/** Writes each way of saying how often something is played as " x2". */
export function plainTimes(text: string): string {
	return text.replace(TIMES, (_, before: string, led?: string, followed?: string) => {
		const count = (led ?? followed ?? '2').toLowerCase();
		return `${before} x${Number(count) || NUMBER_WORDS.indexOf(count) + 2}`;
	});
}

/** Takes a last "x2" off text that has `plainTimes`. */
export function splitTimes(text: string): { readonly text: string; readonly times: number } {
	const found = / x(\d+)$/.exec(text);
	return { text: text.slice(0, found?.index).trim(), times: Number(found?.[1] ?? 1) };
}

/** A line of chords without what only decorates it, and with one form of each mark that counts. */
export function plainMarks(line: string): string {
	return plainTimes(plainSymbols(line))
		.replace(/𝄎|[.•]\/[.•]/gu, '%')
		.replace(/\bno chord\b|\bn\. c\./gi, 'N.C.')
		.replace(/\[:|\{/g, '|:')
		.replace(/:\]|\}/g, ':|')
		.replace(/(-{2,}|\s\.{2,})(?=\s|$)|(-{4,}|\.{3,}|_{2,})(?=[A-H])/g, ' ')
		.replace(REMARK, ' ')
		.replace(DECORATION, '$1 ')
		.trimEnd();
}
