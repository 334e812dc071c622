import { z } from 'zod';

export const VISIBILITIES = ['everyone', 'followers', 'friends'] as const;
export const visibilitySchema = z.enum(VISIBILITIES);
export type Visibility = z.infer<typeof visibilitySchema>;

/** How a viewer stands to an author. `blocked` is true whichever of them made the block. */
export type Standing = { self: boolean; follows: boolean; followedBy: boolean; blocked: boolean };

export type Guarded = {
  visibility: Visibility | 'private';
  /** Absent on things that have no life cycle, such as a profile. */
  status?: string;
  expiresAt?: number | null;
};

/** The one answer to "may this viewer see this?". The Firestore rules are tested against it. */
export function maySee(standing: Standing, subject: Guarded, now: number): boolean {
  const { visibility, status = 'published', expiresAt = null } = subject;
  if (standing.self) return true;
  if (standing.blocked || status !== 'published') return false;
  if (expiresAt !== null && expiresAt <= now) return false;
  switch (visibility) {
    case 'everyone':
      return true;
    case 'followers':
      return standing.follows;
    case 'friends':
      return standing.follows && standing.followedBy;
    case 'private':
      return false;
  }
}
