import react from '@vitejs/plugin-react';
import { join } from 'node:path';
import { defineConfig } from 'vite';

const root = import.meta.dirname;
// Libraries such as react-native-svg ship their browser halves as .web.js.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

export default defineConfig(({ mode }) => ({
  root,
  appType: 'mpa',
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    target: 'esnext',
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: {
      input: [join(root, 'index.html'), join(root, 'phone.html')],
      // Only the kit's theme is used. A phone never runs its other modules either: see babel.config.cjs.
      treeshake: { moduleSideEffects: [{ test: /@rneui/, sideEffects: false }] },
      onLog(level, log, report) {
        // The stack navigator probes for InteractionManager, and does without it.
        if (log.code !== 'IMPORT_IS_UNDEFINED' || !log.message.includes('InteractionManager')) report(level, log);
      },
    },
  },
}));
