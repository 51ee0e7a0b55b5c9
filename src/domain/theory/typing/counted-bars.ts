import { range } from '../../numbers';
import { success } from '../../result';
import type { TimeSig } from '../meter';
import { HOLD } from './chart-words';
import { fault, type Attempt } from './reading';

/** A word, and how many of the time signature's beats it lasts. */
type Counted = readonly [word: string, counts: number];

/** "C (4)" or "C (2 bars)". No chord lasts 5, 7 or 9, which are notes. */
const BRACKETED_COUNT = /( ?)\(([1-468])(?: ?(bar|measure|beat)s?)?\)$/i;

function countsInBar(timeSig: TimeSig): number {
	return parseInt(timeSig, 10);
}

/** Null unless the words fill whole bars, with none that starts inside a bar running out of it. */
function fillBars(counted: readonly Counted[], timeSig: TimeSig): string[][] | null {
	const size = countsInBar(timeSig);
	const slots: string[] = [];
	for (const [word, counts] of counted) {
		const used = slots.length % size;
		if (used > 0 && used + counts > size) return null;
		slots.push(...range(0, counts).map((slot) => (slot === 0 ? word : HOLD)));
	}
	if (slots.length % size > 0) return null;
	return range(0, slots.length / size).map((bar) => slots.slice(bar * size, (bar + 1) * size));
}

/** Bars from a line with a slash for each beat and no bar lines: "C / / / G / Am /". */
export function slashedBars(words: readonly string[], timeSig: TimeSig): string[][] | null {
	if (words[0] === HOLD) return null;
	const size = countsInBar(timeSig);
	const chords: [word: string, slashes: number][] = [];
	for (const word of words) {
		if (word === HOLD) chords[chords.length - 1][1] += 1;
		else chords.push([word, 0]);
	}
	// Some write a slash for every beat ("C ////"), and most let the chord stand for the first.
	const own = chords.some(([, slashes]) => slashes === size) ? 0 : 1;
	const withBareChordsOf = (bare: number): string[][] | null =>
		fillBars(
			chords.map(([word, slashes]) => [word, slashes === 0 ? bare : slashes + own]),
			timeSig,
		);
	return withBareChordsOf(size) ?? withBareChordsOf(1);
}

/** Bars from lengths in brackets: "C (4) Am (2) F (2)". Null where the brackets can only hold notes. */
export function bracketedBars(
	words: readonly string[],
	timeSig: TimeSig,
): Attempt<string[][]> | null {
	const size = countsInBar(timeSig);
	const found = words.map((word) => BRACKETED_COUNT.exec(word));
	const numbered = found.filter((match) => match !== null);
	const apart = numbered.filter(([, space, count]) => space && (count !== '6' || size === 6));
	const hasUnit = numbered.some(([, , , unit]) => unit);
	const allNumbered = words.length > 1 && numbered.length === words.length;
	if (!hasUnit && !allNumbered && apart.length === 0) return null;

	const counted = words.map((word, index): Counted => {
		const [, , count = size, unit = 'beat'] = found[index] ?? [];
		return [word.replace(BRACKETED_COUNT, ''), Number(count) * (/beat/i.test(unit) ? 1 : size)];
	});
	// Where no chord lasts a bar's beats, as in "C (2) G (2)", the numbers may as well count bars.
	const areBeats = apart.length > 1 && numbered.some(([, , count]) => Number(count) >= size);
	const bars = fillBars(counted, timeSig);
	if (bars && (hasUnit || areBeats)) return success(bars);

	const line = words.join(' ');
	if (hasUnit) return fault(line, `does not fill whole bars of ${timeSig}.`);
	const rewritten = (form: string): string =>
		words.map((word) => word.replace(BRACKETED_COUNT, form)).join(' ');
	const isLast = numbered.length === 1 && found.at(-1);
	const counts = isLast
		? [{ label: `Play it ${numbered[0][2]} times`, text: rewritten(' x$2') }]
		: [
				...(bars ? [{ label: 'Beats', text: rewritten(' ($2 beats)') }] : []),
				{ label: 'Bars', text: rewritten(' ($2 bars)') },
			];
	const [{ input }] = numbered;
	if (numbered.some(([, , count]) => !'246'.includes(count)))
		return { ...fault(input, 'does not say what it counts.', ...counts), written: line };
	const [asCount, asNote] = [isLast ? ' x$2' : ' ($2 bars)', 'add$2'].map((form) =>
		input.replace(BRACKETED_COUNT, form),
	);
	return {
		...fault(
			input,
			`could mean ${isLast ? 'a repeat' : 'a length'} or an added note. Write ${asCount} or ${asNote}.`,
			...counts,
			{ label: 'An added note', text: rewritten('add$2') },
		),
		written: line,
	};
}
