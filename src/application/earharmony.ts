import { createStore, type StoreApi } from 'zustand/vanilla';
import { chordAudition, heldChords, type Audition } from '@domain/accompaniment/auditions/audition';
import {
	contextAudition,
	type ContextAudition,
} from '@domain/accompaniment/auditions/context-audition';
import {
	chordBeside,
	hasChange,
	nearestChord,
	trialSpan,
	triedSong,
	type Scope,
	type Trial,
} from '@domain/harmony/trial';
import { temporaryId } from '@domain/song/create-song';
import { audibleLevel } from '@domain/song/levels';
import { barAt, barBeats, endOf, type ChordEvent, type Levels, type Song } from '@domain/song/song';
import type { Beats } from '@domain/units';
import { counted } from '@domain/wording';
import type { Editor } from './editor';
import type { InHand } from './in-hand';
import type { Device } from './ports/device';
import type { Transport } from './transport/transport';

/** What is heard beside the chords. */
export interface Backing {
	readonly melody: boolean;
	readonly band: boolean;
}

export interface EarharmonyState {
	/** Null while the screen is closed, and in a song without chords. */
	readonly trial: Trial | null;
	readonly backing: Backing;
	/** What was last played: with the change or without, and its three chords if it was one chord. */
	readonly heard: { readonly original: boolean; readonly context: ContextAudition | null };
	/** Where each change of this visit was made, so that Undo can show what it restores. */
	readonly appliedAt: readonly Beats[];
}

type Choice = Partial<Pick<Trial, 'substitute' | 'secondHalf' | 'version'>>;

/** Tries substitutes and whole-song versions by ear. Only `apply` and `undo` change the song. */
export interface Earharmony {
	readonly store: StoreApi<EarharmonyState>;
	/** Starts at the chord in hand. */
	begin(): void;
	end(): void;
	step(direction: -1 | 1): void;
	setScope(scope: Scope): void;
	/** Chooses and plays. A version starts at `fromBeat`, if that is given. */
	tryOut(choice: Choice, fromBeat?: Beats): void;
	/** Plays the same passage again, without the change if `original`. */
	replay(original: boolean): void;
	setBacking(change: Partial<Backing>): void;
	/** Sounds one chord alone. */
	hear(chord: ChordEvent): void;
	stop(): void;
	apply(): void;
	undo(): void;
}

interface EarharmonyNeeds {
	readonly editor: Pick<Editor, 'store' | 'apply' | 'undo' | 'selectBlock'>;
	readonly transport: Transport;
	readonly inHand: Pick<InHand, 'beat'>;
	readonly device: Pick<Device, 'vibrate'>;
}

const CLOSED: EarharmonyState = {
	trial: null,
	backing: { melody: true, band: false },
	heard: { original: false, context: null },
	appliedAt: [],
};

/** The chords are always heard, and the melody when it is asked for, though the song has them off. */
function trialLevels({ levels }: Song, backing: Backing): Partial<Levels> {
	return {
		harmony: audibleLevel(levels.harmony),
		melody: backing.melody ? audibleLevel(levels.melody) : 'off',
	};
}

export function createEarharmony({
	editor,
	transport,
	inHand,
	device,
}: EarharmonyNeeds): Earharmony {
	const store = createStore<EarharmonyState>(() => CLOSED);
	const isPlaying = (): boolean => transport.isPlaying('earharmony');
	const stop = (): void => transport.stop('earharmony');

	function goTo(beat: Beats, scope: Scope): void {
		const { song } = editor.store.getState();
		const chord = song && nearestChord(song, beat);
		if (!chord) return;
		editor.selectBlock(chord.startBeat);
		store.setState({
			trial: { song, scope, chord, substitute: null, secondHalf: false, version: null },
		});
	}

	function play(change: Partial<EarharmonyState>, original: boolean, fromBeat?: Beats): void {
		const { trial, backing } = { ...store.getState(), ...change };
		if (!trial) return;
		const span = trialSpan(trial);
		const chord = (!original && trial.substitute?.chord) || trial.chord;
		const context = trial.scope === 'chord' ? contextAudition(trial.song, span, chord) : null;
		const passage: Audition = context ?? {
			song: { ...(original ? trial.song : triedSong(trial, temporaryId)), loopOn: false },
			fromBeat: Math.max(span.startBeat, fromBeat ?? 0),
			toBeat: endOf(span),
		};
		const song = backing.band ? passage.song : heldChords(passage.song);
		transport.play({
			...passage,
			song,
			levels: trialLevels(song, backing),
			source: 'earharmony',
		});
		store.setState({ ...change, heard: { original, context } });
	}

	/** A version that is playing goes on from its bar, so that two sounds can be compared. */
	function soundingBar(): Beats | undefined {
		const song = store.getState().trial?.song;
		return song && isPlaying()
			? barAt(song, transport.position() ?? 0) * barBeats(song)
			: undefined;
	}

	function hear(chord: ChordEvent): void {
		const song = store.getState().trial?.song;
		if (song) transport.play({ ...chordAudition(song, chord, chord), source: 'chord' });
	}

	return {
		store,
		hear,
		stop,
		begin: () => goTo(inHand.beat(), 'chord'),
		end: () => {
			stop();
			store.setState(CLOSED);
		},
		step: (direction) => {
			const { trial } = store.getState();
			const chord = trial && chordBeside(trial.song, trial.chord, direction);
			if (!chord) return;
			hear(chord);
			goTo(chord.startBeat, 'chord');
		},
		setScope: (scope) => {
			const { trial, backing } = store.getState();
			if (!trial || scope === trial.scope) return;
			stop();
			goTo(trial.chord.startBeat, scope);
			// One chord is clearest on the piano, and a whole song needs its band.
			store.setState({ backing: { ...backing, band: scope !== 'chord' } });
		},
		tryOut: (choice, fromBeat) => {
			const { trial } = store.getState();
			play({ trial: trial && { ...trial, ...choice } }, false, fromBeat);
		},
		replay: (original) => play({}, original, soundingBar()),
		setBacking: (change) => {
			const { backing, heard } = store.getState();
			play(
				{ backing: { ...backing, ...change } },
				isPlaying() && heard.original,
				soundingBar(),
			);
		},
		apply: () => {
			const { trial, heard, appliedAt } = store.getState();
			if (!trial || !hasChange(trial)) return;
			// A chord that is applied in mid-audition is heard out.
			if (trial.version || heard.original) stop();
			// The list moves on to new versions, so nothing else shows what happened.
			const { version } = trial;
			const message =
				version && `${version.name}: changed ${counted(version.changes.size, 'chord')}.`;
			editor.apply(
				(song, newId) => triedSong({ ...trial, song }, newId),
				message ? { message } : undefined,
			);
			device.vibrate('confirm');
			store.setState({ appliedAt: [...appliedAt, trial.chord.startBeat] });
			goTo((trial.scope === 'chord' ? trialSpan(trial) : trial.chord).startBeat, trial.scope);
		},
		undo: () => {
			const { trial, appliedAt } = store.getState();
			const beat = appliedAt.at(-1);
			if (!trial || beat === undefined) return;
			stop();
			editor.undo();
			store.setState({ appliedAt: appliedAt.slice(0, -1) });
			goTo(beat, trial.scope);
		},
	};
}
