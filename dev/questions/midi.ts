import { exportName } from '@application/export/export-file';
import { songToMidi } from '@domain/midi/song-to-midi';
import { success, type Result } from '@domain/result';
import { askedExport } from '../asked-export';

export function answer(question: unknown): Result<object> {
	const plan = askedExport(question, 'midi');
	const base64 = Buffer.from(songToMidi(plan.song, plan.tracks)).toString('base64');
	return success({ fileName: exportName(plan), base64 });
}
