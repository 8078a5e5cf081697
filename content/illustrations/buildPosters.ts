import { POSTER_PATHS } from '../../contracts/posters';
import type { PackFiles } from '../pack/PackFiles';
import { drawAnchoragePoster } from './posters/anchorage';
import { drawLakePoster } from './posters/lake';
import { drawStationPoster } from './posters/station';
import { renderPoster } from './renderImage';

export async function buildPosters(): Promise<PackFiles> {
  return {
    [POSTER_PATHS.lake]: await renderPoster(drawLakePoster()),
    [POSTER_PATHS.station]: await renderPoster(drawStationPoster()),
    [POSTER_PATHS.anchorage]: await renderPoster(drawAnchoragePoster()),
  };
}
