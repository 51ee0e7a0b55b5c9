import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FloatingPlayer, PLAYER_PADDING } from '@/components/ui/floating-player';
import type { ProgressionSetup } from '@domain/accompaniment/progression-song';
import { describeKeyAndTempo } from '@domain/song/describe-song';
import { progressionBeats, progressionKey } from '@domain/song/progressions/progression';
import type { Beats } from '@domain/units';
import { ChordStrip } from './chord-strip';

interface PreviewPlayerProps {
	readonly setup: ProgressionSetup;
	readonly onPlayFrom: (beat: Beats) => void;
	readonly onUse: () => void;
}

const PLACE = { position: 'absolute', left: 0, right: 0, bottom: 0 } as const;

export function PreviewPlayer({ setup, onPlayFrom, onUse }: PreviewPlayerProps): ReactNode {
	const { progression, keyRoot, tempo } = setup;
	const setting = describeKeyAndTempo(progressionKey(progression, keyRoot), tempo);
	return (
		<View style={PLACE}>
			<FloatingPlayer
				source="progression preview"
				title={progression.name}
				beats={progressionBeats(progression)}
				describe={() => setting}
				action={<Button label="Use this" onPress={onUse} />}
			>
				<ChordStrip setup={setup} inset={PLAYER_PADDING} onPlayFrom={onPlayFrom} />
			</FloatingPlayer>
		</View>
	);
}
