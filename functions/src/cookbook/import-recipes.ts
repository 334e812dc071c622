import { isRefusal, Refusal } from '@cooking/core/contract';
import {
  blankEntry,
  entriesPath,
  entrySchema,
  importedId,
  lacksPhotos,
  mergeInto,
} from '@cooking/core/cookbook';
import type { Arrival, CookbookEntry, ImportOutcome, importRecipes } from '@cooking/core/cookbook';
import { contradictedDiets } from '@cooking/core/diet-check';
import { photoPathsOf, photoStepsOf, recipeSchema, withPhotos } from '@cooking/core/recipe';
import type { Recipe, RecipeContent } from '@cooking/core/recipe';
import { checkRecipe } from '@cooking/core/recipe-edit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { requireAccount } from '../account/accounts';
import { removeIfUnused } from '../media/remove';
import { recipeDocument } from '../recipe/new-recipe';
import { loadMany } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { visibleContents } from './contents';
import { writeEntry } from './entries';
import { settleEntries } from './saves';

/** A diet that another app's tag claims wrongly is dropped, rather than the recipe. */
function storable(content: RecipeContent, authorName: string | null): RecipeContent {
  const { ingredients, diets, language, source } = content;
  const wrong = contradictedDiets(ingredients, diets, language).map(({ diet }) => diet);
  return {
    ...content,
    diets: diets.filter((diet) => !wrong.includes(diet)),
    source: authorName ? { name: authorName, url: source?.url ?? null } : source,
  };
}

const NOTHING_OF_MINE = {
  notes: [],
  rating: null,
  usualServings: null,
  cookedAt: [],
  collectionIds: [],
};

type Import = {
  userId: string;
  now: number;
  transaction: Transaction;
  /** These two follow the writes, since one batch may hold a recipe twice. */
  entries: Map<string, CookbookEntry>;
  recipes: Map<string, Recipe>;
  /** The recipes that the arrivals were exported from, where the caller may still see them. */
  visibleIds: Set<string>;
  replacedPhotos: string[];
};

function write(run: Import, id: string, fields: Partial<CookbookEntry>): void {
  if (Object.keys(fields).length === 0) return;
  writeEntry(run.transaction, run.userId, { ...fields, id });
  run.entries.set(id, { ...(run.entries.get(id) ?? blankEntry(id)), ...fields });
}

/** Gives a recipe of the caller's the photos that an earlier import missed. */
function addPhotos(run: Import, id: string, arriving: RecipeContent | null): boolean {
  const recipe = run.recipes.get(id);
  const paths = arriving ? photoPathsOf(arriving) : [];
  if (!arriving || recipe?.authorId !== run.userId || !lacksPhotos(recipe, paths.length))
    return false;
  checkRecipe({ ...arriving, diets: [] }, run.userId);
  const sameStep = (stepId: string | null): string | undefined => {
    const text = arriving.steps.find((step) => step.id === stepId)?.text;
    return recipe.steps.find((step) => step.text === text)?.id;
  };
  const photos = withPhotos(recipe, paths, photoStepsOf(arriving).map(sameStep));
  // It is no edit, so `updatedAt` stays and a later import may bring further photos.
  run.transaction.update(db.doc(`recipes/${id}`), {
    photoPath: photos.photoPath,
    morePhotoPaths: photos.morePhotoPaths ?? FieldValue.delete(),
    stepPhotos: photos.stepPhotos ?? FieldValue.delete(),
  });
  run.recipes.set(id, { ...recipe, ...photos });
  run.replacedPhotos.push(...photoPathsOf(recipe));
  return true;
}

