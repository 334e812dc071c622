// Menus and shopping lists name foods and amounts too, but are no recipes.
import type { RecipeContent } from '../../recipe';
import { fold } from '../../text';

const PLAN_TITLE =
  /\b(?:shopping|grocer(?:y|ies)|to buy|meal plan(?:ner|ning)?|week(?:ly|'s)? (?:menu|meals|dinners|plan)|lista de (?:la )?compras?|liste (?:de|des) courses|menu (?:semanal|de la sema|for the week))|^\W*(?:menus?|courses|compras?|(?:this|next) week)\W*$|قايمه (?:التسوق|المشتريات|الطعام)/;
const DAY =
  /^\P{L}{0,6}(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?|lunes|martes|miercoles|jueves|viernes|sabado|domingo|(?:lun|mar|mercre|jeu|vendre|same)di|dimanche|ال(?:سبت|احد|اثنين|ثلاثاء|اربعاء|خميس|جمعه))(?!\p{L})/u;
const FEWEST_DAYS = 3;

/** A recipe may run over several days, but then it has both a method and a title over its list. */
export function isPlan(
  { title, steps }: RecipeContent,
  text: string,
  hasListTitle: boolean,
): boolean {
  const hasMethod = steps.length > 0;
  if (hasMethod && hasListTitle) return false;
  const lines = text.trim().split('\n').map(fold);
  const days = new Set(lines.flatMap((line) => DAY.exec(line)?.[0] ?? []));
  if (days.size >= FEWEST_DAYS) return true;
  return !hasMethod && PLAN_TITLE.test(fold(title) || (lines[0] ?? ''));
}
