/** A native map rejects a pending call when it is unmounted, by which time the result is moot. */
export function ignoreUnmountedMap(): void {}
