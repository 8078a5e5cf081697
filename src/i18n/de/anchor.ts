import type { anchor as english } from '../en/anchor';

export const anchor: typeof english = {};
