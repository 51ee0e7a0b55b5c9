import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactElement } from 'react';
import { useServices } from '@/hooks/use-services';

function BrowserBack(): null {
	const { device } = useServices();
	const isFirst = useRoute().name === 'SongList';
	const goBack = useEffectEvent(useNavigation().goBack);
	useEffect(
		() => (isFirst ? undefined : device.takeBrowserBack(() => goBack())),
		[isFirst, device],
	);
	return null;
}

/** The browser's Back leaves a screen. It is taken first, so whatever the screen opens comes before. */
export function withBrowserBack({ children }: PropsWithChildren): ReactElement {
	return (
		<>
			<BrowserBack />
			{children}
		</>
	);
}
