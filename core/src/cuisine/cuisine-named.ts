import { nameLookup } from '../text/name-lookup';
import { AND, anyWordOf, OR } from '../words';
import { CUISINE_IDS, type CuisineId } from './cuisine';
import { CUISINE_ALIASES } from './cuisine-aliases';
import { CUISINE_TABLE } from './cuisine-table';

// Folded, as the lookup compares them.
const FILLERS =
  'cuisine cuisines food cooking recipe recipes dish dishes style inspired cocina comida receta recetas platos estilo recette recettes plats مطبخ اكل اكلات طعام وصفات اطباق';

function namesOf(id: CuisineId): string[] {
  const [, english, spanish, french, arabic] = CUISINE_TABLE[id];
  const genders = [spanish, spanish.replace(/a$/, 'o'), french, french.replace(/(n)ne$|e$/, '$1')];
  return [
    english,
    ...genders.flatMap((name) => [name, name.endsWith('í') ? `${name}es` : `${name}s`]),
    arabic,
    arabic.replace(/ي(?= |$)/g, 'ية'),
    ...CUISINE_ALIASES[id].split(', '),
  ];
}

/** The cuisine that the whole text names, in any of the app's languages: "cocina italiana". */
export const cuisineNamed: (text: string) => CuisineId | null = nameLookup(
  CUISINE_IDS,
  namesOf,
  FILLERS,
);

const BETWEEN_CUISINES = new RegExp(`[,;،/|&+]|\\s(?:${anyWordOf(AND, OR)}|-)\\s`, 'i');

/** Each cuisine of a source's field: "Lebanese / Syrian", "Italian-American". */
export function cuisinesNamed(text: string): CuisineId[] {
  const whole = cuisineNamed(text);
  if (whole) return [whole];
  return text.split(BETWEEN_CUISINES).flatMap((name) => {
    const one = cuisineNamed(name);
    if (one) return [one];
    // "South American" is not American, so every word must be a cuisine.
    const each = name
      .trim()
      .split(/[\s–-]+/)
      .map(cuisineNamed);
    return each.every((id) => id !== null) ? each : [];
  });
}
