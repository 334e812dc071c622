import { build } from 'esbuild';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { localFileFor } from '../../dev/replacements';
import { inRoot } from '../../scripts/local/paths';
import { listen, LOOPBACK } from '../../scripts/local/ports';

/** Screens and their libraries play no part in sending, so they are left empty. */
const withoutScreens = {
  name: 'without-screens',
  setup(bundler) {
    const filter =
      /^(expo-router|expo-font|@expo\/vector-icons|@\/shared\/components|@\/(pages|widgets)|@sentry)|\.ttf$/;
    bundler.onResolve({ filter }, ({ path: name }) => ({ path: name, namespace: 'empty' }));
    bundler.onLoad({ filter: /./, namespace: 'empty' }, () => ({
      contents: 'exports.useIsFocused = () => true',
    }));
  },
};

const withStandIns = {
  name: 'with-stand-ins',
  setup(bundler) {
    bundler.onResolve({ filter: /^(@\/|\.)/ }, async ({ path: name, pluginData, ...from }) => {
      if (pluginData || from.importer.includes('node_modules')) return undefined;
      const found = await bundler.resolve(name, { ...from, pluginData: true });
      return { ...found, path: localFileFor(found.path, from.resolveDir) };
    });
  },
};

async function bundle(appPorts: string) {
  const env = { EXPO_OS: 'web', EXPO_PUBLIC_EMULATOR_PORTS: appPorts };
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'headless-app.tsx')],
    tsconfig: inRoot('tsconfig.json'),
    bundle: true,
    write: false,
    minify: true,
    jsx: 'automatic',
    loader: { '.js': 'jsx' },
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
    define: { __DEV__: 'false', global: 'globalThis' },
    banner: { js: `var process = ${JSON.stringify({ env })};` },
    plugins: [withoutScreens, withStandIns],
    logLevel: 'error',
  });
  return outputFiles[0].text;
}

/** Serves the headless app, and the browser tests' media, until the process ends. */
export async function serveHeadlessApp(appPorts: string) {
  const script = await bundle(appPorts);
  const page = '<!doctype html><meta charset="utf-8"><body><script src="/app.js"></script>';
  const fixtures = sirv(inRoot('e2e/fixtures'));
  const server = createServer((request, response) =>
    fixtures(request, response, () => {
      response.setHeader('Cache-Control', 'max-age=3600');
      response.end(request.url === '/app.js' ? script : page);
    }),
  );
  await listen(server.unref(), 0);
  return `http://${LOOPBACK}:${server.address().port}`;
}
