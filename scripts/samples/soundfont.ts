import { readFileSync } from 'node:fs';
import { SoundBankLoader, SpessaSynthProcessor, type BasicSoundBank } from 'spessasynth_core';
import { frames, SAMPLE_RATE } from '@domain/audio/waveform';
import type { Pitch } from '@domain/units';
import { correlation } from './signal';

const BLOCK = 128;
const DRUM_CHANNEL = 9;
const VELOCITY = 100;
const HELD_SECONDS = 4.8;

interface SourceNote {
	readonly program: number;
	readonly drums: boolean;
	readonly pitch: Pitch;
}

export function readSoundfont(path: string): BasicSoundBank {
	return SoundBankLoader.fromArrayBuffer(new Uint8Array(readFileSync(path)).buffer);
}

/** One held note, dry and in mono. */
export async function recordNote(font: BasicSoundBank, note: SourceNote): Promise<Float32Array> {
	const synth = new SpessaSynthProcessor(SAMPLE_RATE, { effectsEnabled: false });
	synth.soundBankManager.addSoundBank(font, 'main');
	await synth.ready;
	const channel = note.drums ? DRUM_CHANNEL : 0;
	synth.programChange(channel, note.program);
	synth.noteOn(channel, note.pitch, VELOCITY);

	const left = new Float32Array(frames(HELD_SECONDS));
	const right = new Float32Array(left.length);
	for (let at = 0; at < left.length; at += BLOCK) synth.process(left, right, at, BLOCK);
	// Sides that are out of phase would cancel each other, leaving a thin note.
	if (correlation(left, right) < 0) return left;
	return left.map((value, index) => (value + right[index]) / 2);
}
