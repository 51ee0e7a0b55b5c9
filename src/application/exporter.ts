import type { ExportTrack } from '@domain/midi/export-tracks';
import { midiFileName } from '@domain/midi/file-name';
import { songToMidi } from '@domain/midi/song-to-midi';
import { failure, success, type Result } from '@domain/result';
import type { Song } from '@domain/song/song';
import type { Notices } from './notices';
import type { FileSharer } from './ports/file-sharer';

export interface Exporter {
	/** Hands over the song as a MIDI file, and answers with the name that the file got. */
	exportMidi(
		song: Song,
		tracks: readonly ExportTrack[],
		typedName: string,
	): Promise<Result<string>>;
}

interface ExporterNeeds {
	readonly files: FileSharer;
	readonly notices: Notices;
}

export function createExporter({ files, notices }: ExporterNeeds): Exporter {
	return {
		async exportMidi(song, tracks, typedName) {
			const name = midiFileName(typedName);
			const chunks = [songToMidi(song, tracks)];
			const outcome = await files.share({ name, mimeType: 'audio/midi', chunks });
			if (outcome === 'full') return failure('Export failed: storage full');
			if (outcome === 'failed') return failure('Could not write file');
			if (outcome === 'downloaded') notices.show(`Downloaded ${name}`);
			return success(name);
		},
	};
}
