import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vite';

const { compileWorklets } = createRequire(import.meta.url)('./compileWorklets');

const DEFAULT_SERVER_ADDRESS = '127.0.0.1:8080';

// Libraries select their browser code through `.web` files. The app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const resolvePath = relativePath => fileURLToPath(new URL(relativePath, import.meta.url));

function createServerProxy() {
  // A Go listen address can omit the host.
  const address = (process.env.LISTEN_ADDR || DEFAULT_SERVER_ADDRESS).replace(/^:/, '127.0.0.1:');
  const target = `http://${address}`;
  return { '^/sync(/|\\?|$)': { target, ws: true }, '/healthz': { target } };
}

export default defineConfig({
  root: resolvePath('preview'),
  cacheDir: resolvePath('../.cache/vite'),
  clearScreen: false,
  plugins: [compileWorklets],
  // Builds are for tests, which need the development warnings too.
  define: { global: 'globalThis', __DEV__: 'true' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { extensions: EXTENSIONS, alias: { 'react-native': 'react-native-web' } },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [compileWorklets] },
  },
  server: { proxy: createServerProxy() },
  build: {
    outDir: resolvePath('../.cache/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { checks: { moduleLevelDirective: false, bundlerTimings: false } },
  },
});
