import {
  foodById,
  foodLineage,
  foodSources,
  isKindOf,
  readProseFoods,
  traitSet,
  type FoodGroup,
  type FoodId,
  type LineFood,
  type ProseFood,
} from '../food';
import type { Language } from '../language';
import type { Mention, Place } from './mention';

/** What the ingredient lines hold. `words` are those of the foods' names. */
export type Listed = { foods: LineFood[]; words: Set<string> };

const words = (list: string): ReadonlySet<string> => new Set(list.split(/\s+/));

/** What a recipe makes on its way, whatever that is usually made of. */
const PARTS = words(`dough pizza-dough pastry shortcrust-pastry batter cake brownie biscuit pancake
  waffle dumpling streusel buttercream ganache custard meringue bechamel roux sauce dressing icing
  caramel stuffing gravy marinade glaze`);

/** What a cook calls the dish as it takes shape: "slice the loaf", "flip the patties". */
const SHAPES = words(`loaf roll bun patty burger pudding toast wrap crust meat mince steak cream
  curd broth stock soup bar ball masa pate pan creme crema`);

/** In "steak sauce" and "burger buns", the first word is what the dish goes with. */
const MADE_FOR = words(`sauce rub marinade seasoning spice dressing dip glaze brine gravy topping
  bun syrup stuffing`);

const DISH_GROUPS: FoodGroup[] = ['bakery', 'sweets', 'condiments'];
const BOUGHT_READY: FoodId[] = ['bread', 'tortilla', 'pasta', 'noodle', 'couscous'];
const FLOURS = words('flour meal starch semolina masa harina farine دقيق طحين');
const IMITATED = traitSet(['meat', 'fish', 'shellfish', 'egg', 'dairy', 'gluten']);

/** What an import writes below a description. It says nothing of what goes in. */
const DETAILS =
  /^(?:Tags|Etiquetas|Étiquettes|الوسوم|Equipment|Utensilios|Matériel|الأدوات|Nutrition|Nutrición|القيمة الغذائية) ?:.*$/gm;

const isInDishGroup = (id: FoodId): boolean =>
  DISH_GROUPS.some((group) => group === foodById(id)?.group);

/** The foods that this one is made from, as its own row and those of its kinds say. */
function ingredientsOf(id: FoodId): FoodId[] {
  return foodLineage(id).flatMap((kind) => foodById(kind)?.madeFrom ?? []);
}

function isDish(id: FoodId): boolean {
  const { madeFrom = [], mayContain = [], ifUnspecified = [] } = foodById(id) ?? {};
  const isMixed = madeFrom.length + mayContain.length + ifUnspecified.length > 1;
  return PARTS.has(id) || (isInDishGroup(id) && (isMixed || ingredientsOf(id).length > 0));
}

/** Reads a recipe's running text for the foods that its ingredient lines leave out. */
export class ProseReader {
  /** What the recipe makes, by its title and headings. Naming these later adds nothing. */
  private readonly made = new Set<FoodId>();

  constructor(
    private readonly listed: Listed,
    private readonly language: Language | null,
  ) {}

  /** "The milk" is the list's almond milk, and "the nuts" are its pecans. */
  private isListed({ id, words: own, certain }: ProseFood): boolean {
    const { foods, words: listedWords } = this.listed;
    if (own.length === 1 && own.every((word) => listedWords.has(word))) return true;
    return foods.some(
      (food) =>
        isKindOf(food.id, id) ||
        (food.freeOf === 0 && foodSources(food.id).includes(id)) ||
        (isKindOf(id, food.id) && (certain & ~food.certain & ~food.freeOf) === 0 && certain !== 0),
    );
  }

  private unlisted(text: string): ProseFood[] {
    return readProseFoods(text, this.language).filter(
      (food) => food.sense !== 'absent' && food.sense !== 'beside' && !this.isListed(food),
    );
  }

  private isMade({ id }: ProseFood): boolean {
    return [...this.made].some((made) => isKindOf(made, id) || isKindOf(id, made));
  }

  /** Bread and pasta are often left off a list, unless the recipe makes them from some flour. */
  private mayBeBought(id: FoodId): boolean {
    return (
      BOUGHT_READY.some((kind) => isKindOf(id, kind)) &&
      ![...FLOURS].some((word) => this.listed.words.has(word)) &&
      !this.listed.foods.some((food) => foodById(food.id)?.group === 'grains')
    );
  }

  /** Whether the list has something that the dish is made from, as basil is for pesto. */
  private couldMake(id: FoodId): boolean {
    return ingredientsOf(id).some(
      (part) =>
        !foodById(part)?.staple &&
        this.listed.foods.some((food) => foodSources(food.id).includes(part)),
    );
  }

