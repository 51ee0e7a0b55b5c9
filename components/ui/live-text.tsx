import type { ComponentProps, ReactNode } from 'react';
import { Text } from './text';
import { useChangeAnnouncement } from './use-announcement';

/** A value that a screen reader says whenever it changes. */
export function LiveText(props: ComponentProps<typeof Text> & { children: string }): ReactNode {
	useChangeAnnouncement(props.children);
	return <Text aria-live="polite" {...props} />;
}
