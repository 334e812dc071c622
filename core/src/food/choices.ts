import { areCompound, type Mention } from './neighbours';
import { gapBefore, type Token } from './tokens';
import { IMITATED } from './usual-form';
import { foodById } from './vocabulary';
import { AND, CHOICE, OR, SWAPS, WITH } from './words';

/**
 * `spare` are those that follow an "or" and that a cook need never buy. `open` is a food whose kind
 * is left to the cook, such as "milk of choice".
 */
export type Choice = { among: number[]; spare: number[]; open: boolean };

function jointOf(text: string, tokens: readonly Token[], left: Mention, right: Mention) {
  const between = tokens.slice(left.last + 1, right.first).map(({ word }) => word.key);
  const offer = between.findIndex((key) => OR.has(key) || SWAPS.has(key));
  const gap = gapBefore(text, tokens, left.last + 1);
  if (offer >= 0) return between.slice(offer).some((key) => AND.has(key)) ? null : 'offer';
  if (between.some((key) => AND.has(key) || WITH.has(key))) return null;
  // "Soy sauce (tamari for gluten-free)".
  if (/^[/(]/.test(gap) && between.length === 0) return 'or';
  return /^[,،]/.test(gap) ? ',' : null;
}

/** "Lentil sausages" may be lentils and no sausage. */
function isMadeOfPlant(tokens: readonly Token[], plant: Mention, food: Mention): boolean {
  const isStaple =
    /^(?:pulses|nuts|grains)$/.test(foodById(plant.id)?.group ?? '') || plant.id === 'coconut';
  return isStaple && areCompound(tokens, plant, food);
}

/** The foods of a line that are offered in place of one another. */
export function choicesAmong(
  text: string,
  tokens: readonly Token[],
  foods: readonly Mention[],
): Choice[] {
  const choices: Choice[] = [];
  let first = 0;
  let spare: number[] = [];
  foods.forEach((food, at) => {
    const previous = foods[at - 1];
    const joint =
      previous &&
      (isMadeOfPlant(tokens, previous, food) ? 'or' : jointOf(text, tokens, previous, food));
    if (!joint) [first, spare] = [at, []];
    if (joint === 'offer') spare.push(at);
    if (!joint || joint === ',') return;
    if (choices.at(-1)?.among[0] === first) choices.pop();
    choices.push({
      among: foods.slice(first, at + 1).map((_, next) => first + next),
      spare,
      open: false,
    });
  });
  const isOpen =
    IMITATED.has(foods[0]?.id ?? '') && tokens.some(({ word }) => CHOICE.has(word.key));
  return isOpen ? [...choices, { among: [0], spare: [], open: true }] : choices;
}
