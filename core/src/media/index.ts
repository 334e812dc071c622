import { z } from 'zod';
import { callable } from '../contract';

export const MEGABYTE = 1024 * 1024;
export const GIGABYTE = 1024 * MEGABYTE;

export const MEDIA_TYPES = {
  jpg: { contentType: 'image/jpeg', maxBytes: 10 * MEGABYTE },
  png: { contentType: 'image/png', maxBytes: 10 * MEGABYTE },
  webp: { contentType: 'image/webp', maxBytes: 10 * MEGABYTE },
  mp4: { contentType: 'video/mp4', maxBytes: 30 * MEGABYTE },
} as const;
export type MediaExtension = keyof typeof MEDIA_TYPES;

/** `ownerId/token.extension`. The random token is what makes a file's address unguessable. */
export const mediaPathSchema = z
  .string()
  .regex(/^[A-Za-z0-9-]{1,128}\/[A-Za-z0-9-]{32,64}\.(jpg|png|webp|mp4)$/);

export function mediaPath(ownerId: string, token: string, extension: MediaExtension): string {
  return `${ownerId}/${token}.${extension}`;
}

export function mediaOwnerId(path: string): string {
  return path.slice(0, path.indexOf('/'));
}

export function mediaTypeOf(path: string): (typeof MEDIA_TYPES)[MediaExtension] {
  return MEDIA_TYPES[path.slice(path.lastIndexOf('.') + 1) as MediaExtension];
}

/** What one account may upload: an import of 10,000 photos at 5 MB each still fits. */
export const UPLOAD_BYTES_A_MONTH = 50 * GIGABYTE;

/** A small file counts as this much, which bounds the number of files too. */
const LEAST_CHARGE = MEGABYTE / 4;

export function chargeFor(bytes: number): number {
  return Math.max(bytes, LEAST_CHARGE);
}

/** The calendar month in UTC, such as `2027-01`. */
export function uploadMonthOf(time: number): string {
  return new Date(time).toISOString().slice(0, 7);
}

export type MediaRefusalCode = 'file-too-large' | 'upload-limit';

const uploadSchema = z.object({ path: mediaPathSchema, bytes: z.int().positive() });
const uploadTargetSchema = z.object({ url: z.string(), headers: z.record(z.string(), z.string()) });

/** Answers with where to PUT the file's bytes, and the headers to send. */
export const requestUpload = callable(
  'requestUpload',
  uploadSchema.extend({
    /** The file is removed unless a post takes it within a day. */
    forPost: z.boolean().optional(),
  }),
  uploadTargetSchema,
);

export const UPLOADS_A_REQUEST = 50;

/** The same for several files, in their order. If one is refused, all are, at no charge. */
export const requestUploads = callable(
  'requestUploads',
  z.object({ uploads: z.array(uploadSchema).min(1).max(UPLOADS_A_REQUEST) }),
  z.array(uploadTargetSchema),
);

/** Refused while the caller's profile, or a post or recipe of theirs, still shows the file. */
export const removeMedia = callable('removeMedia', z.object({ path: mediaPathSchema }), z.null());
