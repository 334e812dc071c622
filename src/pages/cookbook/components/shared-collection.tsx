import type { CollectionView } from '@cooking/core/cookbook';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCollectionFaces, useCollectionView } from '@/entities/cookbook';
import { useBlockedSince } from '@/entities/relation';
import { PagedList, QueryView, Screen, ScreenHeader, shownData } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { PersonRow } from '@/widgets/person';
import { ShareButton } from '@/widgets/share';
import { Card, CARD_COLUMNS, CardsSkeleton, GRID_STYLE, openFace } from './card';

const LIST_STYLE = { ...GRID_STYLE, paddingTop: space.md };

function Faces({ id }: Pick<CollectionView, 'id'>): ReactElement {
  const t = useText();
  const blockedSince = useBlockedSince();
  return (
    <PagedList
      query={useCollectionFaces(id)}
      columns={CARD_COLUMNS}
      contentContainerStyle={LIST_STYLE}
      skeleton={<CardsSkeleton />}
      keep={({ author, fetchedAt }) => !blockedSince(author.id, fetchedAt)}
      empty={{
        icon: 'albums-outline',
        title: t('cookbook.emptyShelf'),
        hint: t('cookbook.nothingShownHint'),
      }}
      renderItem={({ item: face }) => (
        <Card id={face.id} title={face.title} face={face} onPress={() => openFace(face)} />
      )}
    />
  );
}

export function SharedCollection({ id }: Pick<CollectionView, 'id'>): ReactElement {
  const t = useText();
  const query = useCollectionView(id);
  const view = shownData(query);
  const skeleton = (
    <View style={LIST_STYLE}>
      <CardsSkeleton />
    </View>
  );
  return (
    <Screen>
      <ScreenHeader
        title={view?.name ?? t('cookbook.collections')}
        actions={view && <ShareButton subject={{ type: 'collection', id }} />}
      >
        {view && (
          <PersonRow
            person={view.owner}
            onPress={() => router.push(routes.person(view.owner.id))}
          />
        )}
      </ScreenHeader>
      <QueryView query={query} skeleton={skeleton}>
        {() => <Faces id={id} />}
      </QueryView>
    </Screen>
  );
}
