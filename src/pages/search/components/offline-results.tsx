import type { Face } from '@cooking/core/cookbook';
import type { Explanation } from '@cooking/core/search';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useKeptPicture } from '@/entities/cookbook';
import { useCookbookSearch } from '@/entities/cookbook-search';
import { AppText, GridList, Icon, RowsSkeleton } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import type { SearchProps } from '../model/current-search';
import { CorrectionNote } from './correction-note';
import { DishRow } from './dish-row';
import { NoResults } from './no-results';
import { ResultsBar } from './results-bar';

export function OfflineResults({ search }: SearchProps): ReactElement {
  const t = useText();
  const { found, ready } = useCookbookSearch(search.query);
  const header = (
    <>
      <View
        style={{
          flexDirection: 'row',
          gap: space.sm,
          paddingHorizontal: space.lg,
          paddingTop: space.xs,
        }}
      >
        <Icon name="book-outline" size={18} color="accent" />
        <AppText variant="label" style={{ flex: 1 }}>
          {t('search.offlineNote')}
        </AppText>
      </View>
      {found?.correction && <CorrectionNote search={search} correction={found.correction} />}
      {!!found?.items.length && (
        <ResultsBar search={search} count={found.items.length} hasMore={!ready} />
      )}
    </>
  );
  return (
    <GridList
      items={found?.items}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={header}
      ListEmptyComponent={
        ready ? <NoResults search={search} title={t('search.notInCookbook')} /> : <RowsSkeleton />
      }
      renderItem={({ item }) => {
        const document = found?.documents[found.items.indexOf(item)];
        if (!found || !document || !item.face) return null;
        return (
          <SavedRow
            face={{ ...item.face, minutes: document.minutes }}
            {...found.explain(document)}
            onOpen={search.open}
          />
        );
      }}
    />
  );
}

type SavedRowProps = Explanation & { face: Face; onOpen: (route: string) => void };

function SavedRow({ face, onOpen, ...explanation }: SavedRowProps): ReactElement {
  const { id, kind, title, author, minutes, picturePath } = face;
  return (
    <DishRow
      {...explanation}
      title={title}
      byline={author.displayName}
      picture={useKeptPicture(picturePath)}
      recipe={kind === 'recipe' ? { id, title, totalMinutes: minutes } : null}
      onPress={() => onOpen(kind === 'recipe' ? routes.recipe(id) : routes.post(id))}
    />
  );
}
