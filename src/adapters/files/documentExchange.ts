import { CachesDirectoryPath, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { DocumentExchange, PickResult } from '../../services/DocumentExchange';
import { fileSystem } from './fileSystem';
import { toFilePath, toFileUrl } from './fileUrls';

// Bytes cross to native code as base64. @exodus/bytes converts it with Hermes's native functions,
// whereas react-native-fs would use JavaScript.

/** Both dialogs report a cancellation as a rejection. */
async function catchCancellation<Value>(dialog: Promise<Value>): Promise<Value | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** A failure must not replace the operation's result. The system clears these directories too. */
async function removeTemporaryPath(path: string): Promise<void> {
  await fileSystem.removePath(path).catch(() => undefined);
}

async function readLocalCopy(uri: string, maxSizeBytes: number): Promise<PickResult> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`The picked document could not be copied: ${copy.copyError}`);
  }
  const path = toFilePath(copy.localUri);
  try {
    // An Android document provider may report no size, or a wrong one.
    if ((await fileSystem.getFileSize(path)) > maxSizeBytes) {
      return { status: 'too_large' };
    }
    return { status: 'picked', bytes: fromBase64(await readFile(path, 'base64')) };
  } finally {
    // The library creates a directory for each copy.
    await removeTemporaryPath(path.slice(0, path.lastIndexOf('/')));
  }
}

export const documentExchange: DocumentExchange = {
  async pickDocument(maxSizeBytes) {
    // GPX has no MIME type or type identifier that every provider knows.
    const documents = await catchCancellation(pick({ mode: 'import', type: types.allFiles }));
    if (documents === null) {
      return { status: 'cancelled' };
    }
    const [{ uri, size }] = documents;
    try {
      return size !== null && size > maxSizeBytes
        ? { status: 'too_large' }
        : await readLocalCopy(uri, maxSizeBytes);
    } finally {
      // iOS returns a temporary copy. On Android, `uri` is the user's original.
      if (Platform.OS === 'ios') {
        await removeTemporaryPath(toFilePath(uri));
      }
    }
  },

  async saveDocument({ fileName, mimeType, text }) {
    // iOS takes the suggested name from this path.
    const path = `${CachesDirectoryPath}/${fileName}`;
    try {
      await writeFile(path, toBase64(utf8fromStringLoose(text)), 'base64');
      const results = await catchCancellation(
        saveDocuments({ sourceUris: [toFileUrl(path)], fileName, mimeType, copy: true }),
      );
      if (results?.[0].error) {
        throw new Error(`The document could not be written: ${results[0].error}`);
      }
      return results === null ? 'cancelled' : 'saved';
    } finally {
      await removeTemporaryPath(path);
    }
  },
};
