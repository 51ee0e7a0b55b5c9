import { afterEach, beforeEach, expect, jest } from '@jest/globals';

// Each library's own mock of its native half, where it ships one.
jest.mock('@react-native-async-storage/async-storage', () =>
	jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
	'react-native-safe-area-context',
	() => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
	jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({
	...jest.requireActual('expo-haptics'),
	impactAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-keep-awake', () => ({
	activateKeepAwakeAsync: jest.fn(async () => undefined),
	deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

// The measuring half of FlashList's jestSetup; its other half names an export that is gone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
	const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
	return {
		...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
		measureParentSize: box(844),
		measureFirstChildLayout: box(844),
		measureItemLayout: box(100),
	};
});

const complaints = [];

beforeEach(() => {
	jest.useFakeTimers();
	jest.clearAllMocks();
	// The test renderer's views have no native tags, and a sheet asks for its list's.
	jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(
		() => 1,
	);
	for (const level of ['warn', 'error']) {
		jest.spyOn(console, level).mockImplementation((...words) =>
			complaints.push(words.join(' ')),
		);
	}
});

afterEach(() => expect(complaints.splice(0)).toEqual([]));
