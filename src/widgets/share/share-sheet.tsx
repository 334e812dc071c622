import type { Subject } from '@cooking/core/share';
import type { Visibility } from '@cooking/core/visibility';
import { deferred } from '@/shared/deferred';

export type Shared = {
  subject: Subject;
  /** Who can open it, so that the sheet can say so. */
  audience?: Visibility | 'private';
  /** A recipe to offer as text. */
  recipeId?: string;
};

export type ShareSheetProps = Shared & { onClose: () => void };

/** Open for as long as it is mounted. */
export const ShareSheet = deferred('ShareChoices');
