import { wordSet } from '../ingredient';
import { HOME_PREPARATIONS, OF, PLAIN_SIZES } from '../words';

// The words around a number in a step, folded, in the four languages.

export const OF_THE = wordSet('the your des la le les el los las من', OF);

export const BEFORE_THE_FOOD = wordSet(
  `. ' - l more remaining reserved extra additional cool hot whole crushed minced shredded ground each`,
  OF_THE,
  PLAIN_SIZES,
  HOME_PREPARATIONS,
);

/** "2 tbsp of oil for each batch" stays the same however many batches there are. */
export const PER_PIECE = wordSet(`
  each every per apiece ratio batch batches repeat cada por tanda repetir repite chaque chacun
  chacune par repeter repetez كل لكل بكل`);

/** After one of those, these speak of no piece: "each side", "every few minutes", "un par un". */
export const NO_PIECE = wordSet(`
  side sides addition other few so now minute lado lados adicion encima ultimo uno una unos cote
  face ajout dessus un une جانب جهه اضافه`);

export const AT_A_TIME = /^(?:a time|one time|la vez|cada vez|la fois|كل مره)$/;

export const INTO = wordSet('into in en الي');
/** Dough for twice as many people is divided into twice as many rolls. An onion is still cut in four. */
export const DIVIDING = wordSet(`
  dough masa pate divide split shape form roll make portion dividir forma formar divisez diviser formez former
  faconnez قسم قسمي تقسم يقسم شكل شكلي`);

export const NOT_A_COUNT_AFTER = wordSet(`
  using step steps mark gas speed level setting number no # at to on oven paso etape thermostat th
  horno four الخطوه`);

const LINKS = wordSet(`
  at and or to for of in on by with the a an is are will if then until before after
  de du y et en par por`);

/** After one of these, a number with no noun still counts food: "use 3 for the top". */
export const TAKING = wordSet(`
  use reserve keep save aside add take remove remaining other last
  usa usar reserva reservar guarda guardar aparta apartar anade anadir
  utilisez utiliser reservez reserver gardez garder ajoutez ajouter
  استخدم استخدمي احتفظ احتفظي اضف اضيفي`);
export const AFTER_A_BARE_COUNT = wordSet('as para pour', LINKS);

/** "A 2 cm piece of ginger" is an amount. "2 cm pieces" are a way to cut. */
export const ONE_PIECE = wordSet(
  'piece knob nub chunk stick length strip trozo pedazo morceau قطعه',
);

/** What a step counts that is no food. */
export const NOT_FOOD = wordSet(
  `
  time times side sides layer layers batch batches addition additions turn turns fold folds part
  parts half halves third thirds quarter quarters way ways direction end ends hand hands finger
  fingers fork forks knife knives hole holes cut cuts slit slits people step steps stage stages
  full filled done cooked month months
  vez veces lado lados capa capas partes fois cote cotes couche couches
  مره مرات طبقات`,
  LINKS,
);

/** Steps share these out, so "1 slice of ham" is mostly for one sandwich. */
export const PORTIONS = wordSet('slice piece strip sheet ball scoop batter dough masa pate');

export const FOOD_PARTS = wordSet('clove stick stalk sprig leaf wedge slice strip cube');

export const EQUIPMENT =
  /^(?:tin|pan|saucepan|skillet|pot|cup|case|liner|mou?ld|tray|dish|plate|scoop|tub|jar|cutter|bowl|glass|baking|casserole|muffin)(?:e?s)?$/;
