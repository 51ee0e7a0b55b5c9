import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createOfflineHost } from '@/test/stand-ins/offline-audio';
import { exportFile } from '@application/export/export-file';
import { instrumentsOf } from '@domain/accompaniment/arrange';
import { success, type Result } from '@domain/result';
import { createSampledEngine } from '@infrastructure/audio/sampled-engine';
import { askedExport } from '../asked-export';

export async function answer(question: unknown): Promise<Result<object>> {
	const plan = askedExport(question, 'audio');
	const engine = createSampledEngine(createOfflineHost());
	await engine.load(instrumentsOf(plan.song));
	const { name, chunks } = exportFile(plan, { engine, device: Date });
	const bytes = await buffer(Readable.from(chunks));
	return success({ fileName: name, base64: bytes.toString('base64') });
}
