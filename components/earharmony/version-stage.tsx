import type { ReactNode } from 'react';
import { useHearing, useSoundingChord } from '@/hooks/use-earharmony';
import { useServices } from '@/hooks/use-services';
import { nearestChord, trialSpan, type Trial } from '@domain/harmony/trial';
import { neighbours } from '@domain/song/blocks';
import { barAt, keyOf, type ChordEvent } from '@domain/song/song';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { StageCards } from './stage-cards';

/** Follows a version from chord to chord as it plays. */
export function VersionStage({ trial }: { readonly trial: Trial }): ReactNode {
	const { earharmony } = useServices();
	const { song } = trial;
	const key = keyOf(song);
	const changes = useHearing() === 'original' ? undefined : trial.version?.changes;
	const shown = (chord: ChordEvent): ChordEvent => ({ ...chord, ...changes?.get(chord.id) });

	const sounding = useSoundingChord(song);
	const chord = sounding ?? nearestChord(song, trialSpan(trial).startBeat) ?? trial.chord;
	const { previous, next } = neighbours(song, chord);
	return (
		<StageCards
			songKey={key}
			chord={shown(chord)}
			caption={
				changes?.has(chord.id)
					? `was ${chordSymbol(chord, key)}`
					: `bar ${barAt(song, chord.startBeat) + 1}`
			}
			previous={previous && shown(previous)}
			next={next && shown(next)}
			lit={sounding && 'chord'}
			onPress={() => earharmony.hear(shown(chord))}
		/>
	);
}