  /** The title comes first, since it says what the rest will call the dish. */
  title(title: string, claimsDiet: boolean): Mention[] {
    const hasList = this.listed.foods.length > 0;
    return this.unlisted(title).flatMap((food) => {
      const { id, before, after, inFirstPhrase, certain } = food;
      const isEnglish = this.language === 'en' || this.language === null;
      const isHead = inFirstPhrase && !(isEnglish ? after : before);
      const group = foodById(id)?.group;
      if (MADE_FOR.has(after) && (group === 'meat' || group === 'bakery' || group === 'grains'))
        return [];
      const followsListed = this.listed.words.has(isEnglish ? before : after);
      // Cashew cheese, cauliflower steak.
      const isImitation = hasList && followsListed && (certain & IMITATED) !== 0;
      const isMixture = isDish(id) || ingredientsOf(id).length > 0 || this.mayBeBought(id);
      const isOwnDish = hasList && isHead && isMixture && group !== 'nuts';
      const mayBeOwn =
        isImitation ||
        (hasList && isDish(id) && (this.couldMake(id) || PARTS.has(id) || group === 'bakery'));
      if (isOwnDish || mayBeOwn || (claimsDiet && certain & IMITATED)) this.made.add(id);
      if (isOwnDish && !this.mayBeBought(id)) return [];
      if (hasList && !isImitation && food.words.every((word) => SHAPES.has(word))) return [];
      if (
        mayBeOwn &&
        !isImitation &&
        (PARTS.has(id) || (group === 'bakery' && !this.mayBeBought(id)))
      )
        return [];
      const sure = food.sense === 'used' && !isOwnDish && !mayBeOwn && (hasList || !isDish(id));
      return this.mention('title', 0, food, sure, sure && !claimsDiet ? 'doubt' : 'gives-way');
    });
  }

  /**
   * Headings are guessed from capitals, bold type and colons, so "BUTTER" or "Serve with cream:" may
   * be an ingredient after all.
   */
  heading(text: string, index: number, headsLines: boolean): Mention[] {
    const namesPart = headsLines && /^\P{L}*(?:(?:for|pour|para) |لل|لتحضير|لعمل)/iu.test(text);
    return this.unlisted(text).flatMap((food) => {
      if (!namesPart && !(headsLines && isDish(food.id)))
        return this.mention('ingredient', index, food, false, 'gives-way');
      this.made.add(food.id);
      return [];
    });
  }

  stepHeading(text: string): void {
    for (const { id } of this.unlisted(text)) if (isDish(id)) this.made.add(id);
  }

  step(text: string, index: number): Mention[] {
    return this.unlisted(text).flatMap((food) => {
      const { id, definite } = food;
      const isShape = food.words.every((word) => SHAPES.has(word));
      if (this.isMade(food) || PARTS.has(id) || (isShape && (definite || id !== 'cream')))
        return [];
      const mayBeOwn = isDish(id) && !this.mayBeBought(id) && (definite || this.couldMake(id));
      if (mayBeOwn && foodById(id)?.group === 'bakery' && definite) return [];
      const sure = food.sense === 'used' && !mayBeOwn;
      return this.mention('step', index, food, sure, sure ? 'breaks' : 'gives-way');
    });
  }

  /** A description, a caption or hashtags. These name other dishes freely, so a dish is a doubt at most. */
  description(text: string, place: Place): Mention[] {
    const hasList = this.listed.foods.length > 0;
    return this.unlisted(text.replace(DETAILS, '')).flatMap((food) => {
      const { id } = food;
      const isOtherDish =
        PARTS.has(id) ||
        foodById(id)?.group === 'bakery' ||
        food.words.every((word) => SHAPES.has(word));
      if (hasList && (this.isMade(food) || isOtherDish)) return [];
      const sure = food.sense === 'used' && !(isDish(id) && (isOtherDish || this.couldMake(id)));
      return this.mention(place, 0, food, sure, 'gives-way');
    });
  }

  private mention(
    place: Place,
    index: number,
    { id, certain, possible, freeOf, perhapsFreeOf, sentence }: ProseFood,
    sure: boolean,
    againstClaim: Mention['againstClaim'],
  ): Mention {
    // Only a step asks for a product whose label could be read.
    const doubts = sure && place === 'step' ? possible : certain;
    const food = { id, certain, possible: doubts, freeOf, perhapsFreeOf };
    return { place, index, text: sentence, food, sure, againstClaim };
  }
}
