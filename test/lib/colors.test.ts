import { argbFromHex, Contrast, lstarFromArgb } from '@material/material-color-utilities';
import { describe, expect, it } from 'vitest';
import bundled from '@/assets/data/colors.json';
import { colorsOf, roleColorsOf } from '@/lib/theme/colors';
import { PALETTE } from '@/scripts/colors/palette';
import { seenDistance, VISIONS } from '@/test/support/colour-vision';
import { ACCENTS } from '@domain/settings';
import { ROLES } from '@domain/theory/role';

const contrast = (...pair) =>
	Contrast.ratioOfTones(...pair.map((hex) => lstarFromArgb(argbFromHex(hex))));

const SURFACES = [
	'background',
	'surfaceContainer',
	'surfaceContainerHigh',
	'surfaceContainerHighest',
	'surfaceRaised',
	'primaryContainer',
];
const GROUNDS = {
	onSurface: SURFACES,
	onSurfaceVariant: SURFACES,
	primary: SURFACES,
	error: SURFACES,
	onPrimary: ['primary'],
	onPrimaryContainer: ['primaryContainer'],
	onError: ['error'],
	onErrorContainer: ['errorContainer'],
	inverseOnSurface: ['inverseSurface'],
};

describe.each([
	['light', false],
	['dark', true],
])('the %s theme', (_name, isDark) => {
	it.each(ACCENTS)('keeps text at 4.5 to 1 with the %s accent', (accent) => {
		const colors = colorsOf(accent, isDark);
		for (const [ink, grounds] of Object.entries(GROUNDS)) {
			for (const ground of grounds)
				expect(
					contrast(colors[ink], colors[ground]),
					`${ink} on ${ground}`,
				).toBeGreaterThanOrEqual(4.5);
		}
	});

	it.each(Object.keys(VISIONS))('keeps the four roles far apart for %s vision', (vision) => {
		for (const [index, role] of ROLES.entries()) {
			for (const other of ROLES.slice(index + 1)) {
				const [a, b] = [role, other].map((each) => roleColorsOf(each, isDark));
				const pair = `${role} and ${other}`;
				expect(seenDistance(a.container, b.container, vision), pair).toBeGreaterThan(12);
				expect(seenDistance(a.solid, b.solid, vision), pair).toBeGreaterThan(18);
			}
		}
	});

	it.each(ROLES)('shows text and melody notes on the wash of a %s chord', (role) => {
		const { wash } = roleColorsOf(role, isDark);
		const { onSurface, primary } = colorsOf('blue', isDark);
		expect(contrast(onSurface, wash)).toBeGreaterThanOrEqual(4.5);
		expect(contrast(primary, wash)).toBeGreaterThanOrEqual(3);
	});

	it.each(ROLES)('keeps the text of a %s chord at 4.5 to 1', (role) => {
		const { container, text, subtext } = roleColorsOf(role, isDark);
		expect(
			Math.min(contrast(text, container), contrast(subtext, container)),
		).toBeGreaterThanOrEqual(4.5);
	});
});

it.each(ROLES)('keeps a %s chord from looking like an error in the dark theme', (role) => {
	const { container } = roleColorsOf(role, true);
	expect(seenDistance(container, colorsOf('blue', true).errorContainer, 'usual')).toBeGreaterThan(
		12,
	);
});

it('bundles what `npm run build:colors` writes', () => {
	expect(bundled).toEqual(PALETTE);
});
