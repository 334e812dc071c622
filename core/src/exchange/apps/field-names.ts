// What apps and people call a recipe's fields: a CSV's columns, and the keys of JSON and YAML.
import { fold } from '../../text';
import type { Nutrient } from '../labels';
import type { ListField, TextField } from './fields';

export type FieldName =
  | TextField
  | ListField
  | Nutrient
  | 'ingredients'
  | 'steps'
  | 'photos'
  | 'photoLinks'
  | 'unit'
  | 'bookkeeping';

const NAMES: Record<FieldName, string> = {
  identifier: 'id, uid, uuid, slug',
  title: `title, recipe, name, dish, meal, título, nombre, receta, plato, titre, nom, recette, plat,
    عنوان, اسم, وصفة, طبق, اسم الطبق`,
  description: `description, summary, intro, introduction, about, text, excerpt, descripción, resumen,
    présentation, résumé, وصف`,
  language: 'language, lang, locale, idioma, langue, لغة',
  servings: `servings, serving, serves, portions, persons, people, number of servings, raciones,
    porciones, personas, comensales, personnes, parts, couverts, nombre de personnes,
    nombre de portions, حصص, عدد الحصص, أشخاص, عدد الأشخاص, تكفي`,
  yield: `yield, yields, makes, quantity, qty, amount, rendimiento, cantidad, quantité, rendement,
    كمية`,
  prepTime: `prep, prep time, preparation time, time prep, active, active time, hands on time,
    tiempo de preparación, temps de préparation, durée de préparation, وقت التحضير, مدة التحضير`,
  cookTime: `cook, cook time, cooking time, time cook, bake time, cocción, tiempo de cocción, cuisson,
    temps de cuisson, durée de cuisson, وقت الطهي, وقت الطبخ, مدة الطهي, مدة الطبخ`,
  waitTime: `inactive time, other time, wait time, waiting time, rest time, additional time, reposo,
    tiempo de reposo, repos, temps de repos, وقت الانتظار`,
  totalTime: `total, total time, time, time required, duration, minutes, ready in, tiempo,
    tiempo total, duración, temps, temps total, durée, durée totale, وقت, مدة, الوقت الكلي,
    الوقت الإجمالي`,
  author: 'author, by, contributor, chef, source author, autor, auteur, مؤلف, كاتب',
  source: 'source, source name, credit, attribution, fuente, مصدر',
  url: `url, link, source url, source link, original url, web link, website, enlace, lien, رابط`,
  video: 'video, video url, فيديو',
  difficulty: 'difficulty, dificultad, difficulté, صعوبة',
  nutrition: `nutrition, nutritional info, nutrition info, nutritional values, nutrition facts,
    nutrición, información nutricional, valeurs nutritionnelles, القيمة الغذائية`,
  note: `notes, note, comments, comment, tips, notas, nota, comentarios, consejos, remarques,
    commentaires, astuces, ملاحظات`,
  rating: `rating, my rating, stars, valoración, puntuación, calificación, estrellas, évaluation,
    étoiles, تقييم`,
  favourite: `favourite, favorite, is favorite, on favorites, starred, favorita, favorito, favori,
    مفضلة`,
  savedAt: 'date, created, created at, date added, added, fecha, تاريخ',
  lastCookedAt: 'last cook, last cooked, last made',
  categories: `category, categories, course, courses, collection, collections, folder, cookbook,
    section, meal type, type, labels, categoría, categorías, tipo, rubrique, تصنيف, تصنيفات, فئة, قسم`,
  tags: `tags, tag, keywords, main ingredient, etiquetas, étiquettes, mots-clés, وسوم`,
  cuisines: 'cuisine, cuisines, cocina, مطبخ',
  diets: 'diet, diets, dieta, régime, حمية',
  equipment: 'equipment, cookware, tools, utensils, utensilios, matériel, ustensiles, أدوات',
  ingredients: `ingredients, ingredient, ingredient list, ingredients list, ingredient name,
    components, ingredientes, ingrediente, مكونات, مكون, مقادير`,
  unit: 'unit, units, measure, unidad, unité, وحدة',
  steps: `directions, direction, instructions, instruction, steps, step, method, preparation,
    procedure, cooking instructions, instrucciones, preparación, modo de preparación, elaboración,
    pasos, paso, procedimiento, étapes, étape, méthode, طريقة, طريقة التحضير, طريقة العمل, تحضير,
    خطوات, خطوة, تعليمات`,
  photos: `image, images, photo, photos, picture, pictures, image name, image url, photo url, img,
    cover, featured image, imagen, foto, fotos, صورة, صور`,
  photoLinks: 'original picture, thumbnail',
  servingSize: 'serving size',
  calories: 'calories, kcal, calorías, سعرات, السعرات الحرارية',
  fatContent: 'fat, total fat, grasas, lipides, دهون',
  saturatedFatContent: 'saturated fat',
  unsaturatedFatContent: 'unsaturated fat',
  transFatContent: 'trans fat',
  cholesterolContent: 'cholesterol',
  sodiumContent: 'sodium, sodio',
  carbohydrateContent: 'carbohydrate, carbohydrates, carbs, carbohidratos, glucides, كربوهيدرات',
  fiberContent: 'fiber, fibre, fibra, fibres, ألياف',
  sugarContent: 'sugar, sugars',
  proteinContent: 'protein, proteínas, protéines, بروتين',
  bookkeeping: `layout, permalink, draft, published, weight, url host, public url, private, updated,
    updated at, last modified date, exported by, cook count, want to cook, unnamed, index, no`,
};

/** The same for "Prep Time (min)", "prep_time" and "recipePrepTime", and for "Step 1" and "Step 2". */
function keyOf(name: string): string {
  const words = fold(name.replace(/\([^()]*\)/g, '').replace(/([a-z])([A-Z])/g, '$1 $2'))
    .split(/\P{L}+/u)
    .map((word) => word.replace(/^ال/, ''))
    .filter((word) => !/^(?:|de|du|des|la|le|el|the|of|in|en)$/.test(word));
  const telling = words.filter(
    (word) => !/^(?:recipe|receta|recette|وصفه|mins?|minutes|minutos)$/.test(word),
  );
  return (telling.length > 0 ? telling : words).join('');
}

const FIELDS_BY_KEY = new Map(
  (Object.keys(NAMES) as FieldName[]).flatMap((field) =>
    NAMES[field].split(',').map((name) => [keyOf(name), field] as const),
  ),
);

const LONGEST_NAME = 60;

export function fieldNamed(name: string): FieldName | undefined {
  return name.length > LONGEST_NAME || /^\s*\d/.test(name)
    ? undefined
    : FIELDS_BY_KEY.get(keyOf(name));
}
