import { createStore, type StoreApi } from 'zustand/vanilla';
import { chordAudition } from '@domain/accompaniment/auditions/audition';
import {
	chordBeside,
	firstTrial,
	hasChange,
	nearestChord,
	substituteSpan,
	triedSong,
	type Trial,
} from '@domain/harmony/trial';
import { countChanges } from '@domain/harmony/versions/variant';
import { renameKey } from '@domain/song/real-key';
import type { ChordEvent } from '@domain/song/song';
import type { Key } from '@domain/theory/key';
import type { Beats } from '@domain/units';
import { counted } from '@domain/wording';
import type { Editor, SongEdit } from '../editor/editor';
import type { InHand } from '../editor/in-hand';
import type { Notice } from '../notices';
import type { Device } from '../ports/device';
import type { Transport } from '../transport/transport';
import { createTrialPlayer, type ListenWith, type TrialPlayer } from './trial-player';
import { createVersionFinder, type VersionFinder } from './version-finder';

export interface EarharmonyState {
	/** Null while the screen is closed. */
	readonly trial: Trial | null;
	/** Where each change of this visit was made, so that Undo can show what it restores. */
	readonly appliedAt: readonly Beats[];
}

/** Tries substitutes and versions by ear. Only `apply`, `takeKey` and `undo` change the song. */
export interface Earharmony {
	readonly store: StoreApi<EarharmonyState>;
	readonly sound: TrialPlayer['store'];
	readonly found: VersionFinder['store'];
	/** Starts at the chord in hand. */
	begin(): void;
	end(): void;
	step(direction: -1 | 1): void;
	/** Turns to one chord, or to some bars. */
	turnTo(place: Partial<Pick<Trial, 'scope' | 'bars'>>): void;
	/** Chooses and plays. Without `fromBeat`, a version goes on from where the sound has got to. */
	tryOut(
		change: Partial<Pick<Trial, 'substitute' | 'secondHalf' | 'version'>>,
		fromBeat?: Beats,
	): void;
	/** Plays the same passage, without the change if `original`. */
	replay(original: boolean): void;
	setBacking(change: Partial<ListenWith>): void;
	/** Sounds one chord alone. */
	hear(chord: ChordEvent): void;
	stop(): void;
	apply(): void;
	/** Renames the song's key to the one that its tune lies in. */
	takeKey(key: Key): void;
	undo(): void;
}

interface EarharmonyNeeds {
	readonly editor: Pick<Editor, 'store' | 'apply' | 'undo' | 'selectBlock'>;
	readonly transport: Transport;
	readonly inHand: Pick<InHand, 'beat'>;
	readonly device: Pick<Device, 'vibrate' | 'now' | 'startTicking'>;
}

export function createEarharmony({
	editor,
	transport,
	inHand,
	device,
}: EarharmonyNeeds): Earharmony {
	const store = createStore<EarharmonyState>(() => ({ trial: null, appliedAt: [] }));
	const player = createTrialPlayer(transport);
	const finder = createVersionFinder(device, transport);
	let isEditing = false;

	/** Runs an action only while the screen is open. */
	const inVisit =
		<Args extends unknown[]>(action: (trial: Trial, ...args: Args) => void) =>
		(...args: Args): void => {
			const { trial } = store.getState();
			if (trial) action(trial, ...args);
		};

	/** Shows the song as it is now, with nothing tried. */
	function show(from: Trial, beat = from.chord?.startBeat ?? 0): void {
		const song = editor.store.getState().song ?? from.song;
		const chord = nearestChord(song, beat);
		if (chord) editor.selectBlock(chord.startBeat);
		const scope = chord ? from.scope : 'bars';
		if (scope === 'bars') finder.find(song, from.bars);
		else finder.clear();
		store.setState({
			trial: {
				...from,
				song,
				scope,
				chord,
				secondHalf: false,
				substitute: null,
				version: null,
			},
		});
	}

	function begin(): void {
		const { song } = editor.store.getState();
		store.setState({ trial: null, appliedAt: [] });
		if (song) show(firstTrial(song, inHand.beat()));
	}

	function edit(change: () => void, appliedAt: (before: readonly Beats[]) => Beats[]): void {
		isEditing = true;
		change();
		isEditing = false;
		store.setState((state) => ({ appliedAt: appliedAt(state.appliedAt) }));
	}

	function commit(trial: Trial, songEdit: SongEdit, done?: Notice): void {
		const { song, chord, secondHalf } = trial;
		edit(
			() => editor.apply(songEdit, done),
			(before) => [...before, chord?.startBeat ?? 0],
		);
		device.vibrate('confirm');
		show(trial, chord ? substituteSpan(song, chord, secondHalf).startBeat : 0);
	}

	function hear({ song }: Trial, chord: ChordEvent): void {
		transport.play({ ...chordAudition(song, chord, chord), source: 'chord' });
	}

	// Another tab may change the song, and a version of the old one would undo that.
	editor.store.subscribe(({ song }, before) => {
		if (song === before.song || isEditing || !store.getState().trial) return;
		player.stop();
		begin();
	});

	return {
		store,
		sound: player.store,
		found: finder.store,
		begin,
		end: () => {
			player.stop();
			finder.clear();
			player.store.setState(player.store.getInitialState());
			store.setState(store.getInitialState());
		},
		hear: inVisit(hear),
		stop: player.stop,
		step: inVisit((trial, direction) => {
			const chord = trial.chord && chordBeside(trial.song, trial.chord, direction);
			if (!chord) return;
			hear(trial, chord);
			show(trial, chord.startBeat);
		}),
		turnTo: inVisit((trial, place) => {
			if (place.scope === trial.scope) return;
			player.stop();
			show({ ...trial, ...place });
		}),
		tryOut: inVisit((before, change, fromBeat) => {
			const trial = { ...before, ...change };
			player.play(trial, false, fromBeat);
			store.setState({ trial });
		}),
		replay: inVisit((trial, original) => player.play(trial, original)),
		setBacking: inVisit((trial, change) => {
			player.store.setState(({ backing }) => ({ backing: { ...backing, ...change } }));
			player.play(trial, false);
		}),
		apply: inVisit((trial) => {
			if (!hasChange(trial)) return;
			// A change that is applied while it plays is heard out.
			if (player.store.getState().original) player.stop();
			// The list moves on to new versions, so nothing else shows what happened.
			const { song, version } = trial;
			const changes = version && counted(countChanges(song, version.variant), 'chord');
			const done = version ? { message: `${version.name}: changed ${changes}.` } : undefined;
			commit(trial, (_, newId) => triedSong(trial, newId), done);
		}),
		takeKey: inVisit((trial, key) => commit(trial, (song) => renameKey(song, key))),
		undo: inVisit((trial) => {
			const beat = store.getState().appliedAt.at(-1);
			if (beat === undefined) return;
			player.stop();
			edit(editor.undo, (before) => before.slice(0, -1));
			show(trial, beat);
		}),
	};
}
