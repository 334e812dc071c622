import {
  personEntry,
  postEntry,
  type CatalogueEntry,
  type EntryKind,
  type Revision,
} from '@cooking/core/catalogue';
import { storedPostSchema } from '@cooking/core/post';
import { profileSchema } from '@cooking/core/profile';
import { recipeSchema } from '@cooking/core/recipe';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { z } from 'zod';
import { loadSnapshots, parsed } from '../shared/documents';

type Source = {
  collection: string;
  entriesOf: (documents: DocumentSnapshot[]) => Promise<(CatalogueEntry | null)[]>;
};

/** One damaged document must not take the feeds down for everyone. */
function readable<Value>(schema: z.ZodType<Value>, document: DocumentSnapshot): Value | null {
  try {
    return parsed(schema, document);
  } catch (error) {
    logError(`${document.ref.path} cannot be read, and is left out of the catalogue.`, error);
    return null;
  }
}

export const SOURCES: Record<EntryKind, Source> = {
  post: {
    collection: 'posts',
    async entriesOf(documents) {
      const posts = documents.map((document) => readable(storedPostSchema, document));
      const recipeIds = posts.flatMap((post) => post?.recipe?.id ?? []);
      const stored = await loadSnapshots('recipes', recipeIds);
      const recipes = new Map(stored.map((recipe) => [recipe.id, readable(recipeSchema, recipe)]));
      return posts.map(
        (post) => post && postEntry(post, (post.recipe && recipes.get(post.recipe.id)) ?? null),
      );
    },
  },
  person: {
    collection: 'profiles',
    async entriesOf(documents) {
      const profiles = documents.map((document) => readable(profileSchema, document));
      return profiles.map((profile) => profile && personEntry(profile));
    },
  },
};

export const ENTRY_KINDS = Object.keys(SOURCES) as EntryKind[];

export async function revisionsOf(
  kind: EntryKind,
  documents: DocumentSnapshot[],
): Promise<Revision[]> {
  const entries = await SOURCES[kind].entriesOf(documents);
  return documents.map(({ id, readTime }, index) => ({
    kind,
    id,
    // With its fraction, since two readings can fall within one millisecond.
    readAt: readTime.seconds * 1000 + readTime.nanoseconds / 1e6,
    entry: entries[index] ?? null,
  }));
}
