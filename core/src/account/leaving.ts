import { z } from 'zod';
import { callable, cursorSchema, pageOf } from '../contract';

const RECENT_SIGN_IN_MS = 5 * 60_000;

export function isRecentSignIn(signedInAt: number | undefined, now: number): boolean {
  return signedInAt !== undefined && now - signedInAt <= RECENT_SIGN_IN_MS;
}

export const DIAMOND_CHOICES = ['pay-out', 'give-up'] as const;
export type DiamondChoice = (typeof DIAMOND_CHOICES)[number];

export type DeletionRefusalCode = 'sign-in-again' | 'diamonds-unsettled';

/** `diamonds` may be null only if the wallet holds none. Asking again is harmless. */
export const deleteAccount = callable(
  'deleteAccount',
  z.object({ diamonds: z.enum(DIAMOND_CHOICES).nullable() }),
  z.null(),
);

const dataRecordSchema = z.object({ section: z.string(), json: z.string() });
export type DataRecord = z.infer<typeof dataRecordSchema>;

/** What is stored about the caller, one section after another. */
export const getMyData = callable(
  'getMyData',
  z.object({ cursor: cursorSchema }),
  pageOf(dataRecordSchema),
);

/** Writes one JSON object with a list for each section, a piece at a time. */
export function dataFileWriter(
  write: (text: string) => void,
  mediaUrl: string,
): { add: (record: DataRecord) => void; end: () => void } {
  let open: string | null = null;
  const closing = (): string => (open === null ? '' : '\n]');
  write(`{\n"v": 1,\n"mediaUrl": ${JSON.stringify(mediaUrl)}`);
  return {
    add({ section, json }) {
      write(section === open ? ',\n' : `${closing()},\n${JSON.stringify(section)}: [\n`);
      write(json);
      open = section;
    },
    end: () => write(`${closing()}\n}\n`),
  };
}
