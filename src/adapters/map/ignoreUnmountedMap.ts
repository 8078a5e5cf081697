/** A native map rejects a pending call when it is unmounted, when no caller needs the result. */
export function ignoreUnmountedMap(): void {}
