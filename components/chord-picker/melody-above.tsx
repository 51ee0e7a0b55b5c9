import {
	createContext,
	use,
	useDeferredValue,
	type PropsWithChildren,
	type ReactNode,
} from 'react';
import { exposedInRepeats } from '@domain/harmony/melody-fit';
import type { Song, Span } from '@domain/song/song';
import type { PitchClass } from '@domain/units';

/** One value for every block without a melody, so that no tile is drawn again between them. */
const NO_NOTES: readonly PitchClass[] = [];
const Notes = createContext(NO_NOTES);

interface MelodyAboveProps extends PropsWithChildren {
	readonly song: Song;
	readonly block: Span;
}

/** Tells the tiles inside which melody notes their chords must suit. They learn it after the sheet has risen. */
export function MelodyAbove({ song, block, children }: MelodyAboveProps): ReactNode {
	const notes = exposedInRepeats(song, block);
	return <Notes value={useDeferredValue(notes.length > 0 ? notes : NO_NOTES)}>{children}</Notes>;
}

export function useMelodyAbove(): readonly PitchClass[] {
	return use(Notes);
}
