import { dietName } from '@cooking/core/diet';
import type { Evidence, Exclusion } from '@cooking/core/diet-check';
import { allergenName } from '@cooking/core/food';
import { keepNumbersInOrder } from '@cooking/core/ingredient';
import type { Language } from '@cooking/core/language';
import { ingredientLabel, type ExclusionFinding } from '@cooking/core/search';
import uniq from 'lodash/uniq';
import type { Translate } from '@/shared/i18n';

function nameOf(t: Translate, language: Language, { kind, value }: Exclusion): string {
  switch (kind) {
    case 'diet':
      return t('search.againstDiet', { diet: dietName(value, language) });
    case 'allergen':
      return allergenName(value, language).toLowerCase();
    case 'food':
      return value === 'nut' ? t('findings.allNuts') : ingredientLabel(value, language);
    case 'words':
      return t('search.quoted', { text: value });
  }
}

export function exclusionNames(t: Translate, language: Language, exclusions: Exclusion[]): string {
  return uniq(exclusions.map((one) => nameOf(t, language, one))).join(`${t('search.comma')} `);
}

export function foundNames(t: Translate, language: Language, findings: ExclusionFinding[]): string {
  return exclusionNames(
    t,
    language,
    findings.map(({ exclusion }) => exclusion),
  );
}

/** An ingredient speaks for itself. Any other line says where it stands. */
function sourceText(t: Translate, { place, text }: Evidence): string {
  const line = keepNumbersInOrder(text);
  return place === 'ingredient' ? line : t(`findings.in-${place}`, { line });
}

/** The line, after what is wrong with it if that is not plain from the line itself. */
export function evidenceText(t: Translate, evidence: Evidence): string {
  const { why } = evidence;
  if (why === 'no-ingredients') return t('search.why-unchecked');
  const line = sourceText(t, evidence);
  return why === 'has' || why === 'may-have' ? line : t(`findings.${why}`, { line });
}

export function evidenceLines(t: Translate, findings: ExclusionFinding[]): string[] {
  return uniq(findings.flatMap(({ evidence }) => evidence.map((one) => evidenceText(t, one))));
}

const MOST_DOUBTS = 2;

/** For a row of results: the first few lines in doubt, each with why. */
export function doubtLines(
  t: Translate,
  language: Language,
  findings: ExclusionFinding[],
): string[] {
  const lines = uniq(
    findings
      .flatMap(({ evidence }) => evidence)
      .map((one) => {
        const line = evidenceText(t, one);
        if (one.why !== 'may-have') return line;
        const concerned = findings.filter(({ evidence }) =>
          evidence.some(({ text }) => text === one.text),
        );
        return t('findings.may-have', { foods: foundNames(t, language, concerned), line });
      }),
  );
  if (lines.length <= MOST_DOUBTS + 1) return lines;
  return [
    ...lines.slice(0, MOST_DOUBTS),
    t('findings.moreLines', { number: lines.length - MOST_DOUBTS }),
  ];
}
