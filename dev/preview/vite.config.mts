import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createPdfRendererPlugin } from './plugins/pdfRenderer.mts';
import { createWorkletsPlugin } from './plugins/worklets.mts';

const root = import.meta.dirname;

// Libraries ship their browser code in `.web.*` files, and some ship JSX in `.js` files.
const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') };
  return {
    root,
    define,
    plugins: [createWorkletsPlugin(), react(), createPdfRendererPlugin()],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes, transform: { define } } },
    build: {
      // Only the tests use the build, so it favors build time and readable stack traces over size.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { input: [path.join(root, 'index.html'), path.join(root, 'sso.html')], moduleTypes },
    },
  };
});
