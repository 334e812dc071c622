import { lazy, remembered } from './lazy';
import { traitSet, type TraitSet } from './traits';
import { allFoods, foodById, type Food, type FoodId } from './vocabulary';

/** `possible` includes `certain`. */
export type FoodTraits = { certain: TraitSet; possible: TraitSet };

type Makeup = FoodTraits & {
  lineage: FoodId[];
  sources: FoodId[];
  possibleSources: FoodId[];
  /** Ingredients that are named without their kind, such as the nuts of praline. */
  openSources: FoodId[];
};

const unique = (ids: FoodId[]): FoodId[] => [...new Set(ids)];
const rows = (ids: FoodId[]): Food[] => ids.flatMap((id) => foodById(id) ?? []);
const union = (sets: TraitSet[]): TraitSet => sets.reduce((all, set) => all | set, 0);

function combine(food: Food, doubtful: FoodId[]): Makeup {
  const parents = rows(food.kindOf).map(heritableMakeup);
  const sure = [...parents, ...rows(food.madeFrom).map(makeup)];
  const all = [...sure, ...rows(doubtful).map(makeup)];
  const own = traitSet(food.has);
  const lacks = traitSet(food.lacks);
  const kept = (ids: FoodId[]): FoodId[] =>
    lacks ? rows(ids).flatMap((row) => (heritableMakeup(row).certain & lacks ? [] : row.id)) : ids;
  const lineage = unique([food.id, ...parents.flatMap((parent) => parent.lineage)]);
  return {
    certain: (own | union(sure.map((part) => part.certain))) & ~lacks,
    possible: (own | union(all.map((part) => part.possible))) & ~lacks,
    lineage,
    sources: unique([...lineage, ...kept(sure.flatMap((part) => part.sources))]),
    possibleSources: unique([...lineage, ...kept(all.flatMap((part) => part.possibleSources))]),
    openSources: unique(
      kept([...food.madeFrom, ...doubtful, ...all.flatMap((part) => part.openSources)]),
    ),
  };
}

const heritableMakeup = remembered((food: Food): Makeup => combine(food, food.mayContain));
const makeup = remembered((food: Food): Makeup =>
  combine(food, [...food.mayContain, ...food.ifUnspecified]),
);

function makeupOf(id: FoodId): Makeup {
  const food = foodById(id);
  if (food) return makeup(food);
  return {
    certain: 0,
    possible: ~0,
    lineage: [id],
    sources: [id],
    possibleSources: [id],
    openSources: [],
  };
}

/** The food itself and all that it is a kind of, nearest first. */
export function foodLineage(id: FoodId): FoodId[] {
  return makeupOf(id).lineage;
}

export function isKindOf(id: FoodId, kind: FoodId): boolean {
  return foodLineage(id).includes(kind);
}

/** The lineage, and all that the food is made from. */
export function foodSources(id: FoodId): FoodId[] {
  return makeupOf(id).sources;
}

/** Allergens, animal origins and alcohol, with those of its kind and its ingredients. */
export function foodTraits(id: FoodId): FoodTraits {
  return makeupOf(id);
}

/** True also where the kind is left open: "nuts" and praline may hold walnuts, almonds do not. */
export function foodMayHold(id: FoodId, other: FoodId): boolean {
  const { possibleSources, openSources } = makeupOf(id);
  return (
    possibleSources.includes(other) ||
    foodLineage(other).some((kind) => kind === id || openSources.includes(kind))
  );
}

const foodsByPart = lazy(() => {
  const table = new Map<FoodId, FoodId[]>(allFoods().map(({ id }) => [id, []]));
  for (const food of allFoods()) {
    const { possibleSources, openSources } = makeup(food);
    for (const part of [...possibleSources, ...openSources]) table.get(part)?.push(food.id);
  }
  return table;
});

/** Holds every food for which `foodMayHold` is true, so that a search need not ask of the rest. */
export function foodsRelatedTo(other: FoodId): ReadonlySet<FoodId> {
  return new Set(foodLineage(other).flatMap((kind) => foodsByPart().get(kind) ?? []));
}
