import { join } from 'node:path';
import { build, createLogger, createServer, preview } from 'vite';

const logger = createLogger('warn', { allowClearScreen: false });

// A tab that closes or reloads drops its socket, for which the proxy would print a stack trace.
const isDroppedSocket = (message, options) =>
  message.includes('ws proxy') && ['ECONNABORTED', 'ECONNRESET', 'EPIPE'].includes(options?.error?.code);

const shared = {
  configFile: join(import.meta.dirname, 'vite.config.js'),
  logLevel: 'warn',
  customLogger: { ...logger, error: (...report) => isDroppedSocket(...report) || logger.error(...report) },
};

/** The page reaches the server under /api of its own origin. Vite takes the next port when this one is busy. */
const listening = ({ port, serverUrl }) => ({
  host: '127.0.0.1',
  port,
  proxy: { '/api/': { target: serverUrl, changeOrigin: true, ws: true, rewrite: (path) => path.slice('/api'.length) } },
});

/** Lets the panel read what the fake push gateway was given. */
function pushMessages({ pushGateway }) {
  function serve({ middlewares }) {
    middlewares.use('/push-messages', (_request, response) => response.end(JSON.stringify(pushGateway.messages)));
  }

  return { name: 'push-messages', configureServer: serve, configurePreviewServer: serve };
}

/** Vite would compress the whole bundle again for every page load, which on loopback saves nothing. */
const plainAssets = {
  name: 'plain-assets',
  configurePreviewServer({ middlewares }) {
    middlewares.use('/assets', (request, _response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

const running = (vite) => ({ url: vite.resolvedUrls.local[0], stop: () => vite.close() });

/** Serves the sources, and reloads the page as they change. */
export async function serveSources({ cacheDir, ...address }) {
  const vite = await createServer({
    ...shared,
    cacheDir,
    plugins: [pushMessages(address)],
    server: listening(address),
  });

  return running(await vite.listen());
}

/** A development build, since only that one has React's warnings. */
export async function buildPreview(outDir) {
  process.env.NODE_ENV = 'development';
  await build({ ...shared, mode: 'development', build: { outDir, emptyOutDir: true, minify: false } });
}

export async function serveBuild({ outDir, ...address }) {
  return running(
    await preview({
      ...shared,
      plugins: [pushMessages(address), plainAssets],
      build: { outDir },
      preview: listening(address),
    }),
  );
}
