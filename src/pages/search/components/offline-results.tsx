import type { Face, Item } from '@cooking/core/cookbook';
import type { Exclusion } from '@cooking/core/diet-check';
import { storedSearch, type Explanation, type ExclusionFinding } from '@cooking/core/search';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useKeptPicture } from '@/entities/cookbook';
import { useCookbookSearch, useSavedFindings } from '@/entities/cookbook-search';
import { AppText, GridList, Icon, RowsSkeleton } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import {
  CheckLabelHeading,
  DoubtfulShortcut,
  SavedHeldBackNote,
  useDoubtfulSection,
} from '@/widgets/food-findings';
import type { SearchProps } from '../model/current-search';
import { CorrectionNote } from './correction-note';
import { DishRow } from './dish-row';
import { NoResults } from './no-results';
import { ResultsBar } from './results-bar';

const HEADING = { id: 'check-the-label' };

export function OfflineResults({ search }: SearchProps): ReactElement {
  const t = useText();
  const { found, ready } = useCookbookSearch(search.query);
  const section = useDoubtfulSection(
    storedSearch(search.link),
    found
      ? { count: found.doubtful.length, more: !ready, avoidedInDoubt: found.avoidedInDoubt }
      : undefined,
  );
  const sure = found?.items ?? [];
  const rows: (Item | typeof HEADING)[] = [
    ...(section?.alone ? [] : sure),
    ...(section ? [HEADING] : []),
    ...((section?.open && found?.doubtfulItems) || []),
  ];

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
      {found?.heldBackItem && (
        <SavedHeldBackNote item={found.heldBackItem} exclusions={found.exclusions} />
      )}
      {sure.length > 0 && !section?.alone && (
        <ResultsBar search={search} count={sure.length} hasMore={!ready} />
      )}
      {section && <DoubtfulShortcut section={section} sureCount={sure.length} />}
    </>
  );

  function renderItem({ item }: { item: Item | typeof HEADING }): ReactElement | null {
    if (!('face' in item)) return section && <CheckLabelHeading section={section} />;
    if (!found || !item.face) return null;
    const doubtful = found.doubtful[found.doubtfulItems.indexOf(item)];
    const document = doubtful ?? found.documents[found.items.indexOf(item)];
    if (!document) return null;
    const row = {
      face: { ...item.face, minutes: document.minutes },
      ...found.explain(document),
      onOpen: search.open,
    };
    return doubtful ? (
      <DoubtfulRow {...row} item={item} exclusions={found.exclusions} />
    ) : (
      <SavedRow {...row} />
    );
  }

  const title = t(found?.heldBack ? 'findings.nothingElse' : 'search.notInCookbook');
  return (
    <GridList
      items={rows}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={header}
      ListEmptyComponent={ready ? <NoResults search={search} title={title} /> : <RowsSkeleton />}
      renderItem={renderItem}
    />
  );
}

type SavedRowProps = Explanation & {
  face: Face;
  findings?: ExclusionFinding[];
  onOpen: (route: string) => void;
};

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

function DoubtfulRow({
  item,
  exclusions,
  ...row
}: SavedRowProps & { item: Item; exclusions: Exclusion[] }): ReactElement {
  return <SavedRow {...row} findings={useSavedFindings(item, exclusions)} />;
}
