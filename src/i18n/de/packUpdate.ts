import type { packUpdate as english } from '../en/packUpdate';

export const packUpdate: typeof english = {};
