import { z } from 'zod';
import { APP_VERSION, FIRST_APP_VERSION, isOlderVersion, VERSION_PATTERN } from '../contract';

// Every setting of a deployment, under the name that it has in `.env`.

const text = z.string();
const shaped = (pattern: RegExp, example: string) =>
  text.regex(pattern, `must look like ${example}`);
const hostName = (example: string) => shaped(z.regexes.domain, example);

const httpsUrl = z.url({ protocol: /^https$/, error: 'must be an https:// address', abort: true });

/** An address to which a path is added. */
const baseUrl = httpsUrl
  .regex(/^[^?#]+$/, 'must have no ? or # part')
  .transform((url) => url.replace(/\/+$/, ''));

const googleClientId = shaped(
  /^[\w-]+\.apps\.googleusercontent\.com$/,
  '1234-abcd.apps.googleusercontent.com',
);

const listOf = (item: z.ZodString) =>
  text.transform((list) => list.split(',').map((part) => part.trim())).pipe(z.array(item));

/** Written into the app when it is built, so none is a secret. */
export const appSettings = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: text,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: shaped(/^[a-z][a-z0-9-]{4,28}[a-z0-9]$/, 'my-project'),
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: hostName('my-project.firebaseapp.com'),
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: googleClientId,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: googleClientId,
  EXPO_PUBLIC_WEB_URL: baseUrl.pipe(text.regex(/^https:\/\/[^/]+$/, 'must have no path')),
  EXPO_PUBLIC_MEDIA_URL: baseUrl,
  EXPO_PUBLIC_APP_STORE_ID: shaped(/^\d+$/, '1234567890').optional(),
  EXPO_PUBLIC_SENTRY_DSN: httpsUrl.optional(),
});

/** Ties the web address to the phone apps, so that links open in them. */
export const linkSettings = z.object({
  APP_ID: shaped(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i, 'com.example.cooking'),
  APPLE_TEAM_ID: shaped(/^[A-Z0-9]{10}$/, 'AB12CD34EF'),
  ANDROID_CERT_SHA256: listOf(shaped(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, '14:6D:E9:… (32 pairs)')),
});

export const versionSettings = z.object({
  /** An older app is told to update. */
  OLDEST_APP_VERSION: shaped(VERSION_PATTERN, APP_VERSION)
    .refine((version) => !isOlderVersion(APP_VERSION, version), `must be ${APP_VERSION} or lower`)
    .default(FIRST_APP_VERSION),
});

export const serverSettings = versionSettings.extend({
  MEDIA_BUCKET_URL: baseUrl,
  MEDIA_REGION: text,
  MEDIA_ACCESS_KEY_ID: text,
  TURN_URLS: listOf(shaped(/^turns?:[^\s/]+$/, 'turns:relay.example.com:443')),
});

/** Kept in the project's Secret Manager, never in a file. */
export const serverSecrets = z.object({ MEDIA_SECRET_ACCESS_KEY: text, TURN_SECRET: text });

/** Throws one error that names every setting that is missing or wrong, and quotes no value. */
export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  source: Record<string, string | undefined>,
): z.output<Schema> {
  const given = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, source[name]?.trim() || undefined]),
  );
  const settings = schema.safeParse(given);
  if (settings.success) return settings.data;
  const faults = settings.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${given[name] === undefined ? 'is not set' : message}.`;
  });
  throw new Error([...new Set(faults)].join('\n'));
}
