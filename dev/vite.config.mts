import { readFileSync } from 'node:fs';

import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const HEALTH_DATA_URL = '/health-data.jsonl';

// Libraries ship their own browser implementations under `.web` extensions. The app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js'];

const { HEALTH_DATA_FILE, PORT: COACH_PORT = '8787' } = process.env;

function serveHealthData(filePath: string): Plugin {
  const content = readFileSync(filePath);
  return {
    name: 'serve-health-data',
    configureServer(server) {
      server.middlewares.use(HEALTH_DATA_URL, (_request, response) => response.end(content));
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [
    react(),
    babel({ plugins: ['react-native-worklets/plugin'] }),
    HEALTH_DATA_FILE ? serveHealthData(HEALTH_DATA_FILE) : null,
  ],
  define: {
    __DEV__: mode === 'development',
    global: 'globalThis',
    HEALTH_DATA_URL: JSON.stringify(HEALTH_DATA_FILE ? HEALTH_DATA_URL : null),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  build: { outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: Infinity },
  server: { port: 5173, strictPort: true, proxy: { '/coach': `http://127.0.0.1:${COACH_PORT}` } },
}));
