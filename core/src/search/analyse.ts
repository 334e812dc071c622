import { cuisineLineage, cuisineNamed } from '../cuisine';
import type { DietId } from '../diet';
import { judge, readDish } from '../diet-check';
import type { CheckedLine, Dish as CheckedDish } from '../diet-check';
import { ingredientFoods } from '../food';
import type { Post } from '../post';
import type { Profile } from '../profile';
import { cuisinesOf, type Recipe } from '../recipe';
import { believedMinutes } from '../recipe-time';
import { SEARCH_DOCUMENT_VERSION, type SearchDocument } from './document';
import { exclusionTerms } from './exclusion-terms';
import { ingredientPlaces } from './ingredient-places';
import { packTerms, SIGN, signed } from './terms';
import { hashtagKey, indexedWords, meaningfulWords, phraseKey } from './words';

type Dish = Pick<
  Recipe,
  'title' | 'description' | 'language' | 'cuisine' | 'moreCuisines' | 'diets' | 'totalMinutes'
> & {
  ingredients: readonly CheckedLine[];
  steps?: readonly CheckedLine[];
  source?: { name: string } | null;
};

export type SearchableRecipe = Dish & Pick<Recipe, 'id' | 'authorId' | 'createdAt'>;

/** What is known of a recipe or a video from outside it. */
export type SearchExtras = {
  saves?: number;
  hashtags?: readonly string[];
  /** Collections, categories or keywords. */
  labels?: readonly string[];
  /** For an index without creator documents, such as a cookbook's. */
  author?: Pick<Profile, 'handle' | 'displayName'> | null;
  /** Notes and a rating are private: give them only for an index on the owner's device. */
  notes?: string;
  rating?: number | null;
};

export function recipeDocument(
  recipe: SearchableRecipe,
  extras: SearchExtras = {},
): SearchDocument {
  const { title, description, language, ingredients } = recipe;
  const { saves = 0, hashtags = [], labels = [], author, notes = '', rating } = extras;
  const foodsIn = (text: string): string[] => signed(SIGN.food, ingredientFoods(text, language));

  const tags = [...hashtags, ...labels];
  const tagText = tags.join('; ').replace(/_/g, ' ');
  const cuisines = [
    ...cuisinesOf(recipe),
    ...tags.flatMap((tag) => (foodsIn(tag).length === 0 && cuisineNamed(tag)) || []),
  ];
  const reading = readDish({ ...recipe, tags });
  const { places, ...needs } = ingredientPlaces(ingredients, reading.lines, language);
  const titleKey = phraseKey(title);

  const fields = {
    facts: [
      ...(titleKey ? [SIGN.fullTitle + titleKey] : []),
      ...(author ? [SIGN.handle + hashtagKey(author.handle)] : []),
      ...signed(SIGN.hashtag, hashtags.map(hashtagKey).filter(Boolean)),
      ...signed(SIGN.cuisine, cuisines.flatMap(cuisineLineage)),
      ...exclusionTerms(reading),
    ],
    title: [...indexedWords(title), ...foodsIn(title)],
    tags: [...indexedWords(tagText), ...foodsIn(tagText)],
    creator: indexedWords([author?.handle, author?.displayName, recipe.source?.name].join(' ')),
    notes: meaningfulWords(notes),
    description: [...meaningfulWords(description), ...foodsIn(description)],
  };
  return {
    v: SEARCH_DOCUMENT_VERSION,
    kind: 'recipe',
    id: recipe.id,
    authorId: recipe.authorId,
    title,
    titleWords: meaningfulWords(title).length,
    createdAt: recipe.createdAt,
    popularity: saves,
    ...(rating ? { rating } : {}),
    minutes: believedMinutes(recipe),
    terms: packTerms(fields, places),
    ...needs,
  };
}

export type SearchablePost = Pick<
  Post,
  | 'id'
  | 'authorId'
  | 'createdAt'
  | 'caption'
  | 'hashtags'
  | 'cuisine'
  | 'diets'
  | 'durationSec'
  | 'saveCount'
>;

/** What is judged of a post, a recipe or both, in the index and on every screen. */
export function postedDish(
  post: Pick<Post, 'caption' | 'hashtags' | 'diets'> | null,
  recipe: Pick<
    Dish,
    'title' | 'description' | 'language' | 'diets' | 'ingredients' | 'steps'
  > | null,
): Required<CheckedDish> & Pick<Dish, 'diets'> {
  return {
    title: recipe?.title ?? '',
    description: [post?.caption, recipe?.description].filter(Boolean).join('\n'),
    tags: post?.hashtags ?? [],
    diets: [...(post?.diets ?? []), ...(recipe?.diets ?? [])],
    language: recipe?.language ?? null,
    ingredients: recipe?.ingredients ?? [],
    steps: recipe?.steps ?? [],
  };
}

/** The diet tags that may be shown. A step or a caption can break one that no ingredient does. */
export function unbrokenDiets(...[post, recipe]: Parameters<typeof postedDish>): DietId[] {
  const dish = postedDish(post, recipe);
  if (dish.diets.length === 0) return [];
  const reading = readDish(dish);
  return [...new Set([...(recipe?.diets ?? []), ...dish.diets])].filter(
    (value) => judge(reading, { kind: 'diet', value }).verdict !== 'contains',
  );
}

/** A post and its recipe are one document, under the post's id. Any other post is a "video". */
export function postedDocument(post: SearchablePost, recipe: Dish | null): SearchDocument {
  const dish: SearchableRecipe = {
    id: post.id,
    authorId: post.authorId,
    createdAt: post.createdAt,
    ...postedDish(post, recipe),
    cuisine: post.cuisine,
    moreCuisines: recipe ? cuisinesOf(recipe) : [],
    totalMinutes: recipe?.totalMinutes ?? null,
  };
  const document = recipeDocument(dish, { saves: post.saveCount, hashtags: post.hashtags });
  return recipe
    ? { ...document, filmed: post.durationSec !== null }
    : { ...document, kind: 'video' };
}

export function creatorDocument(
  profile: Pick<Profile, 'id' | 'handle' | 'displayName' | 'bio' | 'followerCount'>,
): SearchDocument {
  const { id, handle, displayName, bio, followerCount } = profile;
  const names = indexedWords(`${displayName} ${handle} ${handle.replace(/_/g, '')}`);
  return {
    v: SEARCH_DOCUMENT_VERSION,
    kind: 'creator',
    id,
    authorId: id,
    title: displayName,
    titleWords: 0,
    createdAt: 0,
    popularity: followerCount,
    minutes: null,
    terms: packTerms({
      facts: [SIGN.handle + hashtagKey(handle)],
      creator: signed(SIGN.profileWord, names),
      description: signed(SIGN.profileWord, meaningfulWords(bio)),
    }),
    needs: null,
  };
}
