import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { SAMPLE_RATE } from '@domain/audio/waveform';
import type { Sample, SoundId } from '@infrastructure/audio/sample';

export interface BuiltSample {
	readonly sound: SoundId;
	/** Scaled so that its peak is 1. */
	readonly audio: Float32Array;
	readonly facts: Omit<Sample, 'file'>;
}

const FLAC_OPTIONS = [
	...['--silent', '--best', '--no-padding', '--no-seektable', '--force-raw-format'],
	...['--endian=little', '--sign=signed', '--channels=1', '--bps=16'],
	`--sample-rate=${SAMPLE_RATE}`,
];

/** Android keeps only `[a-z0-9_]` of an asset's name, so the pitch goes by its number. */
function nameOf({ sound, facts }: BuiltSample): string {
	return `${sound}_${facts.pitch}`;
}

function manifest(samples: readonly BuiltSample[]): string {
	const entry = (sample: BuiltSample): string =>
		`{ file: ${nameOf(sample)}, ${JSON.stringify(sample.facts).slice(1)}`;
	const sounds = [...new Set(samples.map(({ sound }) => sound))].map(
		(id) => `${id}: [${samples.filter(({ sound }) => sound === id).map(entry)}]`,
	);
	return [
		'// Written by `npm run build:samples`.',
		...samples.map(nameOf).map((name) => `import ${name} from './${name}.flac';`),
		`\nexport const SAMPLE_BANK = {\n${sounds}};`,
	].join('\n');
}

export async function writeBank(folder: string, samples: readonly BuiltSample[]): Promise<void> {
	for (const sample of samples) {
		const input = Int16Array.from(sample.audio, (value) => Math.round(value * 32_767));
		const file = `${folder}/${nameOf(sample)}.flac`;
		execFileSync('flac', [...FLAC_OPTIONS, '-o', file, '-'], { input });
	}
	const filepath = `${folder}/sample-bank.ts`;
	const style = await resolveConfig(filepath);
	writeFileSync(filepath, await format(manifest(samples), { ...style, filepath }));
}
