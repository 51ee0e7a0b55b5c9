import { readFingering, type Fingering } from '@domain/fingering/fingering';

/** The library has slash shapes for few chords. These are open chords with another lowest note. */
const BY_NAME = {
	'C/B': 'x22010 023010',
	'Cadd9/G': '332030 231040',
	'D/C#': 'x40232 040132',
	'D/E': '000232 000132',
	'D7/F#': '200212 200314',
	'Dadd9/F#': '200230 100230',
	'Dsus4/F#': '200233 100234',
	'Dm/C': 'x30231 030241',
	'E7/G#': '420100 420100',
	'Fmaj7/C': 'x33210 034210',
	'A7/C#': 'x42223 031112',
	'Am/G#': '402210 402310',
	'Bm/A': 'x04432 003421',
	'B/D#': 'xx1402 001402',
};

export const OPEN_SLASHES: readonly Fingering[] = Object.values(BY_NAME).map(readFingering);
