import { isRefusal, Refusal } from '@cooking/core/contract';
import { importedId, withEdit } from '@cooking/core/cookbook';
import type { Arrival, CookbookEntry, ImportOutcome, importRecipes } from '@cooking/core/cookbook';
import { contradictedDiets } from '@cooking/core/diet-check';
import type { RecipeContent } from '@cooking/core/recipe';
import { checkRecipe } from '@cooking/core/recipe-edit';
import { requireAccount } from '../account/accounts';
import { recipeDocument } from '../recipe/new-recipe';
import { loadSnapshots } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { visibleContents } from './contents';
import { loadEntries, writeEntry } from './entries';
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

function entryFields({ title, mine }: Arrival, now: number): Partial<CookbookEntry> {
  const { note, savedAt, ...rest } = mine;
  const notes = note === '' ? [] : [note];
  return {
    ...rest,
    kind: 'recipe',
    title,
    notes,
    saved: true,
    savedAt: Math.min(savedAt ?? now, now),
  };
}

/** What was written on a recipe before it was unsaved may be newer than the archive. */
function joined(fields: Partial<CookbookEntry>, earlier?: CookbookEntry): Partial<CookbookEntry> {
  if (!earlier) return fields;
  const { notes, cookedAt, collectionIds } = withEdit(earlier, { add: fields });
  const rating = earlier.rating ?? fields.rating;
  const usualServings = earlier.usualServings ?? fields.usualServings;
  return { ...fields, notes, cookedAt, collectionIds, rating, usualServings };
}

export async function handleImportRecipes(
  { arrivals }: InputOf<typeof importRecipes>,
  caller: Caller,
): Promise<ImportOutcome[]> {
  const { userId, now } = caller;
  const copyIds = arrivals.map(({ fingerprint }) => importedId(userId, fingerprint));
  const formerIds = arrivals.flatMap(({ recipeId }) => recipeId ?? []);
  const [entries, copies, originals] = await Promise.all([
    loadEntries(userId, [...copyIds, ...formerIds]),
    loadSnapshots('recipes', copyIds),
    visibleContents(
      formerIds.map((id) => ({ id, kind: 'recipe' })),
      caller,
    ),
    requireAccount(userId),
  ]);
  const savedIds = new Set([...entries.values()].flatMap(({ id, saved }) => (saved ? id : [])));
  const batch = db.batch();

  function take(arrival: Arrival): ImportOutcome {
    const { recipeId, content, authorName } = arrival;
    const id = importedId(userId, arrival.fingerprint);
    const known = [recipeId, id].find((one) => one !== null && savedIds.has(one));
    if (known) return { outcome: 'already-there', id: known };
    const fields = entryFields(arrival, now);

    // What this app exported is saved again, not copied, while the original is within reach.
    if (recipeId !== null && (content === null || originals.has(recipeId))) {
      const own = originals.get(recipeId)?.author.id === userId;
      writeEntry(batch, userId, { ...joined(fields, entries.get(recipeId)), own, id: recipeId });
      savedIds.add(recipeId);
      return { outcome: 'added', id: recipeId };
    }
    if (content === null) throw new Refusal('invalid-input');
    const copy = copies.find((snapshot) => snapshot.id === id);
    if (copy?.exists) {
      if (copy.get('authorId') !== userId) throw new Refusal('not-allowed');
      // It was imported and then removed: it comes back with the edits made since.
      writeEntry(batch, userId, { id, saved: true });
    } else {
      const recipe = storable(content, authorName);
      checkRecipe(recipe, userId);
      const stored = { ...recipe, authorId: userId, postId: null, createdAt: now };
      batch.create(db.doc(`recipes/${id}`), recipeDocument(stored));
      writeEntry(batch, userId, { ...fields, own: true, id });
    }
    savedIds.add(id);
    return { outcome: 'added', id };
  }

  const outcomes = arrivals.map((arrival): ImportOutcome => {
    try {
      return take(arrival);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return { outcome: 'refused', code: error.code };
    }
  });
  await batch.commit();
  // Also those that were there: an earlier try may have been cut off just before this step.
  await settleEntries(
    formerIds.filter((id) => savedIds.has(id) && !entries.get(id)?.own),
    caller,
  );
  return outcomes;
}
