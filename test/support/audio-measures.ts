import { between, correlation, dot, onsetFrame, spectrum } from '@/scripts/samples/signal';
import { frames, peak, SAMPLE_RATE } from '@domain/audio/waveform';
import { range } from '@domain/numbers';

/** The highest sample in dBFS; minus infinity for silence. */
export function peakDb(...channels) {
	return 20 * Math.log10(Math.max(...channels.map(peak)));
}

/** What a phone's one speaker plays. */
export function mono([left, right]) {
	return left.map((value, frame) => (value + right[frame]) / 2);
}

/** What is left of one stereo render when another is taken from it. */
export function difference(whole, part) {
	return whole.map((audio, side) => audio.map((value, frame) => value - part[side][frame]));
}

/** A stereo render, turned up or down to match another. */
export function levelledTo([model], channels) {
	const gain = dot(model, channels[0]) / dot(channels[0], channels[0]);
	return channels.map((audio) => audio.map((value) => value * gain));
}

const treble = (audio) => audio.subarray(1).map((value, frame) => value - audio[frame]);

/**
 * When a hit that is due at about this time is heard: where the sound is most like one of its
 * samples, plus the time that the sample itself takes to reach a tenth of its peak.
 */
export function onsetNear(audio, time, samples, reach = 0.008) {
	const from = Math.max(0, time - reach);
	const heard = treble(between(audio, from, time + reach + 0.02));
	const matches = samples.flatMap((sample) => {
		const attack = treble(between(sample, 0, 0.015));
		const rise = onsetFrame(between(sample, 0, 0.1), 0.1);
		return range(0, frames(time + reach - from)).map((lag) => ({
			frame: frames(from) + lag + rise,
			likeness: correlation(attack, heard.subarray(lag, lag + attack.length)) || 0,
		}));
	});
	const best = matches.reduce((most, match) => (match.likeness > most.likeness ? match : most));
	return best.frame / SAMPLE_RATE;
}

/** The strength of each pitch class from C2 to B5, C first; the strongest is 1. */
function chroma(audio) {
	const powerAt = spectrum(audio);
	const strengths = range(0, 12).map((pitchClass) =>
		[36, 48, 60, 72].reduce((sum, c) => sum + Math.sqrt(powerAt(c + pitchClass)), 0),
	);
	const strongest = Math.max(...strengths);
	return strengths.map((strength) => strength / strongest);
}

/** Which of the 24 major and minor triads the sound is most like. */
export function heardTriad(audio) {
	const strengths = chroma(audio);
	const triads = range(0, 12).flatMap((root) => [
		{ root, quality: 'maj' },
		{ root, quality: 'm' },
	]);
	const fit = ({ root, quality }) =>
		[0, quality === 'm' ? 3 : 4, 7].reduce(
			(sum, step) => sum + strengths[(root + step) % 12],
			0,
		);
	return triads.reduce((best, triad) => (fit(triad) > fit(best) ? triad : best));
}
