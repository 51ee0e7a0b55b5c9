import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import {
	useEffect,
	useEffectEvent,
	type PropsWithChildren,
	type ReactElement,
	type ReactNode,
} from 'react';
import { IsScreenInFront } from '@/components/ui/toast-clearance';
import { useServices } from '@/hooks/use-services';

/** The browser's Back leaves a screen. It is taken first, so whatever the screen opens comes before. */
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

function InFrontProvider({ children }: PropsWithChildren): ReactNode {
	return <IsScreenInFront value={useIsFocused()}>{children}</IsScreenInFront>;
}

export function screenLayout({ children }: PropsWithChildren): ReactElement {
	return (
		<InFrontProvider>
			<BrowserBack />
			{children}
		</InFrontProvider>
	);
}
