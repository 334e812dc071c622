// Search finds ricotta by "cheese". Having one of the two is a narrower question.
import { allFoods, foodById, type FoodId } from '../food';
import { lazy, remembered } from '../food/lazy';

/** The words of a list, as food ids. */
export function foodIds(list: string): FoodId[] {
  return list.trim().split(/\s+/);
}

// The tables are model-labelled.

/** Their kinds have little in common: soy sauce is not the "sauce" that a recipe means. */
export const CLASSES = new Set(
  foodIds(`sauce spice seasoning dough alcohol liqueur syrup cake offal dressing soft-drink wheat
  soup salad legume candy cream-soup curry-paste pie-filling meat-substitute`),
);

/** Kinds that nobody means by the wider name: a recipe that asks for "meat" does not want liver. */
export const SPECIALITIES = new Set(
  foodIds(`offal sausage jerky cold-cuts meatball burger pate bacon guanciale salt-pork ham coppa
  corned-beef pastrami bresaola oxtail ham-hock black-pudding nduja salami pepperoni mortadella
  foie-gras chicken-wing roe surimi anchovy salt-cod ricotta mascarpone cream-cheese cottage-cheese
  quark paneer halloumi egg-yolk egg-white quail-egg onion garlic ginger galangal horseradish chilli
  rhubarb spring-onion wild-garlic black-garlic truffle lemon lime avocado coconut tamarind plantain
  applesauce compote whipped-cream clotted-cream panettone matzo bagel english-muffin flatbread
  ravioli gnocchi lasagne cannelloni wild-rice baked-beans refried-beans edamame chestnut
  white-chocolate matcha coconut-milk sesame-oil truffle-oil chilli-oil kecap-manis stout snow-pea
  sugar-snap-pea bay-leaf lemongrass lime-leaf curry-leaf meatloaf kibbeh doner schnitzel roast-beef
  pulled-pork duck-confit century-egg ramen-egg garlic-bread raisin-bread stollen bao honey-mustard
  bang-bang-sauce chilli-crisp chilli-jam chocolate-bar coleslaw-mix fruit-cocktail huitlacoche
  brunost white-pudding`),
);

/** A kind with such a word is made from the food, or is a part of it. */
const PROCESSED =
  /(?:^|-)(?:dried|fried|smoked|pickled|preserved|candied|glace|desiccated|ground|paste|powder|juice|zest|rind|ring|flakes|ink|bacon|cake|liver|kidney$|heart$|tongue|bone|cheek|flower)(?:-|$)/;

/** Kinds that the plain name on a pantry's list covers: its usual forms, and parts cut from it. */
export const COVERED_KINDS = new Set(
  foodIds(`egg-yolk egg-white lemon-juice lemon-zest lime-juice lime-zest orange-juice orange-zest
  unsalted-butter salted-butter whole-milk skimmed-milk heavy-cream single-cream whipped-cream
  chicken-breast chicken-thigh chicken-leg chuck pork-shoulder pork-loin red-onion new-potato
  button-mushroom red-pepper green-pepper yellow-pepper romaine white-bread wholemeal-bread
  basmati-rice jasmine-rice spaghetti linguine bucatini tagliatelle fettuccine pappardelle penne
  rigatoni macaroni fusilli farfalle orecchiette conchiglie flour-tortilla corn-tortilla burger-bun
  black-olive green-olive white-vinegar vanilla-extract garlic-paste ginger-paste green-lentil
  dark-chocolate black-tea stock-cube chicken-stock-cube beef-stock-cube vegetable-stock-cube
  beef-round lamb-shoulder leg-of-lamb turkey-breast duck-breast liquid-egg`),
);

/** Ground beef is not beef, but it is ground meat. */
function servesFor(kind: FoodId, parent: FoodId): boolean {
  return !SPECIALITIES.has(kind) && (!PROCESSED.test(kind) || PROCESSED.test(parent));
}

function widerFoods(id: FoodId): FoodId[] {
  const parents = foodById(id)?.kindOf ?? [];
  return parents
    .filter((parent) => !CLASSES.has(parent) && servesFor(id, parent))
    .flatMap((parent) => [parent, ...widerFoods(parent)]);
}

const coveredKindsOf = lazy(() => {
  const kinds = new Map<FoodId, FoodId[]>();
  for (const { id, kindOf } of allFoods()) {
    for (const parent of COVERED_KINDS.has(id) ? kindOf : []) {
      kinds.set(parent, [...(kinds.get(parent) ?? []), id]);
    }
  }
  return kinds;
});

/** What a recipe may ask for and be satisfied with this food. Cheddar is cheese; cheese is not ricotta. */
export const foodsServedBy = remembered((id: FoodId): FoodId[] => {
  return [...new Set([id, ...widerFoods(id), ...(coveredKindsOf().get(id) ?? [])])];
});
