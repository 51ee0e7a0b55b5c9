import { setLoop, setLoopOn } from '@domain/song/loop';
import { changeSection } from '@domain/song/sections/sections';
import { endOf, spanOfBars, type Energy, type Section } from '@domain/song/song';
import type { Editor } from '../editor/editor';
import type { Playback } from '../editor/playback';
import type { Transport } from '../transport/transport';

/** The edits on a section's sheet that are heard as they are made. */
export interface SectionPlayer {
	/** The band plays the section that way, unless it is playing the song already. */
	setEnergy(section: Section, energy: Energy): void;
	/** Ends what `setEnergy` started. */
	stop(): void;
	loop(section: Section): void;
}

interface PlayerNeeds {
	readonly editor: Pick<Editor, 'store' | 'apply'>;
	readonly transport: Pick<Transport, 'play' | 'stop'>;
	readonly playback: Pick<Playback, 'play' | 'isPlaying'>;
}

export function createSectionPlayer({ editor, transport, playback }: PlayerNeeds): SectionPlayer {
	return {
		setEnergy: (section, energy) => {
			editor.apply((current) => changeSection(current, section, { energy }));
			const { song } = editor.store.getState();
			if (!song || playback.isPlaying()) return;
			const span = spanOfBars(song, section);
			transport.play({
				song: setLoopOn(song, false),
				fromBeat: span.startBeat,
				toBeat: endOf(span),
				source: 'section preview',
			});
		},
		stop: () => transport.stop('section preview'),
		loop: (section) => {
			editor.apply((current) => setLoopOn(setLoop(current, section), true));
			const { song } = editor.store.getState();
			if (song) playback.play(spanOfBars(song, section).startBeat);
		},
	};
}
