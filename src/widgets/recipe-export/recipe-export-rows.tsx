import type { ShowOptions, UnitSystem } from '@cooking/core/ingredient';
import type { RecipeView } from '@cooking/core/recipe';
import { recipeSheet, sheetPage, sheetText, type RecipeSheet } from '@cooking/core/recipe-sheet';
import type { ReactElement } from 'react';
import { useMediaUrl } from '@/entities/media';
import { wishShareCounted } from '@/entities/share';
import { printPage } from '@/modules/printing';
import { shareText } from '@/modules/sharing';
import { MenuRow, showToast } from '@/shared/components';
import { useLanguage, useText, type Translate } from '@/shared/i18n';
import { sheetWords } from './sheet-words';

export function sheetOfView(
  t: Translate,
  { recipe, author }: RecipeView,
  options: Required<ShowOptions>,
): RecipeSheet {
  const source = recipe.source ?? { name: author.displayName, url: null };
  return recipeSheet({ ...recipe, source }, sheetWords(t, recipe, options.times), options);
}

type RecipeExportRowsProps = { view: RecipeView; times: number; system: UnitSystem };

/** Rows for a recipe's menu, which send it on with the amounts that the screen shows. */
export function RecipeExportRows({ view, times, system }: RecipeExportRowsProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  const { recipe, post } = view;
  const photoUrl = useMediaUrl(recipe.photoPath ?? post?.thumbPath ?? null);

  const sheet = (): RecipeSheet => sheetOfView(t, view, { times, system, language });

  async function share(): Promise<void> {
    if (await shareText(sheetText(sheet()))) wishShareCounted({ type: 'recipe', id: recipe.id });
  }

  const sayFailed = (): void => showToast(t('common.failedHint'));
  return (
    <>
      <MenuRow
        icon="document-text-outline"
        label={t('shopping.share')}
        onPress={() => share().catch(sayFailed)}
      />
      <MenuRow
        icon="print-outline"
        label={t('exchange.print')}
        onPress={() => printPage(sheetPage(sheet(), photoUrl)).catch(sayFailed)}
      />
    </>
  );
}
