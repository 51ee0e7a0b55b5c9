import { createStore, type StoreApi } from 'zustand/vanilla';

export interface NoticeAction {
	readonly label: string;
	run(): void;
}

export interface Notice {
	readonly message: string;
	readonly action?: NoticeAction;
}

/** Passing messages. A new one replaces the last. */
export interface Notices {
	readonly store: StoreApi<{ readonly current: Notice | null }>;
	show(message: string, action?: NoticeAction): void;
	dismiss(): void;
}

export function createNotices(): Notices {
	const store: Notices['store'] = createStore(() => ({ current: null as Notice | null }));
	return {
		store,
		show: (message, action) => store.setState({ current: { message, action } }),
		dismiss: () => store.setState({ current: null }),
	};
}
