// Draws every icon from assets/images/logo.svg. Needs `rsvg-convert` (Debian's `librsvg2-bin`).
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

interface Icon {
	readonly pixels: number;
	/** The size of the drawing inside the picture. */
	readonly zoom: number;
	readonly css: string;
	readonly folder?: string;
}

const FOLDER = 'assets/images';
const SIDE = 1024;
const NO_SKY = '#sky { display: none }';
const WIDE_SKY = '#sky { transform: translate(-72px, -72px) scale(1.14) }';
const ROUNDED = '#sky { rx: 230px }';

const ICONS: Readonly<Record<string, Icon>> = {
	icon: { pixels: SIDE, zoom: 1, css: '' },
	// Android's masks are only sure to leave a circle of 61% of the width.
	'adaptive-icon': { pixels: SIDE, zoom: 0.68, css: NO_SKY },
	'monochrome-icon': {
		pixels: SIDE,
		zoom: 0.68,
		css: `${NO_SKY} #lark { filter: brightness(0) }`,
	},
	'splash-icon': { pixels: SIDE, zoom: 1, css: NO_SKY },
	favicon: { pixels: 192, zoom: 1, css: ROUNDED },
	'icon-192': { pixels: 192, zoom: 1, css: ROUNDED, folder: 'public' },
	'icon-512': { pixels: 512, zoom: 1, css: ROUNDED, folder: 'public' },
	// A browser's masks leave a circle of 80%.
	'icon-maskable': { pixels: 512, zoom: 0.88, css: WIDE_SKY, folder: 'public' },
};

const logo = readFileSync(`${FOLDER}/logo.svg`, 'utf8');

for (const [name, { pixels, zoom, css, folder = FOLDER }] of Object.entries(ICONS)) {
	const side = SIDE / zoom;
	const corner = (SIDE - side) / 2;
	const input = logo.replace(
		/viewBox="[^"]*">/,
		`viewBox="${corner} ${corner} ${side} ${side}"><style>${css}</style>`,
	);
	const size = [`--width=${pixels}`, `--height=${pixels}`];
	execFileSync('rsvg-convert', [...size, `--output=${folder}/${name}.png`], { input });
}
