import type { introduction as english } from '../en/introduction';

export const introduction: typeof english = {};
