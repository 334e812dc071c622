import { AND, OF, OR, PLAIN_SIZES, wordSet } from '../words';

// All folded, in the four languages. A word that is in none of these lists makes another product.

/** Sizes, temperatures, praise and small words, which never change what is bought. */
export const SAME_PRODUCT = wordSet(
  `
  size ripe good quality high best nice finely roughly coarsely thinly
  lightly firmly loosely tightly very well freshly melted softened beaten sifted cold warm lukewarm
  boiling chilled room temperature heaping rounded generous optional divided
  some little few a an the
  maduro maduros
  madura maduras derretida batido batidos fria frio tibia templada recien finamente opcional poco
  fondu mou battu
  battus froid froide tiede finement fraichement facultatif peu
  ذايبه مذابه مخفوق دافي بارد اختياري من`,
  OF,
  PLAIN_SIZES,
);

/** Knife work. Before the name it may be the shop's: "diced tomatoes", "sliced almonds". */
export const CUT = wordSet(`
  chopped diced sliced minced grated shredded crushed peeled cubed halved quartered
  picado picada picados picadas rallado rallada pelado pelada pelados peladas troceado troceada
  hache hachee haches hachees emince emincee eminces emincees cisele ciselee rape rapee rapes rapees
  مقطع مقطعه مبشور مبشوره مفروم مفرومه مهروس`);

/** What a cook does at home, when it follows the name. */
export const PREPARATION = wordSet(
  `drained rinsed washed cleaned scrubbed trimmed seeded deseeded cored pitted stoned stemmed hulled
  deveined torn smashed pressed mashed julienned separated whisked juiced zested squeezed toasted
  soaked thawed defrosted cooled warmed heated crumbled removed discarded reserved picked snipped
  bruised cut broken fine thin thick thickly lengthwise lengthways crosswise half halves in into at
  x then but not about approx approximately total each more less so juice zest from
  seeds stems stalks skin ends husks leaves only recommended
  escurrido escurridos lavado lavados cortado cortada cortados cortadas zumo jugo ralladura en
  egoutte egouttes lave laves epluche epluches epluchee epluchees coupe coupes coupee coupees jus
  zeste مغسول مقشر مقشره مصفي عصير ناعم ناعما`,
  AND,
  OR,
  CUT,
  SAME_PRODUCT,
);

/** A remark that starts so says what the food is for, or how to cut it. */
export const PURPOSE = wordSet(`
  for to as if depending see adjust enough cut sliced chopped diced torn broken
  para al segun cortado cortada cortados cortadas pour selon au coupe coupee coupes coupees
  حسب للتزيين للقلي للتقديم`);

export const FRESH = wordSet(
  'fresh fresco fresca frescos frescas frais fraiche fraiches طازج طازجه',
);
export const CANNED = wordSet('canned tinned lata conserve معلب معلبه');
export const DRIED = wordSet('dried dry frozen seco seca secos secas sec secs seche sechee مجفف');
export const GROUND = wordSet('ground cracked molida molido moulu moulin مطحون');

/**
 * Other English names for the very same product. The vocabulary's synonyms will not do: it files
 * glutinous rice flour under rice flour, since both answer one search.
 */
export const SAME_NAMES = new Map(
  `eggplant: aubergine
  zucchini: courgette
  arugula: rocket
  spring onion: scallion, green onion
  chickpea: garbanzo, garbanzo bean, chick pea
  shrimp: prawn
  flour: all purpose flour, plain flour, white flour, wheat flour, ap flour
  sugar: granulated sugar, white sugar, granulated white sugar
  icing sugar: powdered sugar, confectioner sugar
  caster sugar: castor sugar, superfine sugar
  cornstarch: corn starch, cornflour
  baking soda: bicarbonate of soda
  breadcrumb: bread crumb
  ground beef: minced beef, beef mince
  ground pork: minced pork, pork mince
  chicken stock: chicken broth
  beef stock: beef broth
  vegetable stock: vegetable broth
  parmesan: parmesan cheese
  cheddar: cheddar cheese
  mozzarella: mozzarella cheese
  feta: feta cheese
  ricotta: ricotta cheese
  salt: table salt
  black pepper: pepper
  cayenne: cayenne pepper
  yogurt: yoghurt`
    .split('\n')
    .flatMap((row) => {
      const [usual = '', others = ''] = row.trim().split(': ');
      return others.split(', ').map((other) => [other, usual] as const);
    }),
);
