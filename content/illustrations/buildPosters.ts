import { POSTER_PATHS } from '../../contracts/posters';
import type { PackPart } from '../pack/PackPart';
import { drawStationPoster } from './posters/station';
import { renderPoster } from './renderImage';

export async function buildPosters(): Promise<PackPart> {
  const image = await renderPoster(drawStationPoster());
  return {
    content: {},
    files: {
      [POSTER_PATHS.lake]: image,
      [POSTER_PATHS.station]: image,
      [POSTER_PATHS.anchorage]: image,
    },
  };
}
