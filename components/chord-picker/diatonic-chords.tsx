import { useMemo, type ReactNode } from 'react';
import { fittingChords } from '@domain/harmony/fitting-chords';
import { neighbours } from '@domain/song/blocks';
import { keyOf, type Song, type Span } from '@domain/song/song';
import type { Chord } from '@domain/theory/chord';
import { diatonicSevenths, diatonicTriads } from '@domain/theory/diatonic';
import { keyName } from '@domain/theory/key';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { ChordList, type ChordListProps, type Section } from './chord-list';

interface DiatonicChordsProps extends ChordListProps {
	readonly song: Song;
	readonly block: Span;
}

function fitsTitle(song: Song, block: Span): string {
	const { previous, next } = neighbours(song, block);
	const [before, after] = [previous, next].map(
		(chord) => chord && chordSymbol(chord, keyOf(song)),
	);
	if (before && after && previous !== next) return `Fits between ${before} and ${after}`;
	if (before) return `Fits after ${before}`;
	return after ? `Fits before ${after}` : 'Good to start with';
}

function section(title: string, chords: readonly Chord[]): Section {
	return { title, columns: 4, tiles: chords.map((chord) => ({ chord })) };
}

export function DiatonicChords({ song, block, ...list }: DiatonicChordsProps): ReactNode {
	const { songKey } = list;
	const sections = useMemo(
		() => [
			section(fitsTitle(song, block), fittingChords(song, block)),
			section(`The seven chords of ${keyName(songKey)}`, diatonicTriads(songKey)),
			section('Sevenths: the same, but richer', diatonicSevenths(songKey)),
		],
		[song, block, songKey],
	);
	return <ChordList sections={sections} {...list} />;
}
