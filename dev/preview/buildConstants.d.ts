/** Defined by Vite: true if the preview was started with BACKEND_URL. */
declare const __HAS_BACKEND__: boolean;
