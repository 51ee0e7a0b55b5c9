import equal from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { bandInGenre, type Genre } from '@domain/accompaniment/patterns/pattern-library';
import { bandAt } from '@domain/song/band';
import { withBandChoices, type BandChoice } from '@domain/song/band-choices';
import { temporaryId } from '@domain/song/create-song';
import { defaultBars } from '@domain/song/range-choices';
import { allBars, type BarRange } from '@domain/song/song';
import type { Editor } from '../editor/editor';
import type { InHand } from '../editor/in-hand';
import type { Device } from '../ports/device';
import { createBandTrial, type BandTrialNeeds } from './band-trial';
import { firstVisit, visitAt, type PatternCard, type PatternVisit } from './pattern-visit';

interface SelectorState {
	/** Outlasts `end`, so that a closing sheet has something to show. */
	readonly visit: PatternVisit | null;
}

/** Tries patterns, levels and the melody's instrument by ear. Only `apply` changes the song. */
export interface PatternSelectorService {
	readonly store: StoreApi<SelectorState>;
	/** The next visit is to these bars, and not to the section in hand. */
	openOn(bars: BarRange): void;
	begin(): void;
	end(): void;
	showBars(bars: BarRange): void;
	showCard(card: PatternCard): void;
	/** Chooses the genre's band if the whole band is shown. For a part it only lists the patterns. */
	showGenre(genre: Genre): void;
	choose(choice: BandChoice): void;
	/** Gives the band of the bars that are shown to the whole song. */
	spreadBand(): void;
	/** Stops the song or the preview, or else starts the preview. */
	toggleSound(): void;
	/** Writes every choice as one undo step. */
	apply(): void;
}

interface SelectorNeeds extends BandTrialNeeds {
	readonly editor: Pick<Editor, 'store' | 'apply'>;
	readonly inHand: Pick<InHand, 'bar'>;
	readonly device: Pick<Device, 'newId'>;
}

export function createPatternSelector(needs: SelectorNeeds): PatternSelectorService {
	const { editor, inHand, device } = needs;
	const store = createStore<SelectorState>(() => ({ visit: null }));
	const trial = createBandTrial(needs);
	let choices: readonly BandChoice[] = [];
	let askedBars: BarRange | null = null;

	/** An action sounds first, and only then does the screen hear of its result. */
	function update(action: (visit: PatternVisit) => PatternVisit): void {
		const { visit } = store.getState();
		if (visit) store.setState({ visit: action(visit) });
	}

	function show(change: Partial<PatternVisit>): void {
		update((before) => {
			const { song, bars, card } = { ...before, ...change };
			const visit = visitAt(song, bars, card);
			trial.follow(visit);
			return visit;
		});
	}

	function choose(before: PatternVisit, choice: BandChoice): PatternVisit {
		choices = [...choices, choice];
		const { song } = withBandChoices(before.song, [choice], temporaryId);
		const visit = { ...before, song };
		trial.hear(visit, 'bars' in choice ? choice.bars : null);
		return visit;
	}

	return {
		store,
		openOn: (bars) => {
			askedBars = bars;
		},
		begin: () => {
			const { song } = editor.store.getState();
			if (!song) return;
			const visit = firstVisit(song, askedBars ?? defaultBars(song, inHand.bar()));
			// The closed sheet may show this already, and then it opens without being drawn again.
			if (!equal(visit, store.getState().visit)) store.setState({ visit });
		},
		end: () => {
			choices = [];
			askedBars = null;
			trial.end();
		},
		showBars: (bars) => show({ bars }),
		showCard: (card) => show({ card }),
		showGenre: (genre) =>
			update((visit) => {
				const { song } = editor.store.getState();
				const { bars, card } = visit;
				if (card !== 'band' || !song) return { ...visit, genre };
				// Coming back to the song's own genre gives back its own patterns.
				const patterns = bandInGenre(bandAt(song, bars.fromBar), genre.id, song.timeSig);
				return choose({ ...visit, genre }, { bars, patterns });
			}),
		choose: (choice) => update((visit) => choose(visit, choice)),
		spreadBand: () =>
			update((visit) => {
				const bars = allBars(visit.song);
				const patterns = bandAt(visit.song, visit.bars.fromBar);
				const { song, card } = choose({ ...visit, bars }, { bars, patterns });
				return visitAt(song, bars, card);
			}),
		toggleSound: () => {
			const { visit } = store.getState();
			if (visit) trial.toggle(visit);
		},
		apply: () => {
			const { song } = editor.store.getState();
			if (!song) return;
			const chosen = withBandChoices(song, choices, device.newId);
			editor.apply(() => chosen.song, chosen.word ? { message: chosen.word } : undefined);
		},
	};
}
