import type { Part, Span } from '../song/song';
import type { Pitch } from '../units';
import type { InstrumentId } from './instrument';

export type Track = Part | 'melody';

export interface PlayedNote extends Span {
	readonly track: Track;
	readonly instrument: InstrumentId;
	readonly pitch: Pitch;
	readonly velocity: number;
}
