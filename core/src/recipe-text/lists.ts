import { isHeading } from '../ingredient';
import type { IngredientLine, StepLine } from '../recipe';
import { withNumberedSteps, withWholeIngredients } from './broken-lines';
import { isWrapped, joinLines, splitLines, type TextLine } from './lines';

const LONGEST_STEP_HEADING = 5;
const UNFINISHED = /(?:\b(?:and|or|of|into|for|with|de|et|ou|en|y)|\([^()]{0,200})$/;

export function headingText(text: string): string {
  return text.replace(/^[-=[\s]{1,20}|[-=\]:：\s]{1,20}$/g, '') || text;
}

function isShouted(text: string): boolean {
  return text.length < 40 && /^\p{Lu}[\p{Lu}\s&'’]{3,}$/u.test(text);
}

/** A line in capitals is a heading only above one that is not. */
export function looksLikeHeading(text: string, below = ''): boolean {
  return isHeading(text) || (isShouted(text) && /\p{Ll}/u.test(below));
}

function isGroupTitle({ text, marker }: TextLine, below?: TextLine): boolean {
  return marker === 'title' || looksLikeHeading(text, marker === null ? below?.text : '');
}

/** The items of "8 oz flour, 2 oz butter, 1 egg". Two amounts may as well be one item. */
export function listInLine(text: string): string[] {
  const items = text.split(/[,;،] (?=\p{N})(?![^()]{0,80}\))/u);
  return items.length > 2 ? items : [text];
}

export function ingredientsFrom(lines: readonly TextLine[]): IngredientLine[] {
  const items = joinLines(withWholeIngredients(lines), (above, line, item) => {
    if (isHeading(line.text) || isHeading(above.text)) return false;
    return (
      UNFINISHED.test(above.text) ||
      (item.marker !== null && (line.indented || isWrapped(above, line)))
    );
  });
  return items.map((item, index) => {
    const leadsBullets =
      item.marker === null && items[index + 1]?.marker === 'bullet' && !/\p{N}/u.test(item.text);
    const heading = leadsBullets || isGroupTitle(item, items[index + 1]);
    return { id: `i${index + 1}`, heading, text: heading ? headingText(item.text) : item.text };
  });
}

export function stepsFrom(lines: readonly TextLine[]): StepLine[] {
  const isShort = (text: string) =>
    text.split(/\s+/, LONGEST_STEP_HEADING + 1).length <= LONGEST_STEP_HEADING;
  const items = joinLines(withNumberedSteps(lines), (above, line, item) => {
    if (isWrapped(above, line)) return true;
    if ((isHeading(line.text) || isShouted(line.text)) && isShort(line.text)) return false;
    // A paragraph that is already known to wrap may end a sentence right at the margin.
    const fillsLine =
      item.text.length > above.text.length && above.width + line.text.search(/\s|$/) >= item.width;
    return item.marker !== null || fillsLine;
  });
  return items.map((item, index) => {
    const heading =
      item.marker === 'title' ||
      (item.marker !== 'number' && isShort(item.text) && isGroupTitle(item, items[index + 1]));
    const text = heading ? headingText(item.text) : item.text;
    return { id: `s${index + 1}`, heading, text, timerSec: null, videoSec: null };
  });
}

/** A pasted list, one ingredient a line. The ids are unique only within the result. */
export function readIngredientList(text: string): IngredientLine[] {
  return ingredientsFrom(splitLines(text));
}

/** Pasted steps: numbered, bulleted, in paragraphs or one a line. The ids are unique only within the result. */
export function readStepList(text: string): StepLine[] {
  return stepsFrom(splitLines(text));
}
