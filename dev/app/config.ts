import { z } from 'zod';
import type { Config } from '@/shared/config';
import { servingOrigin } from './origin';

const PROJECT_ID = 'demo-cooking';

const port = z.coerce.number().int().positive();
const [auth, firestore, functions] = z
  .preprocess((list) => String(list).split(','), z.tuple([port, port, port]))
  .parse(process.env.EXPO_PUBLIC_EMULATOR_PORTS);
const host = new URL(servingOrigin).hostname;

export const emulators = { host, auth, firestore, functions };

export const config: Config = {
  firebaseApiKey: 'local',
  firebaseProjectId: PROJECT_ID,
  firebaseAuthDomain: host,
  googleWebClientId: '',
  googleIosClientId: '',
  webUrl: servingOrigin,
  mediaUrl: `http://${host}:${functions}/${PROJECT_ID}/us-central1/media`,
  appStoreId: undefined,
  sentryDsn: undefined,
};
