import {
  foodById,
  foodLineage,
  foodSources,
  ingredientsOf,
  isDish,
  isKindOf,
  isStage,
  readProseFoods,
  traitSet,
  type FoodId,
  type LineFood,
  type ProseFood,
} from '../food';
import type { Language } from '../language';
import { wordSet } from '../words';
import type { Mention, Place } from './mention';

/** What the ingredient lines hold. `words` are those of the foods' names. */
export type Listed = { foods: LineFood[]; words: Set<string> };

/** Foods' names that running text mostly uses for an action or a shape: "dip", "flip the patties". */
const EVERYDAY = wordSet(`loaf roll patty burger toast wrap crust meat mince curd broth stock bar
  ball dip mash sprinkle chip fry crumble starch  spread
  masa pate pan creme crema`);

/** In "steak sauce" and "burger buns", the first word is what the dish goes with. */
const MADE_FOR = wordSet(`sauce rub marinade seasoning spice dressing dip glaze brine gravy topping
  bun buns syrup stuffing`);
const FILLING_GROUPS = wordSet('meat seafood pulses nuts grains bakery');
const MAIN_GROUPS = wordSet('meat seafood bakery grains');

const BOUGHT_READY: FoodId[] = ['bread', 'tortilla', 'pasta', 'noodle', 'couscous'];
const FLOURS = wordSet('flour meal starch semolina masa harina farine دقيق طحين');
const IMITATED = traitSet(['meat', 'fish', 'shellfish', 'egg', 'dairy', 'gluten']);
const STOOD_IN_FOR = wordSet(
  'milk buttermilk cream sour-cream butter cheese yogurt egg mayonnaise flour meat',
);
const NUTS = traitSet(['tree-nuts', 'peanuts']);
const NAMES_A_PART = /^\P{L}*(?:(?:for|pour|para) |لل|لتحضير|لعمل)/iu;

/** What an import writes below a description. It says nothing of what goes in. */
const DETAILS =
  /^(?:Tags|Etiquetas|Étiquettes|الوسوم|Equipment|Utensilios|Matériel|الأدوات|Nutrition|Nutrición|القيمة الغذائية) ?:.*$/gm;

const groupOf = (id: FoodId): string => foodById(id)?.group ?? '';
const isEveryday = ({ words }: ProseFood): boolean => words.every((word) => EVERYDAY.has(word));

const MAY_BE_ASKED_FOR = wordSet('meat mince toast crust');

/** Reads a recipe's running text for the foods that its ingredient lines leave out. */
export class ProseReader {
  /** What the title and the headings have named. Naming it again adds nothing. */
  private readonly named = new Set<FoodId>();
  private readonly hasList: boolean;
  /** The list's foods, their kinds and what they are made from: "the nuts" are its pecans. */
  private readonly inList: ReadonlySet<FoodId>;

  constructor(
    private readonly listed: Listed,
    private readonly language: Language | null,
  ) {
    this.hasList = listed.foods.length > 0;
    this.inList = new Set(
      listed.foods.flatMap(({ id, freeOf }) => (freeOf ? foodLineage(id) : foodSources(id))),
    );
  }

  /** The title comes first, since it says what the rest will call the dish. */
  title(title: string, claimsDiet: boolean): Mention[] {
    return this.unlisted(title).flatMap((food) => {
      const { id, after, inFirstPhrase } = food;
      if (MADE_FOR.has(after) && MAIN_GROUPS.has(groupOf(id))) return [];
      const isHead = inFirstPhrase && !(this.isEnglish() ? after : food.before);
      const isMixture = isDish(id) || ingredientsOf(id).length > 0;
      const isOwnDish = this.hasList && isHead && isMixture && groupOf(id) !== 'nuts';
      const isInDoubt = isOwnDish || this.mayBeMadeHere(food) || this.isImitation(food);
      if (isMixture || isInDoubt || claimsDiet) this.named.add(id);
      const isComplete = !this.mayBeBought(id) && !this.lacksItsNuts(food);
      if ((isOwnDish || this.isBakedHere(food)) && isComplete) return [];
      const sure = food.sense === 'used' && !isInDoubt && (this.hasList || !isDish(id));
      return mention('title', 0, food, sure, sure && !claimsDiet ? 'doubt' : 'gives-way');
    });
  }

  /**
   * Headings are guessed from capitals, bold type and colons, so "BUTTER" or "Serve with cream:" may
   * be an ingredient after all.
   */
  heading(text: string, index: number, headsLines: boolean): Mention[] {
    return this.unlisted(text).flatMap((food) => {
      if (!headsLines || !(NAMES_A_PART.test(text) || isDish(food.id)))
        return mention('ingredient', index, food, false, 'gives-way');
      this.named.add(food.id);
      return [];
    });
  }

  stepHeading(text: string): void {
    for (const { id } of this.unlisted(text)) if (isDish(id)) this.named.add(id);
  }

