import { expect, it } from 'vitest';
import bundled from '@/assets/data/fingerings.json';
import { fingeringTable } from '@/scripts/fingerings/table';

it('bundles the shapes that the library gives (if not, run `npm run build:fingerings`)', () => {
	expect(bundled).toEqual(fingeringTable());
});
