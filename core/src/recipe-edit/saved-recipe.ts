import { withPhotos, type RecipeEdit } from '../recipe';
import {
  applyEdit,
  checkedContent,
  conflictAt,
  editedContent,
  photosInUse,
  type Merged,
} from '../recipe-merge';
import { checkRecipe, uncontradictedDiets } from './check';

/** What the server stores after some edits, or a refusal. Null while there is no recipe. */
export function savedRecipe(
  stored: Merged | null,
  edits: readonly RecipeEdit[],
  authorId: string,
): Merged | null {
  const merged = edits.reduce<Merged | null>(applyEdit, stored);
  const last = edits.at(-1);
  if (!merged || !last) return stored;

  const own = editedContent(last);
  const claimed = own.diets.filter((diet) => !last.base?.diets.includes(diet));
  checkRecipe({ ...own, diets: claimed, morePhotoPaths: [] }, authorId);

  // One device may claim a diet while another adds a line that rules it out. The line stands.
  const diets = uncontradictedDiets(merged.content, merged.content.diets);
  const content = checkedContent({ ...merged.content, diets });
  // Any photo that the cook may yet choose must be their own too.
  checkRecipe(withPhotos(content, photosInUse(merged)), authorId);
  const ruledOut = merged.content.diets.filter((diet) => !diets.includes(diet));
  if (ruledOut.length === 0) return { ...merged, content };
  const notice = conflictAt(last.id, { part: 'diets', lineId: null }, { diets: ruledOut });
  return { content, conflicts: [...merged.conflicts, notice] };
}
