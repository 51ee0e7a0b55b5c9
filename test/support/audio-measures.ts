import { frames, peak, spectrum } from '@/scripts/samples/signal';
import { range } from '@domain/numbers';
import { SAMPLE_RATE } from '@infrastructure/audio/sample';

/** The highest sample in dBFS; minus infinity for silence. */
export function peakDb(audio) {
	return 20 * Math.log10(peak(audio));
}

/** When the hit that is due at about this time begins: where the treble's energy jumps most. */
export function onsetNear(audio, time, reach = 0.03) {
	const slope = (frame) => (audio[frame] ?? 0) - (audio[frame - 1] ?? 0);
	const energy = (from, to) => range(from, to).reduce((sum, at) => sum + slope(at) ** 2, 1e-6);
	const jumps = range(frames(time - reach), frames(time + reach)).map((frame) => ({
		frame,
		size: energy(frame, frame + frames(0.001)) / energy(frame - frames(0.004), frame),
	}));
	return jumps.reduce((best, jump) => (jump.size > best.size ? jump : best)).frame / SAMPLE_RATE;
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
