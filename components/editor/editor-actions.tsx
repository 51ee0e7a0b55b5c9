import Redo from 'lucide-react-native/icons/redo-2';
import Share from 'lucide-react-native/icons/share';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { useCanRedo, useCanUndo } from '@/hooks/use-editor';
import { useServices } from '@/hooks/use-services';
import type { OpenProps } from './destinations';

export function EditorActions({ onOpen }: OpenProps): ReactNode {
	const { editor } = useServices();
	return (
		<>
			<IconButton
				icon={Undo}
				label="Undo"
				repeats
				disabled={!useCanUndo()}
				onPress={editor.undo}
			/>
			<IconButton
				icon={Redo}
				label="Redo"
				repeats
				disabled={!useCanRedo()}
				onPress={editor.redo}
			/>
			<IconButton icon={Share} label="Export" onPress={() => onOpen('export')} />
		</>
	);
}
