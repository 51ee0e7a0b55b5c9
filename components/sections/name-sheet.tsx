import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/ui/chip';
import { Grid } from '@/components/ui/grid';
import { NameDialog } from '@/components/ui/rename-dialog';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { readSectionName } from '@domain/song/sections/heading-edits';
import { SECTION_KINDS } from '@domain/song/sections/section-kind';

interface NameSheetProps extends Omit<SheetProps, 'children' | 'flush'> {
	readonly name?: string;
	readonly onName: (name: string) => void;
}

/** Names a section: one tap for the usual names, and a dialog for any other. */
export function NameSheet({ name = '', onName, ...sheet }: NameSheetProps): ReactNode {
	const [typing, setTyping] = useState(false);
	const closing = (then: () => void) => () => {
		sheet.onClose();
		then();
	};
	return (
		<>
			<Sheet {...sheet}>
				<Grid columns={2}>
					{SECTION_KINDS.map((kind) => (
						<Chip
							repeats={false}
							key={kind}
							label={kind}
							selected={kind === name}
							onPress={closing(() => onName(kind))}
						/>
					))}
					<Chip
						repeats={false}
						icon={Pencil}
						label="Your own"
						onPress={closing(() => setTyping(true))}
					/>
				</Grid>
			</Sheet>
			<NameDialog
				open={typing}
				onClose={() => setTyping(false)}
				heading={sheet.title}
				label="Name"
				confirmLabel="Done"
				name={name}
				readName={readSectionName}
				onName={onName}
			/>
		</>
	);
}
