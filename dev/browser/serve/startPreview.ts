import path from 'node:path';
import webpack from 'webpack';
import WebpackDevServer from 'webpack-dev-server';
import { BACKEND_PATH } from '../relayedBackend';
import { relayTo } from './relayTo';
import { webpackConfig } from './webpackConfig';

interface PreviewOptions {
  port: number;
  backendUrl: string;
  sampleData: boolean;
}

/** Serves the app and rebuilds it on every edit. Resolves with its address once the first build is done. */
export async function startPreview({
  port,
  backendUrl,
  sampleData,
}: PreviewOptions): Promise<string> {
  const compiler = webpack(
    webpackConfig({
      name: 'preview',
      entry: 'dev/browser/main.ts',
      mode: 'development',
      sampleData,
    }),
  );
  const built = new Promise(resolve =>
    compiler.hooks.done.tap('ready', resolve),
  );
  const server = new WebpackDevServer(
    {
      host: '127.0.0.1',
      port,
      hot: false,
      compress: false,
      setupExitSignals: false,
      static: path.join(__dirname, '../public'),
      // A symbol such as BARC.L looks like a file name.
      historyApiFallback: { disableDotRule: true },
      client: {
        // The page's own host, whether that is localhost or 127.0.0.1.
        webSocketURL: 'auto://0.0.0.0:0/ws',
        logging: 'none',
        overlay: { errors: true, warnings: false, runtimeErrors: false },
      },
      setupMiddlewares: middlewares => [
        { path: BACKEND_PATH, middleware: relayTo(backendUrl) },
        ...middlewares,
      ],
    },
    compiler,
  );
  await server.start();
  await built;
  return `http://localhost:${port}`;
}
