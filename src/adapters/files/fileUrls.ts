const FILE_SCHEME = 'file://';

export function toFileUrl(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs strips the scheme from a URL, but does not decode it. */
export function toFilePath(fileUrl: string): string {
  return decodeURIComponent(fileUrl.slice(FILE_SCHEME.length));
}
