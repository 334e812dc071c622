import type { ReactElement } from 'react';
import { usePostGrid, useStillShown } from '@/entities/post';
import type { ProfileView } from '@/entities/profile';
import { PagedList } from '@/shared/components';
import { useText } from '@/shared/i18n';
import type { Fetched } from '@/shared/query';
import { POST_COLUMNS, PostTile, PostTilesSkeleton } from '@/widgets/post-tile';

type PostGridProps = { view: Fetched<ProfileView>; recipesOnly: boolean; header: ReactElement };

export function PostGrid({ view, recipesOnly, header }: PostGridProps): ReactElement {
  const t = useText();
  const query = usePostGrid(view, recipesOnly);
  const stillShown = useStillShown();
  return (
    <PagedList
      query={query}
      keep={stillShown}
      columns={POST_COLUMNS}
      ListHeaderComponent={header}
      skeleton={<PostTilesSkeleton />}
      empty={{
        icon: recipesOnly ? 'restaurant-outline' : 'videocam-outline',
        title: t(recipesOnly ? 'profile.noRecipes' : 'profile.noPosts'),
        hint: t(view.standing.self ? 'profile.noOwnPostsHint' : 'profile.noPostsHint'),
      }}
      renderItem={({ item }) => (
        <PostTile post={item} opensRecipe={recipesOnly} among={view.profile.id} />
      )}
    />
  );
}
