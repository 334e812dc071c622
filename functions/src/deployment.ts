import { readSettings, serverSecrets, serverSettings } from '@cooking/core/config';
import { onInit, setGlobalOptions } from 'firebase-functions';
import type { z } from 'zod';
import { throughRelay } from './live/relay';
import { s3Store } from './media/s3-store';
import { provide } from './providers';

const schema = serverSettings.extend(serverSecrets.shape);
let settings: z.output<typeof schema>;

setGlobalOptions({ secrets: Object.keys(serverSecrets.shape) });

// Secrets exist only in a running instance, not while a deployment lists the functions.
onInit(() => {
  settings = readSettings(schema, process.env);
});

provide({
  media: () =>
    s3Store({
      url: settings.MEDIA_BUCKET_URL,
      region: settings.MEDIA_REGION,
      accessKeyId: settings.MEDIA_ACCESS_KEY_ID,
      secretAccessKey: settings.MEDIA_SECRET_ACCESS_KEY,
    }),
  ice: (caller) => throughRelay({ urls: settings.TURN_URLS, secret: settings.TURN_SECRET }, caller),
  // An operator who takes payments returns their providers from these three.
  store: () => null,
  identityCheck: () => null,
  payouts: () => null,
});
