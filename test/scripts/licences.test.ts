import { expect, it } from 'vitest';
import licences from '@/assets/data/licences.json';
import bundled from '@/scripts/licences/bundled.json';
import { collectLicences } from '@/scripts/licences/collect';

it('About carries the current licences (npm run build:licences renews them)', () => {
	expect(licences).toEqual(collectLicences(bundled));
});
