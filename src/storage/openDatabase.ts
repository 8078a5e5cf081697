import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { createRxDatabase, type RxDatabase } from 'rxdb/plugins/core';

import type { DatabaseStorage } from '../services/DatabaseStorage';

export type Database = RxDatabase;

/** RxDB's default hash needs `crypto.subtle`, which Hermes lacks. */
async function calculateHash(input: string | ArrayBuffer | Blob): Promise<string> {
  if (typeof input !== 'string') {
    throw new TypeError('input must be a string: the database stores no attachments');
  }
  return bytesToHex(sha256(utf8ToBytes(input)));
}

export function openDatabase({ databaseName, rxStorage }: DatabaseStorage): Promise<Database> {
  return createRxDatabase({
    name: databaseName,
    storage: rxStorage,
    multiInstance: false,
    hashFunction: calculateHash,
  });
}
