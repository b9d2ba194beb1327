import {defineConfig} from 'vite';

const serverPort = process.env.SERVER_PORT ?? '8000';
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
// React Native libraries ship JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

const serverOptions = {
  host: '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
  proxy: {
    '/api': {
      target: `http://127.0.0.1:${serverPort}`,
      ws: true,
      rewrite: (path: string) => path.replace(/^\/api/, ''),
    },
  },
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: '../build/vite-cache',
  clearScreen: false,
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {
    extensions,
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
  },
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: {moduleTypes},
  },
  server: serverOptions,
  preview: serverOptions,
}));
