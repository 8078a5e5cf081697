import type { landmarks as english } from '../en/landmarks';

export const landmarks: typeof english = {};
