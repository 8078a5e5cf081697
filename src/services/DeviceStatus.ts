import type { ReadableStore } from './ReadableStore';

export type Connectivity = ReadableStore<{ isOnline: boolean; isUnmetered: boolean }>;

export type AppLifecycle = ReadableStore<{ isForeground: boolean }>;

export type SystemPreferences = ReadableStore<{
  /** BCP 47 tags, most preferred first. */
  languageTags: readonly string[];
  fontScale: number;
}>;
