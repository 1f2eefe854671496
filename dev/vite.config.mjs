import path from 'node:path';
import { defineConfig } from 'vite';
import { PREVIEW_PATH } from './browser/deviceOptions';
import { HOST, readPorts } from './scripts/ports';
import { createProxyTargets } from './scripts/proxyTargets';
import { workletsPlugin } from './vite/workletsPlugin.mjs';

// The `.web` extensions select the browser builds that libraries publish.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// moduleTypes: libraries publish JSX in .js files.
// shimMissingExports: expo-modules-core imports type declarations as values.
const rolldownOptions = {
  moduleTypes: { '.js': 'jsx' },
  shimMissingExports: true,
};
const ports = readPorts();

export default defineConfig(({ mode }) => ({
  base: PREVIEW_PATH,
  cacheDir: '../build/vite',
  // The `info` level prints a second address beside the one from `npm run dev`.
  logLevel: 'warn',
  plugins: [workletsPlugin],
  oxc: { jsx: { runtime: 'automatic' } },
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
    'process.env': { EXPO_OS: 'web' },
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      ...rolldownOptions,
      resolve: { extensions },
      plugins: [workletsPlugin],
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    // Only tests load this build, and they report stack traces.
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      ...rolldownOptions,
      input: [path.resolve('dev/index.html'), path.resolve('dev/device.html')],
    },
  },
  server: {
    host: HOST,
    port: ports.PREVIEW_PORT,
    strictPort: true,
    proxy: createProxyTargets(ports),
  },
}));
