import { PROGRESSIONS } from '@domain/song/progressions/progression-library';

export function progressionNamed(name: string) {
	const progression = PROGRESSIONS.find((each) => each.name === name);
	if (!progression) throw new Error(`No progression is called ${name}.`);
	return progression;
}
