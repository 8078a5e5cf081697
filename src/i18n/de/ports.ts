import type { ports as english } from '../en/ports';

export const ports: typeof english = {};
