const blobUrls = new WeakMap<Uint8Array, string>();

/** Returns a URL for a file of the in-memory file system, the same one on every call. */
export function createBlobUrl(_path: string, bytes: Uint8Array): string {
  const url = blobUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
  blobUrls.set(bytes, url);
  return url;
}
