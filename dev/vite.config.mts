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
    __BACKEND_URL__: JSON.stringify(BACKEND_URL || null),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  build: {
    emptyOutDir: true,
    chunkSizeWarningLimit: 4_000,
    rolldownOptions: {
      input: ['index.html', 'app.html'].map((page) => resolve(PREVIEW_DIRECTORY, page)),
    },
  },
}));
