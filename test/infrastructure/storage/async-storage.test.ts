import AsyncStorage from '@react-native-async-storage/async-storage';
import { describe, expect, it, vi } from 'vitest';
import { createAsyncStorage } from '@infrastructure/storage/async-storage';

vi.mock('@react-native-async-storage/async-storage', () => ({
	default: { setItem: vi.fn(), removeItem: vi.fn() },
}));

const { setItem, removeItem } = vi.mocked(AsyncStorage);

describe('the AsyncStorage adapter', () => {
	it('pads a short value, so that iOS gives it a file of its own', async () => {
		setItem.mockResolvedValueOnce();
		expect(await createAsyncStorage().setItem('key', '{"bars":4}')).toBe('written');
		const [, written] = setItem.mock.lastCall!;
		expect(written.length).toBeGreaterThan(1024);
		expect(JSON.parse(written)).toEqual({ bars: 4 });
	});

	it('tells a full disk from other failures', async () => {
		setItem.mockRejectedValueOnce(new Error('database or disk is full (code 13)'));
		removeItem.mockRejectedValueOnce(new Error('Database Error'));
		expect(await createAsyncStorage().setItem('key', '{}')).toBe('full');
		expect(await createAsyncStorage().removeItem('key')).toBe('failed');
	});
});
