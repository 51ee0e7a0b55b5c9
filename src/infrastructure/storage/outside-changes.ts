import type { KeyValueStorage } from '@application/ports/key-value-storage';

/** Nothing else writes to a phone's storage. */
export const onOutsideChange: KeyValueStorage['onOutsideChange'] = undefined;
