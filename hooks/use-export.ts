import { useState } from 'react';
import { defaultTracks, type ExportTrack } from '@domain/midi/export-tracks';
import { trackContents } from '@domain/midi/track-contents';
import type { Song } from '@domain/song/song';
import { useServices } from './use-services';

interface ExportControls {
	readonly name: string;
	/** The ticked tracks. One that would be empty is never among them. */
	readonly tracks: readonly ExportTrack[];
	readonly isExporting: boolean;
	readonly error: string | null;
	setName(name: string): void;
	setTicked(track: ExportTrack, ticked: boolean): void;
	exportFile(): Promise<void>;
}

export function useExport(song: Song): ExportControls {
	const { exporter } = useServices();
	const [name, setName] = useState(song.title);
	const [wanted, setWanted] = useState(() => defaultTracks(song));
	const [isExporting, setExporting] = useState(false);
	const [error, setError] = useState<string | null>(null);
	const tracks = wanted.filter((track) => !trackContents(song, track).isEmpty);

	return {
		name,
		tracks,
		isExporting,
		error,
		setName,
		setTicked: (track, ticked) =>
			setWanted((old) => (ticked ? [...old, track] : old.filter((other) => other !== track))),
		async exportFile() {
			setExporting(true);
			setError(null);
			const result = await exporter.exportMidi(song, tracks, name);
			setExporting(false);
			if (!result.ok) setError(result.message);
		},
	};
}
