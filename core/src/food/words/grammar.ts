import { wordSet as words } from '../../words';

// Words are written here as `fold` leaves them, and Arabic ones without the article.

export { AND, OF, OR, WITHOUT } from '../../words';
export const NOT = words('not non no pas ni غير ليس');
export const ARTICLES = words('de du le un au el del');

/** Words that start another item, which a qualifier does not reach across. */
export const LINKS = words(`and or with plus for in on to into over from like instead then but as
  y e o u con para en mas et ou avec pour dans sur au aux و او مع في علي`);

/** Words that turn a qualifier into a suggestion: "gluten-free if needed". */
export const HEDGES = words(`if preferably ideally optionally use sub substitute swap works also too
  make keep be fine ok unless omit skip version option check
  si preferiblemente preferentemente puede preference besoin eventuellement peut اذا يفضل يمكن`);

/** Words that only make a qualifier firmer. */
export const STRESSES = words('certified only must strictly');

/** Beside "or", these stand for the usual form of a substitute: "oat milk or regular". */
export const USUAL_FORMS =
  words(`regular normal ordinary plain real standard traditional classic any
  other whatever whole skim skimmed semi heavy double single greek all large
  comun entera entero classique entier entiere عادي`);

/** English foods that are also things to do, and the words that show it: "toast the nuts". */
export const FOOD_VERBS = words('cream toast mince ice squash pickle sprinkle batter wrap roll');
export const AFTER_VERBS = words('the together it them your each a an');

/** Foods that are adjectives straight after another: "almendras tostadas" hold no toast. */
export const FOOD_ADJECTIVES = words('tostada tostadas dorada doradas mure mures');

/** Harmless before a food or as a shape ("tart apples", "cut into rounds"), but "apple tart". */
export const FOOD_UNLESS_BEFORE = words(`tart tarts crisp roast roasts round rounds link links crumb
  crumbs grain grains whites finger fingers ball balls bites bar bars taco tacos taquitos barra
  squares twists swiss american`);
export const INTO = words('into in en cut sliced');

/** Harmless after a noun ("poivron jaune"), but "2 jaunes" are yolks. */
export const FOOD_UNLESS_AFTER = words('blanc blancs jaune jaunes roux rape');
