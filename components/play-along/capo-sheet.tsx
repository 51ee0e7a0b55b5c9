import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChordDiagram } from '@/components/chord/chord-diagram';
import { chordFace } from '@/components/chord/chord-face';
import { ChordSymbol } from '@/components/chord/chord-symbol';
import { useContentWidth } from '@/components/ui/app-size';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import type { OverlayProps } from '@/components/ui/sheet-frame';
import { ValueSlider } from '@/components/ui/value-slider';
import { useServices } from '@/hooks/use-services';
import { RADIUS } from '@/lib/theme/shapes';
import { useTheme } from '@/lib/theme/theme';
import { chordUses, describeCapo, easiestCapo, heldShape, setCapo } from '@domain/fingering/capo';
import type { FrettedInstrument } from '@domain/fingering/fingering';
import { spokenFingering } from '@domain/fingering/spoken-fingering';
import { keyOf, MAX_CAPO, type Song } from '@domain/song/song';
import type { Chord } from '@domain/theory/chord';
import { keyName } from '@domain/theory/key';

interface CapoProps {
	readonly song: Song;
	readonly instrument: FrettedInstrument;
}

const SHAPES_SHOWN = 4;
const GAP = 6;

function ShapeTile({ song, instrument, chord }: CapoProps & { readonly chord: Chord }): ReactNode {
	const width = (useContentWidth() + GAP) / SHAPES_SHOWN - GAP;
	const { held, key, fingering } = heldShape(song, chord, instrument);
	const face = chordFace(held, key);
	const { container, text } = useTheme().roles[face.role];
	return (
		<View
			accessible
			role="img"
			aria-label={`${face.spoken}, ${spokenFingering(fingering, key)}`}
			style={[styles.tile, { width, backgroundColor: container }]}
		>
			<ChordSymbol
				symbol={chordFace(fingering.simpler ?? held, key).symbol}
				color={text}
				width={width - GAP}
				size={19}
			/>
			<ChordDiagram
				fingering={fingering}
				size={width}
				ink={text}
				ground={container}
				hasCapo={song.capo > 0}
			/>
		</View>
	);
}

function CapoForm({ song, instrument }: CapoProps): ReactNode {
	const { editor } = useServices();
	const easiest = easiestCapo(song, instrument);
	const place = (fret: number): void => void editor.apply((open) => setCapo(open, fret));
	return (
		<>
			<View style={styles.tiles}>
				{chordUses(song)
					.slice(0, SHAPES_SHOWN)
					.map(({ chord }, rank) => (
						<ShapeTile key={rank} song={song} instrument={instrument} chord={chord} />
					))}
			</View>
			<ValueSlider
				label="Fret"
				reading={describeCapo(song.capo)}
				value={song.capo}
				min={0}
				max={MAX_CAPO}
				onChange={place}
			/>
			<Chip
				label={`Easiest shapes: ${describeCapo(easiest).toLowerCase()}`}
				selected={song.capo === easiest}
				style={styles.easiest}
				onPress={() => place(easiest)}
			/>
		</>
	);
}

export function CapoSheet({ song, instrument, ...sheet }: CapoProps & OverlayProps): ReactNode {
	return (
		<Sheet
			title="Capo"
			subtitle={`Your shapes change. The band stays in ${keyName(keyOf(song))}.`}
			{...sheet}
		>
			<CapoForm song={song} instrument={instrument} />
		</Sheet>
	);
}

const styles = StyleSheet.create({
	easiest: { alignSelf: 'flex-start' },
	tiles: { flexDirection: 'row', justifyContent: 'center', gap: GAP },
	tile: {
		paddingTop: 6,
		paddingBottom: 12,
		gap: 2,
		borderRadius: RADIUS.large,
		alignItems: 'center',
	},
});
