// Builds assets/samples. Needs Debian's `flac` and `musescore-general-soundfont-lossless`.
import { copyFileSync, mkdirSync, rmSync } from 'node:fs';
import type { BasicSoundBank } from 'spessasynth_core';
import { peak, SAMPLE_RATE } from '@domain/audio/waveform';
import type { Pitch } from '@domain/units';
import type { SoundId } from '@infrastructure/audio/sample';
import { loudness, strikeLoudness } from './loudness';
import { programOf, RECIPES } from './recipes';
import { shapeSample } from './shape';
import { readSoundfont, recordNote } from './soundfont';
import { centsSharp } from './tuning';
import { writeBank, type BuiltSample } from './write-bank';

const SOUNDFONT = '/usr/share/sounds/sf2/MuseScore_General_Full.sf2';
const NOTICES = '/usr/share/doc/musescore-general-soundfont-lossless/copyright';
const FOLDER = 'assets/samples';
const BANK_LUFS = -23;
/** Without a limit, a very short note would need a harsh peak to measure as loud as the rest. */
const MAX_PITCHED_PEAK = 0.25;

async function buildSound(font: BasicSoundBank, sound: SoundId): Promise<BuiltSample[]> {
	const recipe = RECIPES[sound];
	const { drums, loopStart } = recipe;
	const record = async (pitch: Pitch): Promise<Float32Array> =>
		shapeSample(
			await recordNote(font, { program: programOf(sound), drums, pitch }),
			recipe,
			pitch,
		);
	const notes = await Promise.all(recipe.pitches.map(record));
	const levels = notes.map((audio) => (loopStart ? loudness(audio) : strikeLoudness(audio)));

	return notes.map((audio, index) => {
		const pitch = recipe.pitches[index];
		const height = peak(audio);
		// A kit keeps its own balance: every drum moves as far as its first, the kick.
		const gain = height * 10 ** ((BANK_LUFS - levels[drums ? 0 : index]) / 20);
		return {
			sound,
			audio: audio.map((value) => value / height),
			facts: {
				pitch,
				gain: Number((drums ? gain : Math.min(gain, MAX_PITCHED_PEAK)).toPrecision(3)),
				cents: drums ? undefined : centsSharp(audio, pitch),
				loopStart,
			},
		};
	});
}

async function build(): Promise<void> {
	const font = readSoundfont(SOUNDFONT);
	const samples: BuiltSample[] = [];
	for (const sound of Object.keys(RECIPES) as SoundId[]) {
		samples.push(...(await buildSound(font, sound)));
	}
	rmSync(FOLDER, { recursive: true, force: true });
	mkdirSync(FOLDER);
	await writeBank(FOLDER, samples);
	copyFileSync(NOTICES, `${FOLDER}/LICENSE.txt`);

	const seconds = samples.reduce((sum, { audio }) => sum + audio.length, 0) / SAMPLE_RATE;
	console.log(`Wrote ${samples.length} samples, ${Math.round(seconds)} s in all, to ${FOLDER}.`);
}

void build();
