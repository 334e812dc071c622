import type { Translated } from '../../language';

/**
 * What a phrase says of the foods near it.
 * - `denies`: the food straight after it is not in the dish, "no nuts".
 * - `compares`: nor is the food a few words on, "instead of toasted nuts".
 * - `deniesBefore`: nor is the food before it, "egg substitute".
 * - `accompanies`: the rest of the sentence is about other dishes, "serve with".
 * - `suggests`: its sentence offers a change that the cook need not make, "if you like".
 * - `garnishes`: what is served with the dish goes onto it, "on top".
 */
export type Cue = 'denies' | 'compares' | 'deniesBefore' | 'accompanies' | 'suggests' | 'garnishes';

const pairs = (firsts: string, seconds: string): string =>
  firsts
    .split(', ')
    .flatMap((first) => seconds.split(', ').map((second) => `${first} ${second}`))
    .join(', ');

// Model-labelled.
export const CUES: Record<Cue, Translated> = {
  denies: {
    en: `without, free of, free from, no, not, nor, zero, never, non, minus,
      ${pairs('not, t, never', 'contain, use, need, have, require, call for, eat, like, miss')}`,
    es: 'sin, libre de, no, ni, nada de, falso, falsa, no lleva, no llevan, no contiene, no tiene, no necesita',
    fr: 'sans, ni, pas de, faux, fausse, zéro, aucun, aucune, plus besoin de, pas besoin de',
    ar: `بدون, دون, بلا, من غير, خالي من, خال من, خالية من, لا, ليس, لا يحتوي على,
      لا تحتوي على, لا نحتاج`,
  },
  compares: {
    en: `instead of, in place of, in lieu of, rather than, than, unlike,
      replaces, replacing, mimic, mimics, imitate, imitates, resemble, resembling, similar to,
      reminiscent of, reminds me of, akin to, allergic to, intolerant to, avoid, avoiding, no need for,
      as you would, ${pairs('substitute, substitution, replacement, stand in', 'for')},
      ${pairs('alternative, answer', 'to')}, ${pairs('version, twist, take, spin', 'of, on')},
      ${pairs('size, consistency, texture, thickness, colour, color, shape, look, feel', 'of')},
      ${pairs('taste, tasting, look, looking, feel, smell, just, much, bit, exactly, shaped', 'like')},
      ${pairs('thick, big, large, small, smooth, soft, fine, good, same', 'as')}`,
    es: `en lugar de, en vez de, sustituto de, alternativa a, parecido a, parecida a,
      similar a, tamaño de, consistencia de, textura de, alérgico a, alergia a, sabe a, parezca`,
    fr: `au lieu de, à la place de, à la place du, à la place des, plutôt que, substitut de,
      alternative à, alternative au, taille de, grosseur de, consistance de, texture de, ressemble à,
      allergique à, allergique aux, allergie aux, remplace`,
    ar: `بدلا من, بدلا عن, بدل, بديل, عوضا عن,
      بحجم, قوام, يشبه, تشبه, حساسية, حساسية من`,
  },
  deniesBefore: {
    en: `free, less, substitute, alternative, replacement, replacer, allergy, allergies, intolerance,
      lover, eater, size, sized, shape, shaped, like, style, colour, color, coloured, colored`,
    es: 'falso, falsa',
    fr: 'factice',
    ar: 'مزيف',
  },
  accompanies: {
    en: `${pairs('serve, served, serving, enjoy, enjoyed, eat, eaten', 'with, over, on, in, as, atop')},
      ${pairs('goes, go, pair, paired, great, good, well, perfect, perfectly, delicious, lovely, nice, best, excellent, ideal, wonderful, amazing, tasty', 'with, on, over, for, in')},
      alongside, accompany, accompanied, accompanies, accompaniment, side of, side for, side to,
      side dish, next to, ${pairs('dip, sauce, topping, filling, marinade, dressing, base, rub, glaze', 'for')},
      ${pairs('use, use it, use this, use them, used', 'in, on, for, as, to')}, try my, try our,
      see also, check out, also like, also love, leftovers, to dip, for dipping`,
    es: `${pairs('servir, sirve, sirva, sírvelo, sírvela, servido, servida, comer, disfrutar', 'con, sobre')},
      acompañar, acompaña, acompañe, acompañado, acompañada, acompañamiento, guarnición para,
      ${pairs('ideal, perfecto, perfecta, salsa', 'para, con')}, combina con, va bien con`,
    fr: `${pairs('servir, servez, servi, servie, déguster, dégustez, manger', 'avec, sur')},
      accompagner, accompagnez, accompagne, accompagnement, se marie,
      ${pairs('idéal, idéale, parfait, parfaite, délicieux, délicieuse, sauce', 'pour, avec')}`,
    ar: `${pairs('يقدم, تقدم, قدم, قدمي, قدميه, قدميها, يؤكل, تؤكل', 'مع')}, بجانب, إلى جانب`,
  },
  suggests: {
    en: `optional, optionally, if you, if desired, if using, if not, if liked, if preferred, feel free,
      you can, you would, you could, you may, you might, can be, can also, could be, also works, also work,
      works too, try, swap, swapped, substitute, substituted, sub, replace, replaced, alternatively,
      variation, omit, skip, leave out, or without, whatever, of choice, your choice, your favourite,
      your favorite, such as, for example, traditionally, usually, typically, sometimes, some people`,
    es: `opcional, opcionalmente, si quieres, si te gusta, si lo deseas, si prefieres, puedes, puede,
      pueden, podéis, sustituir, sustituye, cambiar, variante, o sin, tradicionalmente`,
    fr: `facultatif, facultative, éventuellement, si vous, vous pouvez, on peut, peut être, remplacer,
      remplacez, variante, ou sans, selon vos goûts, traditionnellement`,
    ar: 'اختياري, اختيارية, حسب الرغبة, يمكن, يمكنك, استبدال, استبدل, أو بدون',
  },
  garnishes: {
    en: `on top, topped, top with, sprinkle, sprinkled, sprinkling, scatter, scattered, scattering,
      drizzle, drizzled, dollop, garnish, garnished, dusting, dusted, chopped, grated, crushed,
      crumbled, shaved, flaked, slivered, toasted, spoonful, knob, pat, swirl, handful`,
    es: 'encima, espolvorear, espolvoreado, picado, picada, rallado, rallada, chorrito, decorar',
    fr: 'dessus, parsemer, parsemé, saupoudré, râpé, concassé, concassée, haché, effilée, filet de',
    ar: 'مفروم, مبشور, مجروش, محمص, رشة, يزين, للتزيين',
  },
};
