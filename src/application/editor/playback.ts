import { createStore, type StoreApi } from 'zustand/vanilla';
import { chordAudition, loneChordAudition } from '@domain/accompaniment/auditions/audition';
import { temporaryId } from '@domain/song/create-song';
import type { ChordChoice } from '@domain/song/edits/chord-edits';
import { loopKeepsFrom, startingBeat } from '@domain/song/playhead';
import { keepAlike } from '@domain/song/sections/keep-alike';
import { barBeats, songBeats, type Song, type Span } from '@domain/song/song';
import type { Beats } from '@domain/units';
import type { Transport } from '../transport/transport';
import type { Editor } from './editor';

export interface PlaybackState {
	/** Where the playhead waits. Stop returns to it; an interruption moves it to where it paused. */
	readonly restingBeat: Beats;
}

/** Plays the editor's open song and follows its edits. */
export interface Playback {
	readonly store: StoreApi<PlaybackState>;
	/** Loads the open song's instruments, or else the piano. A screen asks once it has been drawn. */
	prepare(): void;
	/** From the playhead, or from a given beat without moving where the playhead rests. */
	play(fromBeat?: Beats): void;
	stop(): void;
	toggle(): void;
	isPlaying(): boolean;
	/** Stops whatever plays: the song, a preview, a jam or a take. */
	silence(): void;
	seek(beat: Beats): void;
	playhead(): Beats;
	/**
	 * The band plays this song in place of the open one, until it is given null or the open one
	 * is edited. It goes straight to a changed span that the loop would keep it from ever reaching.
	 */
	tryOut(song: Song | null, changed?: Span): void;
	/** Sounds a chord on the piano as it would be voiced there, unless the band is playing. */
	audition(span: Span, chord: ChordChoice): void;
	/** Sounds a chord that belongs to no song yet. */
	auditionAlone(chord: ChordChoice): void;
}

interface PlaybackNeeds {
	readonly editor: Pick<Editor, 'store'>;
	readonly transport: Transport;
}

export function createPlayback({ editor, transport }: PlaybackNeeds): Playback {
	const store = createStore<PlaybackState>(() => ({ restingBeat: 0 }));
	let tried: Song | null = null;

	const heardSong = (): Song | null => tried ?? editor.store.getState().song;
	const isPlaying = (): boolean => transport.isPlaying('song');
	const playhead = (): Beats =>
		(isPlaying() ? transport.position() : null) ?? store.getState().restingBeat;
	const stop = (): void => transport.stop('song');

	function rest(song: Song, beat: Beats): void {
		const lastBar = songBeats(song) - barBeats(song);
		store.setState({ restingBeat: beat < songBeats(song) ? Math.max(0, beat) : lastBar });
	}

	function playFrom(song: Song, fromBeat: Beats): void {
		transport.play({
			song,
			fromBeat,
			source: 'song',
			metronome: true,
			onEnd: (reason) => {
				if (reason === 'interrupted')
					store.setState({ restingBeat: Math.floor(playhead()) });
			},
		});
	}

	function play(fromBeat?: Beats): void {
		const song = heardSong();
		if (song) playFrom(song, fromBeat ?? startingBeat(song, playhead()));
	}

	function follow(): void {
		const song = heardSong();
		if (song && isPlaying()) transport.update(song);
	}

	editor.store.subscribe(({ song }, { song: before }) => {
		if (song === before) return;
		tried = null;
		if (song?.id !== before?.id) {
			transport.stop();
			store.setState({ restingBeat: 0 });
		}
		if (!song || song.id !== before?.id) return;
		follow();
		if (song.bars !== before.bars) rest(song, store.getState().restingBeat);
		if (
			song.assignments !== before.assignments ||
			song.melodyInstrument !== before.melodyInstrument
		)
			transport.prepare(song);
	});

	return {
		store,
		prepare: () => {
			const { song } = editor.store.getState();
			if (song) transport.prepare(song);
			else void transport.output.keep('open song', []);
		},
		play,
		stop,
		playhead,
		isPlaying,
		silence: () => transport.stop(),
		toggle: () => (isPlaying() ? stop() : play()),
		seek: (beat) => {
			const song = heardSong();
			if (!song) return;
			rest(song, beat);
			if (isPlaying()) playFrom(song, store.getState().restingBeat);
		},
		tryOut: (song, changed) => {
			const open = editor.store.getState().song;
			tried = song && open && keepAlike(open, song, temporaryId).song;
			if (tried && changed && isPlaying() && loopKeepsFrom(tried, playhead(), changed))
				playFrom(tried, changed.startBeat);
			else follow();
		},
		auditionAlone: (chord) => transport.play({ ...loneChordAudition(chord), source: 'chord' }),
		audition: (span, chord) => {
			const { song } = editor.store.getState();
			if (!song || isPlaying()) return;
			transport.play({ ...chordAudition(song, span, chord), source: 'chord' });
		},
	};
}
