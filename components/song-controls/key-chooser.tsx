import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/chip';
import { Grid } from '@/components/ui/grid';
import { range } from '@domain/numbers';
import { tonicName, type Key } from '@domain/theory/key';
import { spokenNote } from '@domain/theory/naming/speech';
import type { PitchClass } from '@domain/units';

interface KeyChooserProps {
	readonly value: Key;
	readonly onChange: (root: PitchClass) => void;
}

/** The twelve roots, each spelled for the scale. */
export function KeyChooser({ value, onChange }: KeyChooserProps): ReactNode {
	return (
		<Grid columns={6}>
			{range(0, 12).map((root) => {
				const name = tonicName({ root, scale: value.scale });
				return (
					<Chip
						key={root}
						label={name}
						aria-label={`Key of ${spokenNote(name)}`}
						selected={root === value.root}
						onPress={() => onChange(root)}
					/>
				);
			})}
		</Grid>
	);
}
