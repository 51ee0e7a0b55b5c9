import { useEffect, useRef } from 'react';
import { bandPreview } from '@domain/accompaniment/auditions/band-preview';
import { setBand } from '@domain/song/band';
import { temporaryId } from '@domain/song/create-song';
import { allBars, type Band, type Song } from '@domain/song/song';
import { useServices } from './use-services';

export const BAND_PREVIEW_SOURCE = 'band preview';

type Hearing = (song: Song, fromBar: number, chosen: Partial<Band>) => void;

interface BandPreview {
	/**
	 * Lets a choice be heard without a break: in the song if that is playing, else in the preview,
	 * which starts by itself unless the user has stopped it.
	 */
	readonly hear: Hearing;
	/** Changes a running preview, and starts nothing. */
	readonly follow: Hearing;
	readonly toggle: Hearing;
}

/** The sound of the Pattern Selector, all of which ends when it closes. */
export function useBandPreview(open: boolean): BandPreview {
	const { transport, playback } = useServices();
	const silenced = useRef(false);

	useEffect(() => {
		if (!open) return;
		return () => {
			silenced.current = false;
			transport.stop(BAND_PREVIEW_SOURCE);
			playback.tryOut(null);
		};
	}, [open, transport, playback]);

	const { isPlaying } = transport;

	const start: Hearing = (...choice) =>
		transport.play({ song: bandPreview(...choice), source: BAND_PREVIEW_SOURCE });

	const follow: Hearing = (...choice) => {
		if (isPlaying(BAND_PREVIEW_SOURCE)) transport.update(bandPreview(...choice));
	};

	return {
		follow,
		hear: (song, fromBar, chosen) => {
			if (isPlaying('song')) {
				playback.tryOut(setBand(song, allBars(song), chosen, temporaryId));
			} else if (isPlaying(BAND_PREVIEW_SOURCE)) {
				follow(song, fromBar, chosen);
			} else if (!silenced.current) {
				start(song, fromBar, chosen);
			}
		},
		toggle: (...choice) => {
			silenced.current = isPlaying(BAND_PREVIEW_SOURCE);
			if (silenced.current) transport.stop(BAND_PREVIEW_SOURCE);
			else start(...choice);
		},
	};
}
