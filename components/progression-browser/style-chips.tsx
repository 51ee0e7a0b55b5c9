import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { STYLES, type ProgressionStyle } from '@domain/song/progressions/progression-style';

interface StyleChipsProps {
	/** Null is every style. */
	readonly value: ProgressionStyle | null;
	readonly onChange: (style: ProgressionStyle | null) => void;
}

export function StyleChips({ value, onChange }: StyleChipsProps): ReactNode {
	return (
		<ChipRow>
			<Chip
				label="All"
				aria-label="All styles"
				selected={value === null}
				onPress={() => onChange(null)}
			/>
			{STYLES.map((style) => (
				<Chip
					key={style}
					label={style}
					selected={style === value}
					onPress={() => onChange(style === value ? null : style)}
				/>
			))}
		</ChipRow>
	);
}
