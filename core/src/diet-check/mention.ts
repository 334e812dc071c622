import type { FoodId, LineFood } from '../food';

export type Place = 'ingredient' | 'step' | 'title' | 'description' | 'tags';

/** `index` counts in the ingredients or the steps as given. `text` is the line or the sentence. */
export type Source = { place: Place; index: number; text: string };

/** A food that a recipe names. */
export type Mention = Source & {
  food: LineFood;
  /** False where the food only may go in: "add nuts if you like". */
  sure: boolean;
  /**
   * What a diet that the author claims does to a food that breaks it. The food either `breaks`
   * the claim, leaves it in `doubt`, or `gives-way`, as the honey of "honey or maple syrup" does.
   */
  againstClaim: 'breaks' | 'doubt' | 'gives-way';
  /** The other foods that its line offers in its place. */
  alternatives?: LineFood[];
};

export type Evidence = Source & {
  why: 'has' | 'may-have' | 'unknown-word' | 'unread-language' | 'no-ingredients';
  food: FoodId | null;
};
