import { success, type Result } from '@domain/result';
import { progressionChart, progressionKey } from '@domain/song/progressions/progression';
import { PROGRESSIONS } from '@domain/song/progressions/progression-library';
import { chartAnswer } from '../probe-format';

export function answer(): Result<object> {
	return success({
		progressions: PROGRESSIONS.map((progression) => ({
			id: progression.id,
			name: progression.name,
			style: progression.style,
			chords: chartAnswer(progressionChart(progression), progressionKey(progression)),
		})),
	});
}
