import type { info as english } from '../en/info';

export const info: typeof english = {};
