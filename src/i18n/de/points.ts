import type { points as english } from '../en/points';

export const points: typeof english = {};
