// Words that tell where in a text a food stands.
import { wordSet } from '../../words';

export const DEFINITE = wordSet(`the this these that those each your my our its
  el la los las este esta estos estas cada le les l ce cet cette ces chaque votre`);

export const DETERMINERS = wordSet(`a an the any added more real actual even all of
  el la los las un una de del ningun ninguna le les l du des une اي`);

/** Verbs after which "with" or "over" brings another dish. */
export const SERVING_WORDS = wordSet(`serve served enjoy pair paired
  servir sirve sirva servido servida servez servi servie deguster degustez يقدم تقدم`);

/** Links that bring a further food into a line. */
export const WITH = wordSet('with plus in con en avec au aux مع');

export const ADDING = wordSet(`add use some sprinkle scatter drizzle spread
  anadir anade agregar agrega ajouter ajoutez اضف اضيفي يضاف نضيف`);

/** Links after which a line says what its food is for: "sugar for the glaze". */
export const PURPOSE = wordSet('for to para pour');

/** Words of a sentence, which a food's name never has. */
export const CHATTER = wordSet(`a an i we you it is are until when if so per of but that which
  hasta si que quand`);

/** Words that bring another choice of food: "tamari (use soy sauce if you have it)". */
export const SWAPS = wordSet(`sub substitute swap use used using replace alternatively otherwise
  usar usa sustituir remplacer بدل`);

/** After a food, these leave its kind to the cook: "milk of choice". */
export const CHOICE = wordSet(
  'choice choose prefer preferred any favourite favorite eleccion choix',
);

/** Names whose first word says what they are made of, so an unknown one matters: "baobab flour". */
export const CARRIERS =
  wordSet(`flour meal oil fat milk butter cream yogurt paste sauce powder extract
  stock broth syrup liqueur spread nut seed sausage steak mince roe egg
  harina aceite leche mantequilla crema pasta salsa polvo extracto caldo licor
  farine huile lait beurre creme pate puree poudre extrait bouillon fond
  دقيق طحين زيت حليب زبده معجون صلصه مرق`);

/** Words that bring foods of their own, even beside a known one: "stuffed olives". */
export const HIDING =
  wordSet(`stuffed marinated breaded battered crumbed coated covered filled frosted
  glazed creamed creamy cheesy nutty stuffing filling frosting topping coating
  relleno rellena rellenos rellenas empanado empanada rebozado rebozada marinado adobado
  farci farcie farcis farcies pane panee panes panees marine marinee fourre fourres
  محشي محشو محشيه متبل بانيه`);

/** What a plant or a cheese becomes with nothing added: "ginger paste", "herb blend". */
export const PLAIN_MIXTURES = wordSet('paste blend mix medley mixture');

/** The forms in which any food comes: "feta crumbles", "oil spray". */
export const FORMS =
  wordSet(`pearl morsel crown crumble concentrate nectar spray ball crumb bark wheel bar shell
  crust`);

/** The forms in which a dish is sold. */
export const READY_FORMS = wordSet('mix topping filling base spread kit');

/** What recipes boast of leaving out, that is no one food. */
export const FOOD_CLASSES = wordSet(
  'gluten dairy lactose grain grains lacteos lactosa غلوتين جلوتين',
);

/** Foods' names that nearly always mean something else in running text. */
export const SELDOM_FOOD =
  wordSet(`spirit spirits heath payday starter speck specks oxo cottage chuck
  knack fluke smelt char dab marble marbles cricket
  salvado romano romanos nube nubes marron bonito bonita dorado dorada raya
  bleu bleus glace mince porter sable pays comte moule moules lieu
  قد دايم هام هامه حمام مارس ليا دقه غريبه عجله رده روب بيني دقيقه شعري توفي`);

export const HEADING_WORDS =
  wordSet(`ingredient garnish assembly serving equipment optional note other extra base
  decoration ingrediente decoracion finition dressage مكونات مقادير للتزيين`);

/** What may share one "free": "egg, soy and nut free". */
export const SHARES_FREE = wordSet('egg nut peanut soy sugar oil wheat milk sesame', FOOD_CLASSES);
