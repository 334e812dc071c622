import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ImportPreview, PreviewItem } from '@/entities/exchange';
import { AppText, Button, GridList, ScreenFooter } from '@/shared/components';
import { space } from '@/shared/design';
import { describeCode, useText } from '@/shared/i18n';
import { RecipeLine } from './recipe-line';
import { RecipePreview } from './recipe-preview';

function PreviewLine({ item }: { item: PreviewItem }): ReactElement {
  const t = useText();
  if (!item.recipe) {
    const { code, name } = item.problem;
    return <RecipeLine status="failed" name={name} detail={describeCode(t, code, { name })} />;
  }
  const { title, content, personal } = item.recipe;
  if (item.known)
    return <RecipeLine status="already-there" name={title} detail={t(`exchange.${item.known}`)} />;
  const count = content?.ingredients.filter(({ heading }) => !heading).length ?? 0;
  const facts = [t('exchange.ingredientCount', { count }), ...personal.collections];
  return <RecipeLine status="new" name={title} detail={facts.join(' · ')} />;
}

function PreviewList({ preview: { items, total } }: { preview: ImportPreview }): ReactElement {
  const t = useText();
  return (
    <GridList
      items={items}
      ListHeaderComponent={
        <View tabIndex={0} style={{ gap: space.xs, padding: space.xl, paddingBottom: space.sm }}>
          <AppText role="heading" variant="heading">
            {t('exchange.found', { count: total })}
          </AppText>
          <AppText color="secondary">{t('exchange.foundHint')}</AppText>
        </View>
      }
      ListFooterComponent={
        total > items.length ? (
          <AppText color="secondary" align="center" style={{ padding: space.lg }}>
            {t('exchange.andMore', { number: total - items.length })}
          </AppText>
        ) : null
      }
      renderItem={({ item }) => <PreviewLine item={item} />}
    />
  );
}

type PreviewProps = { preview: ImportPreview; onStart: () => void; onCancel: () => void };

export function Preview({ preview, onStart, onCancel }: PreviewProps): ReactElement {
  const t = useText();
  const only = preview.total === 1 ? preview.items[0] : undefined;
  return (
    <>
      {only?.recipe?.content ? (
        <RecipePreview content={only.recipe.content} known={only.known} />
      ) : (
        <PreviewList preview={preview} />
      )}
      <ScreenFooter>
        <Button label={t('exchange.start', { count: preview.total })} onPress={onStart} />
        <Button compact look="plain" label={t('common.cancel')} onPress={onCancel} />
      </ScreenFooter>
    </>
  );
}
