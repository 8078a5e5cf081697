import type { conditions as english } from '../en/conditions';

export const conditions: typeof english = {};
