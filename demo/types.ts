import type { Interest } from '@cooking/core/account';
import type { CuisineId } from '@cooking/core/cuisine';
import type { DietId } from '@cooking/core/diet';
import type { Language } from '@cooking/core/language';
import type { ContentKind } from '@cooking/core/post';
import type { RecipeContent } from '@cooking/core/recipe';

export type SeedCook = {
  handle: string;
  displayName: string;
  bio: string;
  language: Language;
  interests: Interest[];
  avatarFile: string | null;
  /** Handles of the cooks whom this one follows. */
  follows: string[];
};

export type SeedPost = {
  /** Stable, so that seeding twice adds nothing. Letters, digits and hyphens. */
  key: string;
  authorHandle: string;
  kind: ContentKind;
  caption: string;
  hashtags: string[];
  cuisine: CuisineId | null;
  diets: DietId[];
  hoursAgo: number;
  /** The photos of a photo post; the first is the thumbnail, and the poster of a clip. */
  pictureFiles: string[];
  clipFile: string | null;
  recipe: RecipeContent | null;
};

/** What the seed publishes. Files are absolute paths. */
export type SeedContent = { cooks: SeedCook[]; posts: SeedPost[] };
