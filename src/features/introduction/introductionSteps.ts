import { POSTER_PATHS } from '../../../contracts/posters';

export const INTRODUCTION_STEPS = ['activity', 'limits', 'location'] as const;
export type IntroductionStep = (typeof INTRODUCTION_STEPS)[number];

export const STEP_POSTER_PATHS: Record<IntroductionStep, string> = {
  activity: POSTER_PATHS.lake,
  limits: POSTER_PATHS.station,
  location: POSTER_PATHS.anchorage,
};
