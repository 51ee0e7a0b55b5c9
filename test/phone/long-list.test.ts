import { expect, it } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createElement, startTransition, Suspense, use } from 'react';
import { ScrollView, Text } from 'react-native';
import { LongList } from '@/components/ui/long-list';
import { seededRandom } from '@/dev/seeded-random';
import { range } from '@domain/numbers';
import { wait } from './support/phone';

const ALL = range(0, 60).map((number) => ({ id: `Row ${number}` }));

const listOf = (items) =>
	createElement(LongList, {
		items,
		idOf: ({ id }) => id,
		renderRow: ({ id }) => createElement(Text, null, id),
	});

const drawnRows = () => screen.getAllByText(/^Row/).map(({ props }) => ({ id: props.children }));

function scrollTo(y, height) {
	const size = (tall) => ({ width: 390, height: tall });
	fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
		nativeEvent: {
			contentOffset: { x: 0, y },
			contentSize: size(height),
			layoutMeasurement: size(844),
		},
	});
}

it('draws only rows that exist, however it is scrolled and filtered', async () => {
	const random = seededRandom(3);
	render(listOf(ALL));
	for (let turn = 0; turn < 30; turn++) {
		const rarity = 1 + random.below(6);
		const items = ALL.filter((_, at) => at === 0 || random.below(rarity) === 0);
		screen.rerender(listOf(items));
		expect(items).toEqual(expect.arrayContaining(drawnRows()));
		await wait(40, () => scrollTo(random.below(100 * items.length), 100 * items.length));
	}
});

it('is unharmed by new items in a render that React abandons', async () => {
	const never = new Promise(() => {});
	const Stall = () => use(never);
	const page = (items, ...rest) => createElement(Suspense, null, listOf(items), ...rest);
	const few = ALL.slice(0, 3);
	render(page(few));
	await wait(40);
	await wait(40, () => startTransition(() => screen.rerender(page(ALL, createElement(Stall)))));
	screen.rerender(page(few));
	expect(drawnRows()).toEqual(few);
});
