import { withoutMarkup } from './html';
import { asList, asText, isObject, type JsonObject } from './json';

/** JSON-LD data: its recipes wherever they sit, and a property's values with `@id`s followed. */
export type Graph = { recipes: JsonObject[]; values: (property: unknown) => unknown[] };

/** "Recipe" from "https://schema.org/Recipe" or "schema:Recipe". */
export function localName(term: string): string {
  return term.split(/[/:#]/).filter(Boolean).pop() ?? '';
}

export function hasType(node: JsonObject, type: string): boolean {
  return asList(node['@type'] ?? node.type).some(
    (term) => localName(asText(term)).toLowerCase() === type.toLowerCase(),
  );
}

const USUAL_KEYS = new Map(
  `recipeIngredient recipeIngredients recipeInstructions recipeInstruction recipeYield recipeCuisine
  recipeCategory prepTime cookTime totalTime name description image author ingredients instructions`
    .split(/\s+/)
    .map((key) => [key.toLowerCase(), key]),
);

/** Some sites write "schema:name", "Name" or "recipeingredient". */
function withPlainKeys(node: JsonObject): JsonObject {
  if ('name' in node && 'recipeIngredient' in node && 'recipeInstructions' in node) return node;
  const plain = (key: string): string =>
    USUAL_KEYS.get(key.toLowerCase()) ?? key.charAt(0).toLowerCase() + key.slice(1);
  return Object.fromEntries(
    Object.entries(node).map(([key, value]) => [plain(key.replace(/^schema:/, '')), value]),
  );
}

/** PHP writes a list that has lost an item as an object with numbers for keys. */
function membersOf(property: unknown): unknown[] {
  if (!isObject(property)) return asList(property);
  const isNumbered = Object.keys(property).every((key) => /^\d+$/.test(key));
  return asList(isNumbered ? Object.values(property) : (property['@list'] ?? property));
}

export function graphOf(data: unknown): Graph {
  const recipes: JsonObject[] = [];
  const nodes = new Map<unknown, JsonObject>();
  // Breadth first, so that a page's own recipe comes before those that it mentions.
  const queue = [data];
  for (let next = 0; next < queue.length; next++) {
    const value = queue[next];
    if (typeof value !== 'object' || value === null) continue;
    for (const child of Object.values(value)) if (typeof child === 'object') queue.push(child);
    if (!isObject(value)) continue;
    const untypedRecipe = !value['@type'] && 'recipeIngredient' in value;
    if (untypedRecipe || hasType(value, 'Recipe')) recipes.push(withPlainKeys(value));
    if (value['@id'] && !isReference(value)) nodes.set(value['@id'], value);
  }
  const follow = (value: unknown): unknown =>
    (isObject(value) && isReference(value) && nodes.get(value['@id'])) || value;
  return {
    recipes,
    values: (property) => membersOf(property).map(follow),
  };
}

function isReference(node: JsonObject): boolean {
  return Object.keys(node).every((key) => key === '@id' || key === '@type');
}

/** A value as plain text. An object gives the first of `keys` that it has. */
export function literal(value: unknown, keys: readonly string[] = ['name', 'text']): string {
  const [first] = asList(value);
  const candidates = isObject(first) ? [...keys, '@value'].map((key) => first[key]) : [first];
  return withoutMarkup(asList(candidates).map(asText).find(Boolean) ?? '');
}
