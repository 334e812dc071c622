import { LANGUAGES } from '../language';
import { nameLookup } from '../text/name-lookup';
import { DIET_IDS, dietName, type DietId } from './diet';

// Model-labelled.
const ALIASES: Record<DietId, string> = {
  vegan:
    'vegans, plant-based, vegano, veganos, veganas, véganes, végétalien, végétalienne, végétaliens, végétaliennes, نباتية صرفة, نباتية صرف, فيغان, فيجان, فيجن',
  vegetarian:
    'vegetarians, meatless, meat-free, vegetariano, vegetarianos, vegetarianas, végétarienne, végétariens, végétariennes, نباتية, نباتيين',
  pescatarian:
    'pescetarian, pescetariano, pescetarianos, pescetarianas, pescétarienne, pescétariens, pescétariennes, pesco-végétarien',
  'gluten-free':
    'glutenfree, no gluten, without gluten, coeliac, celiac, libre de gluten, sin TACC',
  'dairy-free':
    'dairyfree, non-dairy, no dairy, without dairy, libre de lácteos, sans produit laitier, sans laitages',
  'egg-free': 'eggfree, eggless, sin huevos, sans œufs',
  'nut-free': 'nutfree, sans fruit à coque',
  halal: 'halaal, hallal',
  kosher: 'kasher, cacher, cachère, كوشير',
  keto: 'ketogenic, cetogénica, cetogénico, cetogénicas, cetogénicos, cétogène, cétogènes',
};

const ARABIC_FREE_OF = ['خالٍ من', 'خالي من', 'خالية من', 'بدون', 'بلا', 'دون'];
const ARABIC_SUBJECTS: Partial<Record<DietId, string[]>> = {
  'gluten-free': ['غلوتين', 'جلوتين'],
  'dairy-free': ['ألبان', 'منتجات الألبان'],
  'egg-free': ['بيض'],
  'nut-free': ['مكسرات'],
};

// Folded, as the lookup compares them.
const FILLERS =
  'diet friendly food recipe recipes dishes dieta comida cocina receta recetas regime cuisine recette recettes حميه نظام اكل اكلات وصفات';

const SCHEMA_ORG_DIET =
  /^(?:(?:https?:\/\/)?(?:www\.)?schema\.org\/|schema:)?([a-z]{1,20})diet\/?$/i;

const lookUp = nameLookup(
  DIET_IDS,
  (id) => [
    ...LANGUAGES.map((language) => dietName(id, language)),
    ...ALIASES[id].split(', '),
    ...(ARABIC_SUBJECTS[id] ?? []).flatMap((subject) =>
      ARABIC_FREE_OF.map((freeOf) => `${freeOf} ${subject}`),
    ),
  ],
  FILLERS,
);

/** The diet that the whole text names, in any of the app's languages or as a schema.org value. */
export function dietNamed(text: string): DietId | null {
  return lookUp(text.trim().replace(SCHEMA_ORG_DIET, '$1'));
}