  step(text: string, index: number, claimsDiet: boolean): Mention[] {
    return this.unlisted(text).flatMap((food) => {
      const { id, definite, introduced } = food;
      const isReady = introduced && !definite;
      // "The meatballs" are what the earlier steps made, unless they are a thing that is bought.
      const isMadeHere = isDish(id) && !isReady && !this.mayBeBought(id);
      if (isStage(id) || (isMadeHere && (groupOf(id) === 'bakery' || this.couldMake(id))))
        return [];
      if (id === 'cream' && !isReady && !definite) return [];
      const sure =
        food.sense === 'used' && !isMadeHere && !this.isImitation(food) && !isEveryday(food);
      // "The buttermilk" of vegan pancakes is their soured soy milk.
      const isStandIn = claimsDiet && STOOD_IN_FOR.has(id) && (definite || !introduced);
      const found = mention('step', index, food, sure, sure && !isStandIn ? 'breaks' : 'gives-way');
      // Only a step asks for a product whose label could be read.
      if (sure && isReady) found.food.possible = food.possible;
      return found;
    });
  }

  /** A description, a caption or hashtags. These name other dishes freely. */
  description(text: string, place: Place): Mention[] {
    return this.unlisted(text.replace(DETAILS, '')).flatMap((food) => {
      const isOtherDish = isStage(food.id) || groupOf(food.id) === 'bakery';
      if (this.hasList && isOtherDish) return [];
      const isInDoubt = isOtherDish || this.mayBeMadeHere(food) || this.isImitation(food);
      return mention(place, 0, food, food.sense === 'used' && !isInDoubt, 'gives-way');
    });
  }

  private unlisted(text: string): ProseFood[] {
    return readProseFoods(text, this.language, (id) => this.inList.has(id)).filter(
      (food) =>
        (food.sense === 'used' || food.sense === 'suggested') &&
        !(this.hasList && isEveryday(food) && !this.isAskedFor(food)) &&
        !this.isListed(food) &&
        ![...this.named].some((named) => isKindOf(named, food.id)),
    );
  }

  /** "The milk" is the list's almond milk, and "spaghetti" is its gluten-free pasta. */
  private isListed({ id, words, certain, definite }: ProseFood): boolean {
    // Nobody fries in peanut butter or butter beans and calls it butter.
    const isOtherButter =
      id === 'butter' &&
      !definite &&
      !this.listed.foods.some((food) => /dairy|oils/.test(groupOf(food.id)));
    if (words.length === 1 && this.listed.words.has(words[0] ?? '') && !isOtherButter) return true;
    return this.listed.foods.some(
      (food) =>
        isKindOf(id, food.id) &&
        food.freeOf !== 0 &&
        (certain & ~food.certain & ~food.freeOf) === 0,
    );
  }

  /** "Pour into a crust", or "brown the mince" when the list has nothing of the kind. */
  private isAskedFor({ words, introduced, definite }: ProseFood): boolean {
    const lacksFilling = !this.listed.foods.some(({ id }) => FILLING_GROUPS.has(groupOf(id)));
    return (
      (introduced || (definite && lacksFilling)) && words.some((word) => MAY_BE_ASKED_FOR.has(word))
    );
  }

  private isEnglish(): boolean {
    return this.language === 'en' || this.language === null;
  }

  /** Cashew cheese, cauliflower steak. */
  private isImitation({ before, after, certain }: ProseFood): boolean {
    const maker = this.isEnglish() ? before : after;
    return (certain & IMITATED) !== 0 && this.listed.words.has(maker.replace(/s$/, ''));
  }

  private isBakedHere({ id }: ProseFood): boolean {
    return this.hasList && (isStage(id) || groupOf(id) === 'bakery');
  }

  private mayBeMadeHere(food: ProseFood): boolean {
    return this.isBakedHere(food) || (isDish(food.id) && this.couldMake(food.id));
  }

  /** Bread and pasta are often left off a list, unless the recipe makes them from some flour. */
  private mayBeBought(id: FoodId): boolean {
    return (
      BOUGHT_READY.some((kind) => isKindOf(id, kind)) &&
      ![...FLOURS].some((word) => this.listed.words.has(word)) &&
      !this.listed.foods.some((food) => groupOf(food.id) === 'grains')
    );
  }

  /** Baklava with neither nuts nor seeds in its list has lost a line. */
  private lacksItsNuts({ certain }: ProseFood): boolean {
    return (certain & NUTS) !== 0 && !this.listed.foods.some(({ id }) => groupOf(id) === 'nuts');
  }

  /** Whether the list has something that the dish is made from, as basil is for pesto. */
  private couldMake(id: FoodId): boolean {
    return ingredientsOf(id).some(
      (part) =>
        !foodById(part)?.staple &&
        this.listed.foods.some((food) => foodSources(food.id).includes(part)),
    );
  }
}

function mention(
  place: Place,
  index: number,
  { id, certain, freeOf, perhapsFreeOf, sentence }: ProseFood,
  sure: boolean,
  againstClaim: Mention['againstClaim'],
): Mention {
  const food = { id, certain, possible: certain, freeOf, perhapsFreeOf };
  return { place, index, text: sentence, food, sure, againstClaim };
}
