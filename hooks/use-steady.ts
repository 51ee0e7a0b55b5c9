import { useShallow } from 'zustand/react/shallow';

/** Gives the last render's object again for as long as its fields stay the same. */
export function useSteady<T>(value: T): T {
	return useShallow((same: T) => same)(value);
}
