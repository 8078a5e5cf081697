import type { NetworkServices } from '../../services/NetworkServices';
import { backgroundDownloader } from './backgroundDownloader';
import { createHttpBackend } from './createHttpBackend';

export function createNetworkServices(backendUrl: string | null): NetworkServices {
  return { backend: backendUrl ? createHttpBackend(backendUrl, backgroundDownloader) : null };
}
