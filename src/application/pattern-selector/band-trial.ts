import { bandPreview, melodyPreview } from '@domain/accompaniment/auditions/band-preview';
import { barAt, barBeats, type BarRange, type Song } from '@domain/song/song';
import type { Playback } from '../editor/playback';
import type { Transport } from '../transport/transport';
import type { PatternVisit } from './pattern-visit';

/** The sound of the Pattern sheet. */
interface BandTrial {
	/**
	 * Lets a choice be heard at once. A playing song takes it in, and goes to the bars that it changed.
	 * Otherwise the preview does, and starts by itself unless the user has stopped it.
	 */
	hear(visit: PatternVisit, changed: BarRange | null): void;
	/** Changes a running preview, and starts nothing. */
	follow(visit: PatternVisit): void;
	/** Stops the song or the preview, or else starts the preview. */
	toggle(visit: PatternVisit): void;
	/** A playing song gets its own band back. */
	end(): void;
}

export interface BandTrialNeeds {
	readonly transport: Pick<Transport, 'isPlaying' | 'play' | 'update' | 'stop'>;
	readonly playback: Pick<Playback, 'tryOut' | 'play' | 'playhead'>;
}

function previewOf({ song, bars, card }: PatternVisit): Song {
	return card === 'melody' ? melodyPreview(song, bars) : bandPreview(song, bars);
}

export function createBandTrial({ transport, playback }: BandTrialNeeds): BandTrial {
	let stoppedByUser = false;
	const isPreviewing = (): boolean => transport.isPlaying('band preview');

	function start(visit: PatternVisit): void {
		transport.play({ song: previewOf(visit), source: 'band preview' });
	}

	function follow(visit: PatternVisit): void {
		if (isPreviewing()) transport.update(previewOf(visit));
	}

	function tryInSong(song: Song, changed: BarRange | null): void {
		playback.tryOut(song);
		const bar = barAt(song, playback.playhead());
		if (changed && (bar < changed.fromBar || bar >= changed.toBar))
			playback.play(changed.fromBar * barBeats(song));
	}

	return {
		follow,
		hear: (visit, changed) => {
			const lacksMelody = visit.card === 'melody' && visit.song.notes.length === 0;
			if (transport.isPlaying('song') && !lacksMelody) tryInSong(visit.song, changed);
			else if (isPreviewing()) follow(visit);
			else if (!stoppedByUser) start(visit);
		},
		toggle: (visit) => {
			stoppedByUser = isPreviewing();
			if (stoppedByUser || transport.isPlaying('song')) transport.stop();
			else start(visit);
		},
		end: () => {
			stoppedByUser = false;
			transport.stop('band preview');
			playback.tryOut(null);
		},
	};
}
