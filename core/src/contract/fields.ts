import { z } from 'zod';

/** Every stored document carries this as `v`, so that a later format can migrate it. */
export const DOCUMENT_VERSION = 1;

/** An id has no underscore, so two of them joined by one name exactly one pair. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

export function pairId(first: string, second: string): string {
  return `${first}_${second}`;
}

type StoredTime = { toMillis: () => number };

function isStoredTime(value: unknown): value is StoredTime {
  return typeof (value as Partial<StoredTime> | null)?.toMillis === 'function';
}

/** Milliseconds since 1970, read from a number or a Firestore timestamp. */
export const timeSchema = z.union([
  z.number(),
  z.custom<StoredTime>(isStoredTime).transform((time) => time.toMillis()),
]);

/** Milliseconds since 1970, as a device may send them. */
export const sentTimeSchema = z.number().min(0).max(Date.UTC(2200, 0));

/** Where a list goes on. Opaque to the app; null asks for the first page. */
export const cursorSchema = z.string().max(2000).nullable();

export type Page<Item> = { items: Item[]; next: string | null };

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: typeof cursorSchema }> {
  return z.object({ items: z.array(item), next: cursorSchema });
}
