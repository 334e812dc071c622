import { type Draft, type DraftLine, draftWith, headingLines } from '../draft';
import { joinPresent } from '../plain-text';
import { asList, asObject, asPositive, asText, type JsonObject, nameOf, namesOf } from './json';
import { markdownSteps } from './markdown';
import { ingredientText } from './structured-ingredient';

const TEMPLATE = /\{\{ ?(?:ingredients\[(\d+)\](?:\.(\w+))?|scale\(([\d.]+)\)) ?\}\}/g;

export function isTandoor(record: JsonObject): boolean {
  return (
    Array.isArray(record.steps) &&
    ('working_time' in record || 'instruction' in asObject(record.steps[0]))
  );
}

function ingredientLine(item: JsonObject): DraftLine {
  const note = asText(item.note);
  if (item.is_header) return { text: note || nameOf(item.food), heading: true };
  const amount = item.no_amount ? null : asPositive(item.amount);
  return { text: ingredientText({ amount, unit: item.unit, food: item.food, note }) };
}

function ingredientLines(step: JsonObject): DraftLine[] {
  const lines = asList(step.ingredients).map(asObject).map(ingredientLine);
  const needsHeading = lines.length > 0 && !lines[0]?.heading;
  return needsHeading ? [...headingLines(asText(step.name)), ...lines] : lines;
}

/** An instruction may stand for one of its step's ingredients with `{{ ingredients[0] }}`. */
function instructionOf(step: JsonObject): string {
  const items = asList(step.ingredients).map(asObject);
  return asText(step.instruction).replace(
    TEMPLATE,
    (template, index?: string, field?: string, scaled?: string) => {
      const item = items[Number(index)];
      if (!item) return scaled ?? template;
      return field ? nameOf(asPositive(item[field]) ?? item[field]) : ingredientLine(item).text;
    },
  );
}

function stepLines(step: JsonObject): DraftLine[] {
  const lines = markdownSteps(instructionOf(step));
  const minutes = asPositive(step.time);
  const last = lines.at(-1);
  if (last && minutes) last.timerSec = Math.ceil(minutes * 60);
  return [...headingLines(asText(step.name)), ...lines];
}

export function tandoorDraft(record: JsonObject): Draft {
  const steps = asList(record.steps).map(asObject);
  const figure = (value: unknown): string => asText(asPositive(value));
  const { calories, fats, carbohydrates, proteins } = asObject(record.nutrition);
  const unit = asText(record.servings_text);

  return draftWith({
    title: asText(record.name),
    description: asText(record.description),
    yield: /^\d/.test(unit) ? unit : joinPresent([figure(record.servings), unit], ' '),
    // Its working time includes the cooking, so the two make the total.
    times: { prepTime: figure(record.working_time), waitTime: figure(record.waiting_time) || '0' },
    ingredients: steps.flatMap(ingredientLines),
    steps: steps.flatMap(stepLines),
    url: asText(record.source_url),
    nutrition: {
      calories: figure(calories),
      fatContent: figure(fats),
      carbohydrateContent: figure(carbohydrates),
      proteinContent: figure(proteins),
    },
    // Keywords are the only grouping that Tandoor exports.
    categories: namesOf(record.keywords),
  });
}
