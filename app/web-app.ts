import type { Services } from '@application/create-services';

/** A phone app is installed, offline and sure of its storage without asking. */
export async function startWebApp(_services: Services): Promise<void> {}

export function colourBrowserBar(_colour: string): void {}
