import type { RecipeContent } from '@cooking/core/recipe';
import { recipeSheet } from '@cooking/core/recipe-sheet';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PreviewItem } from '@/entities/exchange';
import { AppText, Paragraphs, ScreenBody } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { sheetWords } from '@/widgets/recipe-export';

type RecipePreviewProps = { content: RecipeContent; known: PreviewItem['known'] };

export function RecipePreview({ content, known }: RecipePreviewProps): ReactElement {
  const t = useText();
  const { title, facts, source, description, lists } = recipeSheet(
    content,
    sheetWords(t, content, 1),
  );
  return (
    <ScreenBody>
      <View tabIndex={0} style={{ gap: space.xs }}>
        <AppText variant="label" color="action">
          {t(`exchange.${known ?? 'preview'}`)}
        </AppText>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {[facts, source].filter(Boolean).map((fact) => (
          <AppText key={fact} variant="small" color="secondary" numberOfLines={2}>
            {fact}
          </AppText>
        ))}
      </View>
      {description !== '' && <Paragraphs text={description} color="secondary" />}
      {lists.map((list) => (
        <View key={list.title} style={{ gap: space.sm }}>
          <AppText role="heading" variant="heading">
            {list.title}
          </AppText>
          {list.groups.map(({ heading, lines, firstNumber }, group) => (
            <Fragment key={group}>
              {heading && (
                <AppText variant="strong" align="own">
                  {heading}
                </AppText>
              )}
              {lines.map((line, at) => (
                <AppText key={at} align="own">
                  {firstNumber ? `${firstNumber + at}. ${line}` : line}
                </AppText>
              ))}
            </Fragment>
          ))}
        </View>
      ))}
    </ScreenBody>
  );
}
