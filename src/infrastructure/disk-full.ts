/** Phone errors carry no common code, so each system's own wording is all there is to go by. */
const DISK_FULL_SIGNS = [
	/QuotaExceededError/, // Browsers
	/disk is full|SQLITE_FULL/i, // Android's database
	/ENOSPC|no space left/i, // Files on either phone
	/NSCocoaErrorDomain Code=640|out of space|n.t enough space/i, // iOS
];

export function isDiskFull(error: unknown): boolean {
	return DISK_FULL_SIGNS.some((sign) => sign.test(String(error)));
}
