import { memo, type ReactNode } from 'react';

interface FrozenProps {
	readonly when: boolean;
	readonly children: ReactNode;
}

/** Keeps showing the children it last had, so that a closing sheet does not change as it leaves. */
export const Frozen = memo(
	function Frozen({ children }: FrozenProps): ReactNode {
		return children;
	},
	(_previous, next) => next.when,
);
