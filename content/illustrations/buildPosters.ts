import type { PackPart } from '../pack/PackPart';

export async function buildPosters(): Promise<PackPart> {
  return { content: {}, files: {} };
}
