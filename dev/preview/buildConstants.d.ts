/** Defined by Vite: the environment's BACKEND_URL, or null without it. */
declare const __BACKEND_URL__: string | null;
