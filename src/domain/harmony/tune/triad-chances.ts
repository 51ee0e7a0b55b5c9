// A conditional random field: each slot's triad is weighed by the tune, and by the triad before it.
import { modulo } from '../../numbers';
import { METERS } from '../../theory/meter';
import { slotBeats, tuneClues, type Tune } from './tune-clues';
import { hiddenUnits, MOVE_COUNT, MOVES_AT, slotOdds, TRIAD_COUNT } from './tune-network';

type Row = Float64Array;

function normalised(row: Row): Row {
	let total = 0;
	for (let triad = 0; triad < TRIAD_COUNT; triad++) total += row[triad];
	for (let triad = 0; triad < TRIAD_COUNT; triad++) row[triad] /= total;
	return row;
}

/** Each triad's chance given the slots up to it (`ahead`), from it on (`behind`), and all of them. */
export function sweep(
	odds: readonly Row[],
	moveOdds: Row,
	slotsInBar: number,
): Record<'ahead' | 'behind' | 'chances', Row[]> {
	const carried = (known: Row, slot: number, isForward: boolean): Row => {
		const moves = ((isForward ? slot : slot + 1) % slotsInBar) * TRIAD_COUNT * TRIAD_COUNT;
		const [ownStride, knownStride] = isForward ? [1, TRIAD_COUNT] : [TRIAD_COUNT, 1];
		return normalised(
			odds[slot].map((own, triad) => {
				let sum = 0;
				for (
					let other = 0, at = moves + triad * ownStride;
					other < TRIAD_COUNT;
					at += knownStride
				)
					sum += known[other++] * moveOdds[at];
				return own * sum;
			}),
		);
	};
	const [ahead, behind] = [[...odds], [...odds]];
	for (let slot = 1; slot < odds.length; slot++)
		ahead[slot] = carried(ahead[slot - 1], slot, true);
	for (let slot = odds.length - 2; slot >= 0; slot--)
		behind[slot] = carried(behind[slot + 1], slot, false);
	const chances = odds.map((row, slot) =>
		normalised(
			row.map((own, triad) => own && (ahead[slot][triad] * behind[slot][triad]) / own),
		),
	);
	return { ahead, behind, chances };
}

export function movesAt({ isFolk }: Tune): number {
	return MOVES_AT + Number(isFolk) * MOVE_COUNT;
}

export function moveOddsOf(tune: Tune, weights: Row): Row {
	return weights.subarray(movesAt(tune), movesAt(tune) + MOVE_COUNT).map(Math.exp);
}

/** Two bars that come again note for note pool their chances, and so tend to the same chords. */
function pooledInRepeats(tune: Tune, chances: readonly Row[]): Row[] {
	const { barBeats } = METERS[tune.timeSig];
	const places = chances.map((_, slot) => {
		const beat = slot * slotBeats(tune.timeSig);
		const from = beat - modulo(beat - tune.firstBar * barBeats, 2 * barBeats);
		return tune.notes
			.filter(({ startBeat }) => startBeat >= from && startBeat < from + 2 * barBeats)
			.map(({ startBeat, pitch }) => `${startBeat - from} ${pitch} ${beat - from}`)
			.join();
	});
	return chances.map((own, slot) =>
		places[slot] === ''
			? own
			: normalised(
					chances
						.filter((_, other) => places[other] === places[slot])
						.reduce((total, row) => total.map((chance, triad) => chance + row[triad])),
				),
	);
}

/** For each slot of the tune, the chance of each triad. */
export function triadChances(tune: Tune, weights: Row): Row[] {
	const odds = tuneClues(tune).map((clues) =>
		slotOdds(clues, hiddenUnits(clues, weights), weights),
	);
	const slotsInBar = METERS[tune.timeSig].strongBeats.length;
	return pooledInRepeats(tune, sweep(odds, moveOddsOf(tune, weights), slotsInBar).chances);
}
