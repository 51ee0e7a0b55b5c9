import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';

interface WriteButtonProps {
	readonly label: string;
	/** False when the song refused the change. */
	readonly write: () => boolean;
	readonly onWritten: () => void;
}

export function WriteButton({ label, write, onWritten }: WriteButtonProps): ReactNode {
	return (
		<Footer>
			<Button grow label={label} onPress={() => write() && onWritten()} />
		</Footer>
	);
}
