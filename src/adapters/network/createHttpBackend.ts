import { conditionsSchema } from '../../../contracts/conditions';
import { departuresResponseSchema } from '../../../contracts/departures';
import { packManifestSchema } from '../../../contracts/packManifest';
import type { Backend, Downloader } from '../../services/NetworkServices';
import { fetchJson } from './fetchJson';

const ORIGIN_PATTERN = /^https?:\/\/[^/]+/i;

/** React Native's `URL` only concatenates, so it cannot resolve a reference. */
function resolveUrl(reference: string, baseUrl: string): string {
  if (ORIGIN_PATTERN.test(reference)) {
    return reference;
  }
  return reference.startsWith('/')
    ? `${ORIGIN_PATTERN.exec(baseUrl)?.[0] ?? ''}${reference}`
    : `${baseUrl}/${reference}`;
}

export function createHttpBackend(backendUrl: string, downloader: Downloader): Backend {
  const baseUrl = backendUrl.replace(/\/+$/, '');
  return {
    departuresSource: {
      fetchDepartures: ({ station, date }, signal) =>
        fetchJson(
          `${baseUrl}/api/departures?station=${station}&date=${date}`,
          departuresResponseSchema,
          signal,
        ),
    },
    conditionsSource: {
      fetchConditions: (signal) =>
        fetchJson(`${baseUrl}/conditions.json`, conditionsSchema, signal),
    },
    packSource: {
      async fetchManifest(signal) {
        const manifest = await fetchJson(`${baseUrl}/pack.json`, packManifestSchema, signal);
        return { ...manifest, url: resolveUrl(manifest.url, baseUrl) };
      },
    },
    downloader,
  };
}
