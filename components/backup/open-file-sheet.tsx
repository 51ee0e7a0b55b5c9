import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFileOpening } from '@/hooks/use-backup';
import { useServices } from '@/hooks/use-services';
import { faultsOf, overlapsOf, type FileContents } from '@domain/song/file-contents';
import { counted } from '@domain/wording';
import { SongsToAdd } from './songs-to-add';

interface OpenFileSheetProps {
	readonly onAdded: () => void;
	/** Called once a song is open in the editor. */
	readonly onOpened: () => void;
}

function Progress({ label }: { readonly label: string }): ReactNode {
	return <ProgressBar label={label} progress={useFileOpening((state) => state.progress)} />;
}

function Preview({ contents }: { readonly contents: FileContents }): ReactNode {
	const overlaps = overlapsOf(contents);
	const faults = faultsOf(contents);
	return (
		<>
			{contents.toAdd.length > 0 && <SongsToAdd songs={contents.toAdd} />}
			{overlaps !== '' && <Text color="onSurfaceVariant">{overlaps}</Text>}
			{faults !== '' && <Banner message={faults} />}
		</>
	);
}

function titleOf(isReading: boolean, count: number | undefined): string {
	if (isReading) return 'Reading the file';
	if (count === undefined) return 'Cannot open this file';
	return count > 0 ? `${counted(count, 'song')} to add` : 'Nothing to add';
}

/** Shows what a chosen file would add, and adds it on request. */
export function OpenFileSheet({ onAdded, onOpened }: OpenFileSheetProps): ReactNode {
	const { fileOpener, library } = useServices();
	const step = useFileOpening((state) => state.step);
	const fileName = useFileOpening((state) => state.fileName);
	const contents = useFileOpening((state) => state.contents);
	const error = useFileOpening((state) => state.error);
	const count = contents?.toAdd.length;
	const onlySong = count === 1 ? contents?.toAdd[0] : undefined;
	const addLabel = onlySong ? 'Add and open' : `Add ${count} songs`;

	async function add(): Promise<void> {
		if (!(await fileOpener.add())) return;
		onAdded();
		// The list goes by the last edit, so a friend's song could lie anywhere in it.
		if (onlySong && (await library.open(onlySong.id))) onOpened();
	}

	return (
		<Sheet
			open={step !== 'closed'}
			title={titleOf(step === 'reading', count)}
			subtitle={fileName}
			onClose={fileOpener.close}
		>
			{error ? <Banner message={error} /> : contents && <Preview contents={contents} />}
			{step !== 'waiting' ? (
				<Progress label={step === 'reading' ? 'Reading' : 'Adding'} />
			) : count ? (
				<Button label={error ? 'Retry' : addLabel} onPress={add} />
			) : (
				<Button label="Choose another file" onPress={fileOpener.pick} />
			)}
		</Sheet>
	);
}