/** What is written on the entry may be newer than the file, so the file only adds to it. */
function mergeOnto(run: Import, id: string, arrival: Arrival): ImportOutcome {
  const { title, mine, removed = false } = arrival;
  const earlier = run.entries.get(id);
  const own = earlier?.own || run.recipes.get(id)?.authorId === run.userId;
  const tookPhotos = addPhotos(run, id, arrival.content);
  const { fields, merged, kept } = mergeInto(earlier ?? blankEntry(id), mine);
  const isThere = !!earlier && (earlier.saved || (earlier.own && removed));
  const savedAt = Math.min(mine.savedAt ?? run.now, run.now);
  const shelving = earlier?.own
    ? { saved: true }
    : ({ kind: 'recipe', title, own, saved: !(own && removed), savedAt } as const);
  // Naming the id alone stamps the entry, so that devices fetch the photos.
  write(run, id, {
    ...(!earlier && NOTHING_OF_MINE),
    ...fields,
    ...(!isThere && shelving),
    ...(tookPhotos && { id }),
  });
  if (tookPhotos) merged.push('photos');
  return {
    outcome: isThere ? 'already-there' : 'added',
    id,
    ...(earlier && merged.length > 0 && { merged }),
    ...(kept.length > 0 && { kept }),
  };
}

function take(run: Import, arrival: Arrival): ImportOutcome {
  const { userId, now, entries, recipes } = run;
  const { recipeId, content, authorName } = arrival;
  const id = importedId(userId, arrival.fingerprint);
  const known = [recipeId, id].find((one) => one !== null && entries.get(one)?.saved);
  if (known) return mergeOnto(run, known, arrival);
  // What this app exported is saved again, not copied, while the original is within reach.
  if (recipeId !== null && (content === null || run.visibleIds.has(recipeId)))
    return mergeOnto(run, recipeId, arrival);
  if (content === null) throw new Refusal('invalid-input');

  // A copy that is there was imported and then removed: it comes back with the edits made since.
  if (!recipes.has(id)) {
    const written = storable(content, authorName);
    checkRecipe(written, userId);
    const recipe = { ...written, authorId: userId, postId: null, createdAt: now };
    run.transaction.create(db.doc(`recipes/${id}`), recipeDocument(recipe));
    recipes.set(id, { ...recipe, id, updatedAt: now });
  }
  if (recipes.get(id)?.authorId !== userId) throw new Refusal('not-allowed');
  return mergeOnto(run, id, arrival);
}

function outcomeOf(run: Import, arrival: Arrival): ImportOutcome {
  try {
    return take(run, arrival);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return { outcome: 'refused', code: error.code };
  }
}

export async function handleImportRecipes(
  { arrivals }: InputOf<typeof importRecipes>,
  caller: Caller,
): Promise<ImportOutcome[]> {
  const { userId, now } = caller;
  const copyIds = arrivals.map(({ fingerprint }) => importedId(userId, fingerprint));
  const formerIds = arrivals.flatMap(({ recipeId }) => recipeId ?? []);
  const [originals] = await Promise.all([
    visibleContents(
      formerIds.map((id) => ({ id, kind: 'recipe' })),
      caller,
    ),
    requireAccount(userId),
  ]);
  const visibleIds = new Set(originals.keys());
  const ownIds = formerIds.filter((id) => originals.get(id)?.author.id === userId);

  // In a transaction, so that two imports at once neither add a recipe nor merge a note twice.
  const { outcomes, entries, replacedPhotos } = await db.runTransaction(async (transaction) => {
    const [entries, recipes] = await Promise.all([
      loadMany(entriesPath(userId), entrySchema, [...copyIds, ...formerIds], transaction),
      loadMany('recipes', recipeSchema, [...copyIds, ...ownIds], transaction),
    ]);
    const run: Import = {
      userId,
      now,
      transaction,
      entries,
      recipes,
      visibleIds,
      replacedPhotos: [],
    };
    return { ...run, outcomes: arrivals.map((arrival) => outcomeOf(run, arrival)) };
  });
  // Also those that were there: an earlier try may have been cut off just before this step.
  await settleEntries(
    formerIds.filter((id) => entries.get(id)?.saved && !entries.get(id)?.own),
    caller,
  );
  await Promise.all(replacedPhotos.map((path) => removeIfUnused(path)));
  return outcomes;
}
