import { appSettings, linkSettings, readSettings, serverSettings } from '@cooking/core/config';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import type { z } from 'zod';
import type { Environment } from '../local/environment';

const schema = appSettings.extend(linkSettings.shape).extend(serverSettings.shape);

export type Settings = z.output<typeof schema>;

/** As in Expo, a variable of the shell wins over the file. */
export function loadSettings(file: string, shell: Partial<Environment> = {}): Settings {
  const written = existsSync(file) ? parseEnv(new TextDecoder().decode(readFileSync(file))) : {};
  return readSettings(schema, { ...written, ...shell });
}

/** The settings that one part of the product takes, as variables again. */
export function environmentFor(part: z.ZodObject, settings: Settings): Environment {
  const names = Object.keys(part.shape) as (keyof Settings)[];
  return Object.fromEntries(names.map((name) => [name, String(settings[name] ?? '')]));
}
