import { mixedSong, type ExportPlan } from '@domain/export/export-plan';
import { fileName } from '@domain/export/file-name';
import { songToMidi } from '@domain/midi/song-to-midi';
import type { ExportFormat } from '@domain/settings';
import { writeSheet } from '@domain/song/sheet/write-sheet';
import type { Bytes, OutgoingFile } from '../ports/file-sharer';
import { encodeSongFile, SONG_FILE } from '../storage/song-file';
import { songRenderJob } from './song-render-job';
import { wavChunks, type WavNeeds } from './wav-chunks';

const FILE_TYPES: Readonly<Record<ExportFormat, typeof SONG_FILE>> = {
	audio: { extension: 'wav', mimeType: 'audio/wav' },
	midi: { extension: 'mid', mimeType: 'audio/midi' },
	sheet: { extension: 'txt', mimeType: 'text/plain' },
	song: SONG_FILE,
};

export function exportName({ name, format }: ExportPlan): string {
	return fileName(name, FILE_TYPES[format].extension);
}

async function* chunksOf(plan: ExportPlan, needs: WavNeeds): AsyncGenerator<Bytes> {
	const { song, format } = plan;
	if (format === 'audio') yield* wavChunks(songRenderJob(mixedSong(plan), plan.times), needs);
	else if (format === 'midi') yield songToMidi(song, plan.tracks);
	else {
		const text = format === 'sheet' ? writeSheet(song) : encodeSongFile(song);
		if (text === null) throw new Error('The song would not open again.');
		yield new TextEncoder().encode(text);
	}
}

/** Nothing is made until its chunks are asked for. Audio needs the song's instruments loaded. */
export function exportFile(plan: ExportPlan, needs: WavNeeds): OutgoingFile {
	const { mimeType } = FILE_TYPES[plan.format];
	return { name: exportName(plan), mimeType, chunks: chunksOf(plan, needs) };
}
