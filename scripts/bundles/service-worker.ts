import path from 'node:path';
import { appPorts } from '../local/ports';

const KEPT_PICTURES = 1000;

/** Adds /sw.js, which lets the app reopen without a network, as it does on a phone. */
export async function writeServiceWorker(folder: string): Promise<void> {
  // Slow to load, and most runs build nothing.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: folder,
    swDest: path.join(folder, 'sw.js'),
    globPatterns: ['**/*.{html,js,css,ttf,otf,woff2,png,webp,svg,ico,wasm,wav}'],
    // By default this leaves out the icon fonts, which are exported under assets/node_modules.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20 * 2 ** 20,
    // The ports are filled in later, and a change to them must reach browsers too.
    manifestTransforms: [
      (entries) => ({
        manifest: entries.map((entry) => ({
          ...entry,
          revision: `${entry.revision}-${appPorts('local')}`,
        })),
      }),
    ],
    // Posters, photos and avatars, which videos would push out of the browser's own cache.
    runtimeCaching: [
      {
        urlPattern: /^https?:.*\/[\w-]{32,64}\.(jpg|png|webp)$/,
        handler: 'CacheFirst',
        options: {
          cacheName: 'pictures.v1',
          // An <img> asks without CORS, which would hide a failure from the worker.
          fetchOptions: { mode: 'cors', credentials: 'omit' },
          expiration: { maxEntries: KEPT_PICTURES, purgeOnQuotaError: true },
        },
      },
    ],
    navigateFallback: '/index.html',
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
