import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '@/hooks/use-services';
import { RecoveryScreen } from './recovery-screen';

/** Songs live in the services, outside React, so they outlast a render error. */
export function RecoveryBoundary({ children }: { readonly children: ReactNode }): ReactNode {
	const { playback, library } = useServices();

	function rescue(): void {
		// Stopping comes first, because it writes a take in progress into the song.
		playback.silence();
		void library.close();
	}

	return (
		<ErrorBoundary
			// Named inside a function, the screen is not loaded at launch.
			fallbackRender={(failure) => <RecoveryScreen {...failure} />}
			onError={rescue}
		>
			{children}
		</ErrorBoundary>
	);
}
