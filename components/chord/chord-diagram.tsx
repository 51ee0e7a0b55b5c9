import type { ReactNode } from 'react';
import { G, Path, Svg, Text } from 'react-native-svg';
import { FONTS } from '@/lib/theme/typography';
import type { Fingering } from '@domain/fingering/fingering';
import { DIAGRAM, diagramPaths } from './diagram-paths';

interface ChordDiagramProps {
	readonly fingering: Fingering;
	/** The side of the square that it fits in. */
	readonly size: number;
	readonly ink: string;
	/** What it lies on, which is the colour of the fingers' numbers. */
	readonly ground: string;
	readonly hasCapo: boolean;
}

const DOT = 18;
const SMALLEST_TEXT = 8.5;
/** Drawn smaller than this, the fingers' numbers could not be read. */
const NUMBERED_SCALE = 0.7;

export function ChordDiagram({
	fingering,
	size,
	ink,
	ground,
	hasCapo,
}: ChordDiagramProps): ReactNode {
	const { firstFret, firstFretY, left, right, ...paths } = diagramPaths(fingering);
	const scale = size / DIAGRAM.width;
	const line = Math.max(1.3, 0.9 / scale);
	const fretSize = Math.max(15, SMALLEST_TEXT / scale);
	const fretWidth = 0.6 * fretSize * String(firstFret).length;
	const fretLeft = left - DOT / 2 - 2 - fretWidth;
	const overhang = hasCapo ? 7 : 0;
	const number = (
		value: number,
		x: number,
		y: number,
		fontSize: number,
		fill: string,
	): ReactNode => (
		<Text
			key={value}
			x={x}
			y={y + 0.36 * fontSize}
			fontSize={fontSize}
			fontFamily={FONTS.bold}
			textAnchor="middle"
			fill={fill}
		>
			{value}
		</Text>
	);
	return (
		<Svg
			width={size}
			height={DIAGRAM.height * scale}
			viewBox={`${Math.min(0, fretLeft)} 0 ${DIAGRAM.width} ${DIAGRAM.height}`}
		>
			<G stroke={ink} strokeLinecap="round" fill="none">
				<Path d={paths.grid} strokeWidth={line} opacity={0.72} />
				{firstFret === 1 && (
					<Path
						d={`M${left - overhang} ${DIAGRAM.top - 2}H${right + overhang}`}
						strokeWidth={hasCapo ? 9 : 5}
					/>
				)}
				<Path d={paths.marks} strokeWidth={line * 1.3} />
				<Path d={paths.presses} strokeWidth={DOT} />
			</G>
			{firstFret > 1 &&
				number(firstFret, fretLeft + fretWidth / 2, firstFretY, fretSize, ink)}
			{scale >= NUMBERED_SCALE &&
				paths.fingers.map(({ finger, x, y }) => number(finger, x, y, 12, ground))}
		</Svg>
	);
}
