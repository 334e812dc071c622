/** Keyed by schema.org's names, which Mealie uses too. */
const NUTRIENT_LABELS = {
  servingSize: 'Serving size',
  calories: 'Calories',
  fatContent: 'Fat',
  saturatedFatContent: 'Saturated fat',
  unsaturatedFatContent: 'Unsaturated fat',
  transFatContent: 'Trans fat',
  cholesterolContent: 'Cholesterol',
  sodiumContent: 'Sodium',
  carbohydrateContent: 'Carbohydrates',
  fiberContent: 'Fibre',
  sugarContent: 'Sugar',
  proteinContent: 'Protein',
};
export type Nutrient = keyof typeof NUTRIENT_LABELS;
export const NUTRIENTS = Object.keys(NUTRIENT_LABELS) as Nutrient[];

/** The words that an import writes into a recipe. The app passes them in the user's language. */
export const ENGLISH_IMPORT_LABELS = {
  untitled: 'Untitled recipe',
  favourites: 'Favourites',
  prepTime: 'Prep time',
  cookTime: 'Cook time',
  waitTime: 'Waiting time',
  totalTime: 'Total time',
  hours: 'h',
  minutes: 'min',
  difficulty: 'Difficulty',
  equipment: 'Equipment',
  tags: 'Tags',
  video: 'Video',
  attachments: 'Attachments left in the original',
  nutrition: 'Nutrition',
  ...NUTRIENT_LABELS,
};
export type ImportLabels = typeof ENGLISH_IMPORT_LABELS;
