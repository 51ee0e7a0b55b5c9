import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useSaveError } from '@/hooks/use-library';
import { useAudioFailed } from '@/hooks/use-transport';
import { Banner } from './banner';

/** What is wrong while a song is open: it cannot be saved, or it cannot be heard. */
export function SongBanners({ style }: Pick<ViewProps, 'style'>): ReactNode {
	const saveError = useSaveError();
	return (
		<>
			{saveError !== null && <Banner message={saveError} style={style} />}
			{useAudioFailed() && (
				<Banner
					icon={VolumeOff}
					message="Sound could not start. You can still edit and export."
					style={style}
				/>
			)}
		</>
	);
}
