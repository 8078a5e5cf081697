import type { zones as english } from '../en/zones';

export const zones: typeof english = {};
