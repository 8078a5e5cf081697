import type { Bounds } from '../../contracts/common';
import type { PackPart } from '../pack/PackPart';

export async function buildGuide(
  _lakeArea: Bounds,
): Promise<PackPart<'ports' | 'landmarks' | 'articles' | 'contacts'>> {
  return { content: { ports: [], landmarks: [], articles: [], contacts: [] }, files: {} };
}
