import { createStore, type StoreApi } from 'zustand/vanilla';
import { scoreOf } from '@domain/accompaniment/score/score';
import { memoiseWeakly } from '@domain/memoise';
import { famousChoice } from '@domain/form/famous-choice';
import { makeSong } from '@domain/form/make-song';
import { sectionAudition } from '@domain/form/section-audition';
import {
	againChoice,
	choiceBars,
	emptyChoice,
	sectionChoices,
	withChoice,
	type SectionChoice,
} from '@domain/form/section-choices';
import { setLoopOn } from '@domain/song/loop';
import type { Progression } from '@domain/song/progressions/progression';
import { likelyNextKind } from '@domain/song/sections/placing';
import { sectionKind } from '@domain/song/sections/section-kind';
import type { Section, Song } from '@domain/song/song';
import type { Editor, SongEdit } from '../editor/editor';
import type { InHand } from '../editor/in-hand';
import type { Playback } from '../editor/playback';
import type { Notice, Notices } from '../notices';
import type { Device } from '../ports/device';
import type { Transport } from '../transport/transport';

export interface AdderState {
	/** What the new section will be called. */
	readonly name: string;
	readonly choices: readonly SectionChoice[];
	/** The one that Add takes: the first, until another is played. */
	readonly chosen: SectionChoice | null;
}

/** Add a section, and Make it a song. A choice is heard before it changes the song. */
export interface SectionAdder {
	readonly store: StoreApi<AdderState>;
	/** Lists the choices for a name, or for the kind of section that the song most likely wants. */
	offer(name?: string): void;
	/** Works out its sound ahead of `play`, which takes a while in a long song. */
	prepare(choice: SectionChoice): void;
	/** Chooses it, and plays it where it would go. */
	play(choice: SectionChoice): void;
	playFamous(progression: Progression): void;
	stop(): void;
	/** False if it was refused. */
	addChosen(): boolean;
	addEmpty(): boolean;
	addAgain(section: Section): boolean;
	/** Adds a whole form around a plain loop, and plays it from the top. */
	addForm(): void;
}

interface AdderNeeds {
	readonly editor: Pick<Editor, 'store' | 'apply' | 'undoAction'>;
	readonly transport: Pick<Transport, 'play' | 'stop'>;
	readonly playback: Pick<Playback, 'play' | 'isPlaying'>;
	readonly inHand: Pick<InHand, 'moveTo' | 'show'>;
	readonly notices: Pick<Notices, 'show'>;
	readonly device: Pick<Device, 'vibrate'>;
}

const auditionsIn = memoiseWeakly((song: Song) =>
	memoiseWeakly((choice: SectionChoice) => sectionAudition(song, choice)),
);

export function createSectionAdder(needs: AdderNeeds): SectionAdder {
	const { editor, transport, playback, inHand, notices, device } = needs;
	const store = createStore<AdderState>(() => ({ name: 'Verse', choices: [], chosen: null }));
	const stop = (): void => transport.stop('section preview');

	function play(choice: SectionChoice): void {
		const { song } = editor.store.getState();
		if (!song) return;
		const audition = auditionsIn(song)(choice);
		if (audition.ok) transport.play({ ...audition.value, source: 'section preview' });
		else notices.show(audition.message);
		store.setState({ chosen: choice });
	}

	/** A song that gets an ending stops looping, or its last chord would never ring out. */
	function addEnding(edit: SongEdit, done?: Notice): boolean {
		return editor.apply((song, newId) => edit(setLoopOn(song, false), newId), done);
	}

	function add(choose: (song: Song, state: AdderState) => SectionChoice | null): boolean {
		const { song } = editor.store.getState();
		const choice = song && choose(song, store.getState());
		if (!song || !choice) return false;
		const apply = sectionKind(choice.name) === 'Ending' ? addEnding : editor.apply;
		if (!apply((current, newId) => withChoice(current, choice, newId))) return false;
		stop();
		device.vibrate('confirm');
		inHand.show(choiceBars(song, choice));
		return true;
	}

	return {
		store,
		play,
		stop,
		offer: (wanted) => {
			const { song } = editor.store.getState();
			if (!song) return;
			stop();
			const name = wanted ?? likelyNextKind(song);
			const choices = sectionChoices(song, name);
			store.setState({ name, choices, chosen: choices[0] });
		},
		prepare: (choice) => {
			const { song } = editor.store.getState();
			const audition = song && auditionsIn(song)(choice);
			if (audition?.ok) scoreOf(audition.value.song);
		},
		playFamous: (progression) => {
			const { song } = editor.store.getState();
			if (song) play(famousChoice(song, store.getState().name, progression));
		},
		addChosen: () => add((_song, { chosen }) => chosen),
		addEmpty: () => add((song, { name }) => emptyChoice(song, name)),
		addAgain: (section) => add((song) => againChoice(song, section)),
		addForm: () => {
			const message = 'Made a song. Tap a heading to change its section.';
			if (!addEnding(makeSong, { message, action: editor.undoAction })) return;
			device.vibrate('confirm');
			inHand.moveTo(0);
			if (!playback.isPlaying()) playback.play();
		},
	};
}
