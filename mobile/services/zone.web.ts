/** A browser follows the device's zone by itself. */
export function noticeZone(): void {}
