import { resolve } from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const PREVIEW_DIRECTORY = resolve(import.meta.dirname, 'preview');
const BUILD_DIRECTORY = resolve(import.meta.dirname, '../build');

// Libraries such as react-native-screens ship their browser renderer in `.web` files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const { BACKEND_URL, PACK_DIRECTORY = resolve(BUILD_DIRECTORY, 'pack') } = process.env;

export default defineConfig(({ mode }) => ({
  root: PREVIEW_DIRECTORY,
  publicDir: resolve(PACK_DIRECTORY),
  cacheDir: resolve(BUILD_DIRECTORY, 'vite-cache'),
  plugins: [react()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    __HAS_BACKEND__: JSON.stringify(Boolean(BACKEND_URL)),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  server: {
    // A phone needs no CORS headers, so the backend sends none and the preview uses a proxy.
    proxy: BACKEND_URL
      ? {
          '/backend': {
            target: BACKEND_URL,
            changeOrigin: true,
            rewrite: (path) => path.slice('/backend'.length),
          },
        }
      : undefined,
  },
  build: {
    emptyOutDir: true,
    chunkSizeWarningLimit: 4_000,
    rolldownOptions: {
      input: ['index.html', 'app.html'].map((page) => resolve(PREVIEW_DIRECTORY, page)),
    },
  },
}));
