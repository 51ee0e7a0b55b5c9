import { createStore, type StoreApi } from 'zustand/vanilla';
import { heldChords } from '@domain/accompaniment/auditions/audition';
import {
	contextAudition,
	type ContextAudition,
} from '@domain/accompaniment/auditions/context-audition';
import { substituteSpan, type Trial } from '@domain/harmony/trial';
import { sameBars } from '@domain/song/bar-range';
import { audibleLevel } from '@domain/song/levels';
import { loopBars } from '@domain/song/loop';
import { endOf, spanOfBars, type ChordEvent, type Levels, type Song } from '@domain/song/song';
import type { Beats } from '@domain/units';
import type { Transport } from '../transport/transport';

/** What is heard beside a tried chord. A version always has both. */
export interface ListenWith {
	readonly melody: boolean;
	readonly band: boolean;
}

export interface TrialSound {
	readonly backing: ListenWith;
	/** What was last played was without the change. */
	readonly original: boolean;
	/** Its three chords, if it was one chord. */
	readonly context: ContextAudition | null;
}

/** Sounds a trial, with its change or without. */
export interface TrialPlayer {
	readonly store: StoreApi<TrialSound>;
	/** Without `fromBeat`, bars that are playing go on from where they are, so two sounds can be compared. */
	play(trial: Trial, original: boolean, fromBeat?: Beats): void;
	stop(): void;
}

/** The chords are always heard, and the melody when it is asked for, though the song has them off. */
function trialLevels({ levels }: Song, withMelody: boolean): Partial<Levels> {
	return {
		harmony: audibleLevel(levels.harmony),
		melody: withMelody ? audibleLevel(levels.melody) : 'off',
	};
}

export function createTrialPlayer(transport: Transport): TrialPlayer {
	const store = createStore<TrialSound>(() => ({
		backing: { melody: true, band: false },
		original: false,
		context: null,
	}));

	function playChord(trial: Trial, chord: ChordEvent, original: boolean): ContextAudition {
		const { melody, band } = store.getState().backing;
		const span = substituteSpan(trial.song, chord, trial.secondHalf);
		const context = contextAudition(trial.song, span, (!original && trial.substitute) || chord);
		const song = band ? context.song : heldChords(context.song);
		transport.play({
			...context,
			song,
			levels: trialLevels(song, melody),
			source: 'earharmony',
		});
		return context;
	}

	function playBars(trial: Trial, original: boolean, fromBeat?: Beats): void {
		const { chords } = (!original && trial.version?.variant) || trial.song;
		// The loop is heard going round, as its last chord may lead back to its first.
		const loopOn = trial.song.loopOn && sameBars(trial.bars, loopBars(trial.song));
		const song = { ...trial.song, chords, loopOn };
		const span = spanOfBars(song, trial.bars);
		if (fromBeat === undefined && transport.isPlaying('earharmony'))
			return transport.update(song);
		transport.play({
			song,
			fromBeat: fromBeat ?? span.startBeat,
			toBeat: loopOn ? undefined : endOf(span),
			levels: trialLevels(song, true),
			source: 'earharmony',
		});
	}

	return {
		store,
		play: (trial, original, fromBeat) => {
			const chord = trial.scope === 'chord' ? trial.chord : null;
			if (!chord) playBars(trial, original, fromBeat);
			store.setState({ original, context: chord && playChord(trial, chord, original) });
		},
		stop: () => transport.stop('earharmony'),
	};
}
